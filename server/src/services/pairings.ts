import {RequestError} from '../RequestError';
import {
  createCredential,
  deriveRotatedCode,
  generateCode,
  generateDataKey,
  hashSecret,
  unwrapDataKey,
} from '../security/credentials';
import type {DataSetReader, DataSetWriter, Storage} from '../storage/storage';

/** The one data set that a request's pairing code gives access to. */
export interface DataSet {
  dataKey: Buffer;
  read<Result>(
    task: (reader: DataSetReader) => Promise<Result>,
  ): Promise<Result>;
  write<Result>(
    task: (writer: DataSetWriter) => Promise<Result>,
  ): Promise<Result>;
}

/** Creates an empty data set and returns its code. */
export async function createPairing(storage: Storage): Promise<string> {
  const code = generateCode();
  await storage.createDataSet(createCredential(code, generateDataKey()));
  return code;
}

/** Returns `null` when no data set has the normalized `code`. */
export async function openDataSet(
  storage: Storage,
  code: string,
): Promise<DataSet | null> {
  const codeHash = hashSecret(code);
  const wrappedKey = await storage.findWrappedKey('code', codeHash);
  return (
    wrappedKey && {
      dataKey: unwrapDataKey(code, wrappedKey),
      read: task => storage.readDataSet(codeHash, task),
      write: task => storage.writeDataSet(codeHash, task),
    }
  );
}

/** Does nothing when `code` is not current. */
async function replaceCode(
  storage: Storage,
  code: string,
  retrySecret: string,
): Promise<void> {
  const dataSet = await openDataSet(storage, code);
  await dataSet?.write(writer =>
    writer.replaceCredentials({
      code: createCredential(
        deriveRotatedCode(dataSet.dataKey, retrySecret),
        dataSet.dataKey,
      ),
      retry: createCredential(retrySecret, dataSet.dataKey),
    }),
  );
}

/** Returns the new code, or `null` when `code` is neither current nor the one that `retryToken` last replaced. */
export async function rotateCode(
  storage: Storage,
  code: string,
  retryToken: string,
): Promise<string | null> {
  const retrySecret = `${code}:${retryToken}`;
  await replaceCode(storage, code, retrySecret).catch(error => {
    // A concurrent repeat of this request may have replaced the code first.
    if (!(error instanceof RequestError && error.code === 'codeNotAccepted')) {
      throw error;
    }
  });
  const wrappedKey = await storage.findWrappedKey(
    'retry',
    hashSecret(retrySecret),
  );
  return (
    wrappedKey &&
    deriveRotatedCode(unwrapDataKey(retrySecret, wrappedKey), retrySecret)
  );
}
