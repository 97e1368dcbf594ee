import {createCodeNotAcceptedError} from '../../server/src/RequestError';
import type {CredentialKind, Storage} from '../../server/src/storage/storage';
import {createTaskQueue} from '../../src/domain/taskQueue';
import {
  createDataSetWriter,
  createEmptyDataSet,
  type MemoryDataSet,
} from './memoryDataSet';

/** A stand-in for PostgreSQL. Its data ends with the process. */
export function createMemoryStorage(): Storage {
  const dataSets: MemoryDataSet[] = [];
  const enqueueWrite = createTaskQueue();

  function findDataSet(kind: CredentialKind, hash: Buffer) {
    return dataSets.find(({credentials}) =>
      credentials[kind]?.hash.equals(hash),
    );
  }

  function isOrderIdUsed(orderId: string): boolean {
    return dataSets.some(({orders}) => orders.some(({id}) => id === orderId));
  }

  function beginTransaction(codeHash: Buffer) {
    const dataSet = findDataSet('code', codeHash);
    if (!dataSet) {
      throw createCodeNotAcceptedError();
    }
    const draft = {...dataSet};
    return {
      writer: createDataSetWriter(draft, isOrderIdUsed),
      commit: () => Object.assign(dataSet, draft),
    };
  }

  return {
    createDataSet: async credential => {
      dataSets.push(createEmptyDataSet(credential));
    },
    findWrappedKey: async (kind, hash) =>
      findDataSet(kind, hash)?.credentials[kind]?.wrappedKey ?? null,
    readDataSet: async (codeHash, task) =>
      task(beginTransaction(codeHash).writer),
    writeDataSet: (codeHash, task) =>
      enqueueWrite(async () => {
        const {writer, commit} = beginTransaction(codeHash);
        const result = await task(writer);
        commit();
        return result;
      }),
    checkHealth: async () => {},
    close: async () => {},
  };
}
