import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type {Files, PickedFile} from '../adapters';
import {discardPath, readBytes, writeTemporaryFile} from './fileSystem';
import {getErrorCode} from './getErrorCode';

/** The document picker reports a cancel by rejecting. */
function convertCancelToNull(error: unknown): null {
  if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** Returns the path of a copy that the app can read. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-file'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri);
}

async function readPickedFile(
  {uri, name, size}: DocumentPickerResponse,
  maxSizeBytes: number,
): Promise<PickedFile> {
  const fileName = name ?? '';
  if (size !== null && size > maxSizeBytes) {
    return {status: 'tooLarge', fileName};
  }
  // Android refuses to copy an empty file.
  if (size === 0) {
    return {status: 'selected', fileName, bytes: new Uint8Array()};
  }
  const path = await copyToCache(uri);
  try {
    // A cloud provider may report no size until the file is downloaded.
    return (await RNFS.stat(path)).size > maxSizeBytes
      ? {status: 'tooLarge', fileName}
      : {status: 'selected', fileName, bytes: await readBytes(path)};
  } finally {
    await discardPath(path);
  }
}

export const fileDialogs = {
  /** The file stays until the next launch, because on Android the receiving app reads it after this resolves. */
  async shareFile({fileName, mimeType, text}) {
    const {url} = await writeTemporaryFile(fileName, utf8fromStringLoose(text));
    const result = await Share.open({url, type: mimeType, failOnCancel: false});
    return result.success ? 'shared' : 'cancelled';
  },

  async saveFileAs({fileName, mimeType, text}) {
    const file = await writeTemporaryFile(fileName, utf8fromStringLoose(text));
    const documents = await saveDocuments({
      sourceUris: [file.url],
      fileName,
      mimeType,
      copy: true,
    })
      .catch(convertCancelToNull)
      .finally(() => discardPath(file.path));
    if (documents?.[0].error) {
      throw new Error(`saveDocuments failed: ${documents[0].error}`);
    }
    return documents ? 'saved' : 'cancelled';
  },

  async pickFile({maxSizeBytes}) {
    const documents = await pick().catch(convertCancelToNull);
    return documents
      ? readPickedFile(documents[0], maxSizeBytes)
      : {status: 'cancelled'};
  },
} satisfies Partial<Files>;
