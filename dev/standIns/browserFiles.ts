import {toBase64} from '@exodus/bytes/base64.js';
import type {
  Files,
  ImagePicker,
  Printer,
  TextFile,
} from '../../src/platform/adapters';
import {getDirectory, listFiles, writeFile} from './browserFileSystem';
import {getStandInSetting} from './standInSettings';

function chooseFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

function downloadFile({fileName, mimeType, text}: TextFile): void {
  const href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
}

async function findBackupFile(fileName: string): Promise<File | undefined> {
  return (await listFiles(await getDirectory('backups'))).find(
    file => file.name === fileName,
  );
}

/** Sharing and saving download the file. */
export const browserFiles: Files = {
  async writeBackupFile(fileName, text) {
    if (await findBackupFile(fileName)) {
      throw new Error(`Backup file ${fileName} already exists`);
    }
    await writeFile(await getDirectory('backups'), fileName, text);
  },
  async readBackupFile(fileName) {
    const handle = await (
      await getDirectory('backups')
    ).getFileHandle(fileName);
    return (await handle.getFile()).text();
  },
  async listBackupFiles() {
    return (await listFiles(await getDirectory('backups'))).map(file => ({
      fileName: file.name,
      sizeBytes: file.size,
    }));
  },
  async deleteBackupFile(fileName) {
    if (await findBackupFile(fileName)) {
      await (await getDirectory('backups')).removeEntry(fileName);
    }
  },
  async shareFile(file) {
    downloadFile(file);
    return 'shared';
  },
  async saveFileAs(file) {
    downloadFile(file);
    return 'saved';
  },
  async pickFile({maxSizeBytes}) {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    if (file.size > maxSizeBytes) {
      return {status: 'tooLarge', fileName: file.name};
    }
    return {
      status: 'selected',
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
  },
};

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await chooseFile('image/*');
    return file && toBase64(new Uint8Array(await file.arrayBuffer()));
  },
};

/** Opens a submitted job's PDF in a new tab. */
export const browserPrinter: Printer = {
  async printPdf({pdfBytes}) {
    const result = getStandInSetting('printer');
    if (result === 'submitted') {
      window.open(
        URL.createObjectURL(
          new Blob([new Uint8Array(pdfBytes)], {type: 'application/pdf'}),
        ),
      );
    }
    return result;
  },
};
