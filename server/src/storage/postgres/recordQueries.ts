import {groupItems} from '../../../../src/domain/collections';
import {RECORD_TYPES, type RecordType} from '../../../../src/domain/records';
import type {Cursor} from '../../../../src/domain/sync/protocol';
import type {Change, RecordKey, StoredRecord, SyncState} from '../storage';
import type {DataSetConnection} from './connection';
import {listColumns, TABLE_NAMES} from './recordTables';
import {findSplits, replaceSplits} from './splitQueries';

export async function isSequenceIssued(
  {client, dataSetId}: DataSetConnection,
  sequence: Cursor,
): Promise<boolean> {
  const {rows} = await client.query<{isIssued: boolean}>(
    `SELECT first_sequence <= $2 AS "isIssued" FROM sequence_ranges
     WHERE data_set_id = $1 AND last_sequence >= $2
     ORDER BY last_sequence LIMIT 1`,
    [dataSetId, sequence],
  );
  return rows[0]?.isIssued ?? false;
}

export async function listChanges(
  {client, dataSetId}: DataSetConnection,
  since: Cursor,
  limit: number,
): Promise<Change[]> {
  const tableQueries = RECORD_TYPES.map(
    type =>
      `(SELECT '${type}' AS type, id, sequence, size_bytes AS "sizeBytes"
        FROM ${TABLE_NAMES[type]}
        WHERE data_set_id = $1 AND sequence > $2
        ORDER BY sequence LIMIT $3)`,
  );
  const {rows} = await client.query<Change>(
    `${tableQueries.join(' UNION ALL ')} ORDER BY sequence LIMIT $3`,
    [dataSetId, since, limit],
  );
  return rows;
}

async function findRecordsOfType(
  connection: DataSetConnection,
  type: RecordType,
  ids: string[],
): Promise<StoredRecord[]> {
  const selectList = listColumns(type).map(
    ({field, column}) => `${column} AS "${field}"`,
  );
  const {rows} = await connection.client.query(
    `SELECT sequence, size_bytes AS "sizeBytes", ${selectList.join(', ')}
     FROM ${TABLE_NAMES[type]}
     WHERE data_set_id = $1 AND id = ANY($2)`,
    [connection.dataSetId, ids],
  );
  const splitsById =
    type === 'transaction' ? await findSplits(connection, ids) : null;
  return rows.map(({sequence, sizeBytes, ...fields}) => ({
    sequence,
    sizeBytes,
    record: {
      type,
      ...fields,
      ...(splitsById && {splits: splitsById.get(fields.id) ?? []}),
    },
  }));
}

export async function findRecords(
  connection: DataSetConnection,
  keys: readonly RecordKey[],
): Promise<StoredRecord[]> {
  const records: StoredRecord[] = [];
  for (const [type, keysOfType] of groupItems(keys, key => key.type)) {
    const ids = keysOfType.map(({id}) => id);
    records.push(...(await findRecordsOfType(connection, type, ids)));
  }
  return records;
}

async function upsertRecordsOfType(
  {client, dataSetId}: DataSetConnection,
  type: RecordType,
  records: StoredRecord[],
): Promise<void> {
  const table = TABLE_NAMES[type];
  const columns = listColumns(type);
  const rows = records.map(({record, sequence, sizeBytes}) => ({
    data_set_id: dataSetId,
    sequence,
    size_bytes: sizeBytes,
    ...Object.fromEntries(
      columns.map(({field, column}) => [column, Reflect.get(record, field)]),
    ),
  }));
  const assignments = [
    'sequence',
    'size_bytes',
    ...columns.map(({column}) => column),
  ].map(column => `${column} = excluded.${column}`);
  await client.query(
    `INSERT INTO ${table}
     SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1)
     ON CONFLICT (data_set_id, id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

export async function upsertRecords(
  connection: DataSetConnection,
  records: readonly StoredRecord[],
  {cursor, recordBytes}: SyncState,
): Promise<void> {
  const recordsByType = groupItems(records, ({record}) => record.type);
  for (const [type, recordsOfType] of recordsByType) {
    await upsertRecordsOfType(connection, type, recordsOfType);
  }
  await replaceSplits(
    connection,
    records
      .map(({record}) => record)
      .filter(record => record.type === 'transaction'),
  );
  await connection.client.query(
    'INSERT INTO sequence_ranges VALUES ($1, $2, $3)',
    [connection.dataSetId, records[0]?.sequence, cursor],
  );
  await connection.client.query(
    'UPDATE data_sets SET cursor = $2, record_bytes = $3 WHERE id = $1',
    [connection.dataSetId, cursor, recordBytes],
  );
}
