import type {
  Files,
  KeyValueStorage,
  PickedFile,
  SecureStorage,
  TextFile,
} from '../../src/platform/adapters';

export function createFakeKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

export function createFakeSecureStorage(
  storage = createFakeKeyValueStorage(),
): SecureStorage {
  return {
    getSecret: storage.getItem,
    setSecret: storage.setItem,
    removeSecret: storage.removeItem,
  };
}

export interface FakeFiles extends Files {
  backupFiles: Map<string, string>;
  sharedFiles: TextFile[];
  savedFiles: TextFile[];
  /** The file that the user picks next; `null` cancels. */
  fileToPick: {fileName: string; bytes: Uint8Array} | null;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    backupFiles: new Map(),
    sharedFiles: [],
    savedFiles: [],
    fileToPick: null,
    async writeBackupFile(fileName, text) {
      if (files.backupFiles.has(fileName)) {
        throw new Error(`Backup file ${fileName} already exists`);
      }
      files.backupFiles.set(fileName, text);
    },
    async readBackupFile(fileName) {
      const text = files.backupFiles.get(fileName);
      if (text === undefined) {
        throw new Error(`Backup file ${fileName} does not exist`);
      }
      return text;
    },
    async listBackupFiles() {
      return [...files.backupFiles].map(([fileName, text]) => ({
        fileName,
        sizeBytes: new TextEncoder().encode(text).length,
      }));
    },
    async deleteBackupFile(fileName) {
      files.backupFiles.delete(fileName);
    },
    async shareFile(file) {
      files.sharedFiles.push(file);
      return 'shared';
    },
    async saveFileAs(file) {
      files.savedFiles.push(file);
      return 'saved';
    },
    async pickFile({maxSizeBytes}): Promise<PickedFile> {
      if (!files.fileToPick) {
        return {status: 'cancelled'};
      }
      const {fileName, bytes} = files.fileToPick;
      return bytes.length > maxSizeBytes
        ? {status: 'tooLarge', fileName}
        : {status: 'selected', fileName, bytes};
    },
  };
  return files;
}
