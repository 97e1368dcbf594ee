import type {Backup} from '../../../../src/domain/sync/protocol';
import type {StoredBackup} from '../storage';
import type {DataSetConnection} from './connection';

export async function listBackups({
  client,
  dataSetId,
}: DataSetConnection): Promise<StoredBackup[]> {
  const {rows} = await client.query<Backup & {storedBytes: number}>(
    `SELECT id, created_at AS "createdAt", edition,
       schema_version AS "schemaVersion", file_name AS "fileName",
       size_bytes AS "sizeBytes", octet_length(content) AS "storedBytes"
     FROM backups WHERE data_set_id = $1
     ORDER BY upload_sequence DESC`,
    [dataSetId],
  );
  return rows.map(({storedBytes, ...backup}) => ({backup, storedBytes}));
}

export async function findBackupContent(
  {client, dataSetId}: DataSetConnection,
  id: string,
): Promise<Buffer | null> {
  const {rows} = await client.query<{content: Buffer}>(
    'SELECT content FROM backups WHERE data_set_id = $1 AND id = $2',
    [dataSetId, id],
  );
  return rows[0]?.content ?? null;
}

export async function insertBackup(
  {client, dataSetId}: DataSetConnection,
  backup: Backup,
  content: Buffer,
): Promise<void> {
  await client.query(
    `INSERT INTO backups
       (data_set_id, id, file_name, created_at, edition, schema_version, size_bytes, content)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      dataSetId,
      backup.id,
      backup.fileName,
      backup.createdAt,
      backup.edition,
      backup.schemaVersion,
      backup.sizeBytes,
      content,
    ],
  );
}

export async function deleteBackups(
  {client, dataSetId}: DataSetConnection,
  ids: readonly string[],
): Promise<void> {
  await client.query(
    'DELETE FROM backups WHERE data_set_id = $1 AND id = ANY($2)',
    [dataSetId, ids],
  );
}
