import {utf8fromStringLoose, utf8toString} from '@exodus/bytes/utf8.js';
import RNFS from 'react-native-fs';
import {createTaskQueue} from '../../domain/taskQueue';
import type {Files} from '../adapters';
import {deletePath, discardPath, readBytes, writeBytes} from './fileSystem';

const BACKUP_DIRECTORY = `${RNFS.DocumentDirectoryPath}/backups`;
const PARTIAL_FILE_PATH = `${RNFS.DocumentDirectoryPath}/backup.partial`;

const enqueueWrite = createTaskQueue();

function getBackupPath(fileName: string): string {
  if (fileName.includes('/') || ['', '.', '..'].includes(fileName)) {
    throw new Error('fileName must name a file in the backup directory');
  }
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** The rename makes the file appear only once it is complete. */
async function writeNewFile(path: string, text: string): Promise<void> {
  // On Android, moveFile replaces an existing file.
  if (await RNFS.exists(path)) {
    throw new Error(`Backup file ${path} already exists`);
  }
  await RNFS.mkdir(BACKUP_DIRECTORY);
  try {
    await writeBytes(PARTIAL_FILE_PATH, utf8fromStringLoose(text));
    await RNFS.moveFile(PARTIAL_FILE_PATH, path);
  } finally {
    await discardPath(PARTIAL_FILE_PATH);
  }
}

export const backupFiles = {
  writeBackupFile: (fileName, text) =>
    enqueueWrite(() => writeNewFile(getBackupPath(fileName), text)),

  readBackupFile: async fileName =>
    utf8toString(await readBytes(getBackupPath(fileName))),

  async listBackupFiles() {
    if (!(await RNFS.exists(BACKUP_DIRECTORY))) {
      return [];
    }
    const entries = await RNFS.readDir(BACKUP_DIRECTORY);
    return entries.map(({name, size}) => ({fileName: name, sizeBytes: size}));
  },

  deleteBackupFile: async fileName => deletePath(getBackupPath(fileName)),
} satisfies Partial<Files>;
