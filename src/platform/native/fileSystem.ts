import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';

// Android can share files only from the cache directory.
const TEMPORARY_DIRECTORY = `${RNFS.CachesDirectoryPath}/outgoing`;

/** Base64 encoding runs on the JavaScript thread, which handles input between chunks. */
const WRITE_CHUNK_BYTES = 128 * 1024;

export interface TemporaryFile {
  path: string;
  url: string;
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await RNFS.readFile(path, 'base64'));
}

export async function writeBytes(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await RNFS.writeFile(path, '');
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
      await RNFS.appendFile(path, toBase64(chunk), 'base64');
    }
  } catch (error) {
    // iOS reports every write failure as ENOENT, including a full disk.
    const {freeSpace} = await RNFS.getFSInfo();
    throw freeSpace < bytes.length
      ? new Error(`ENOSPC: ${bytes.length} bytes needed, ${freeSpace} free`)
      : error;
  }
  // On iOS, appendFile resolves without writing when it cannot open the file.
  const {size} = await RNFS.stat(path);
  if (size !== bytes.length) {
    throw new Error(`Wrote ${size} of ${bytes.length} bytes`);
  }
}

/** Resolves also when `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Never rejects: a failed cleanup must not replace the result of the print, save or pick before it. */
export async function discardPath(path: string): Promise<void> {
  await deletePath(path).catch(() => undefined);
}

/** Each file has a directory of its own, so that the recipient sees `fileName` with no suffix. */
export async function writeTemporaryFile(
  fileName: string,
  bytes: Uint8Array,
): Promise<TemporaryFile> {
  const directory = `${TEMPORARY_DIRECTORY}/${uuid.v4()}`;
  const baseName = fileName.replaceAll('/', '-');
  const path = `${directory}/${baseName}`;
  await RNFS.mkdir(directory);
  await writeBytes(path, bytes);
  return {path, url: `file://${directory}/${encodeURIComponent(baseName)}`};
}

/** Runs at launch, for shared files and for those that an interrupted run left. */
export function discardTemporaryFiles(): Promise<void> {
  return discardPath(TEMPORARY_DIRECTORY);
}
