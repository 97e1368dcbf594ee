import type {PoolClient} from 'pg';
import {createCodeNotAcceptedError} from '../../RequestError';
import type {DataSetWriter, Storage} from '../storage';
import {
  deleteBackups,
  findBackupContent,
  insertBackup,
  listBackups,
} from './backupQueries';
import {openPool, runInTransaction, type Logger} from './connection';
import {
  deleteDataSet,
  findDataSet,
  findWrappedKey,
  insertDataSet,
  replaceCredentials,
} from './dataSetQueries';
import {insertOrder, listOrders} from './orderQueries';
import {
  findRecords,
  isSequenceIssued,
  listChanges,
  upsertRecords,
} from './recordQueries';

async function bindDataSet(
  client: PoolClient,
  codeHash: Buffer,
  options: {lock: boolean},
): Promise<DataSetWriter> {
  const row = await findDataSet(client, codeHash, options);
  if (!row) {
    throw createCodeNotAcceptedError();
  }
  const {dataSetId, ...syncState} = row;
  const connection = {client, dataSetId};
  return {
    syncState,
    isSequenceIssued: sequence => isSequenceIssued(connection, sequence),
    listChanges: (since, limit) => listChanges(connection, since, limit),
    findRecords: keys => findRecords(connection, keys),
    upsertRecords: (records, next) => upsertRecords(connection, records, next),
    listBackups: () => listBackups(connection),
    findBackupContent: id => findBackupContent(connection, id),
    insertBackup: (backup, content) =>
      insertBackup(connection, backup, content),
    deleteBackups: ids => deleteBackups(connection, ids),
    listOrders: () => listOrders(connection),
    insertOrder: order => insertOrder(connection, order),
    replaceCredentials: credentials =>
      replaceCredentials(connection, credentials),
    deleteDataSet: () => deleteDataSet(connection),
  };
}

/** Connects and applies the pending migrations. */
export async function openPostgresStorage(
  databaseUrl: string,
  logger: Logger,
): Promise<Storage> {
  const pool = await openPool(databaseUrl, logger);
  return {
    createDataSet: credential => insertDataSet(pool, credential),
    findWrappedKey: (kind, hash) => findWrappedKey(pool, kind, hash),
    readDataSet: (codeHash, task) =>
      runInTransaction(pool, 'REPEATABLE READ', async client =>
        task(await bindDataSet(client, codeHash, {lock: false})),
      ),
    // The row lock is held until commit, so sequences become visible in ascending order.
    writeDataSet: (codeHash, task) =>
      runInTransaction(pool, 'READ COMMITTED', async client =>
        task(await bindDataSet(client, codeHash, {lock: true})),
      ),
    checkHealth: async () => {
      await pool.query('SELECT 1');
    },
    close: () => pool.end(),
  };
}
