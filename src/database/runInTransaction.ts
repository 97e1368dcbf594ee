import type {SqlDriver} from '../platform/adapters';

export async function runInTransaction<Result>(
  sql: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK then fails; `error` is the cause to report.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
