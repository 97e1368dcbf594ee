import type {Pool, PoolClient} from 'pg';
import type {Credential, CredentialKind, SyncState} from '../storage';
import type {DataSetConnection} from './connection';

const WRAPPED_KEY_QUERIES: Record<CredentialKind, string> = {
  code: 'SELECT wrapped_key AS key FROM data_sets WHERE code_hash = $1',
  retry: 'SELECT retry_wrapped_key AS key FROM data_sets WHERE retry_hash = $1',
};

export async function insertDataSet(
  pool: Pool,
  {hash, wrappedKey}: Credential,
): Promise<void> {
  await pool.query(
    'INSERT INTO data_sets (code_hash, wrapped_key) VALUES ($1, $2)',
    [hash, wrappedKey],
  );
}

export async function findWrappedKey(
  pool: Pool,
  kind: CredentialKind,
  hash: Buffer,
): Promise<Buffer | null> {
  const {rows} = await pool.query<{key: Buffer}>(WRAPPED_KEY_QUERIES[kind], [
    hash,
  ]);
  return rows[0]?.key ?? null;
}

export async function findDataSet(
  client: PoolClient,
  codeHash: Buffer,
  {lock}: {lock: boolean},
): Promise<(SyncState & {dataSetId: number}) | undefined> {
  const {rows} = await client.query(
    `SELECT id AS "dataSetId", cursor, record_bytes AS "recordBytes"
     FROM data_sets WHERE code_hash = $1 ${lock ? 'FOR UPDATE' : ''}`,
    [codeHash],
  );
  return rows[0];
}

export async function replaceCredentials(
  {client, dataSetId}: DataSetConnection,
  {code, retry}: Record<CredentialKind, Credential>,
): Promise<void> {
  await client.query(
    `UPDATE data_sets
     SET code_hash = $2, wrapped_key = $3, retry_hash = $4, retry_wrapped_key = $5
     WHERE id = $1`,
    [dataSetId, code.hash, code.wrappedKey, retry.hash, retry.wrappedKey],
  );
}

export async function deleteDataSet({
  client,
  dataSetId,
}: DataSetConnection): Promise<void> {
  await client.query('DELETE FROM data_sets WHERE id = $1', [dataSetId]);
}
