import type {SqlDriver} from '../platform/adapters';

/** Returns the JSON value stored under `key`, or `null`. */
export async function selectMetadata<Value>(
  sql: SqlDriver,
  key: string,
): Promise<Value | null> {
  const [row] = await sql.execute<{value: string}>(
    'SELECT value FROM metadata WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function saveMetadata(
  sql: SqlDriver,
  key: string,
  value: unknown,
): Promise<void> {
  await sql.execute('INSERT OR REPLACE INTO metadata VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

export async function deleteMetadata(
  sql: SqlDriver,
  key: string,
): Promise<void> {
  await sql.execute('DELETE FROM metadata WHERE key = ?', [key]);
}
