import {AppError} from '../../domain/AppError';
import type {SqlDriver} from '../../platform/adapters';
import {runInTransaction} from '../runInTransaction';
import {createInitialSchema} from './001-initialSchema';

/** The migration at index N takes `user_version` from N to N + 1. A released migration is never edited. */
const MIGRATIONS: ((sql: SqlDriver) => Promise<void>)[] = [createInitialSchema];

export async function applyMigrations(sql: SqlDriver): Promise<void> {
  const [row] = await sql.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new AppError(
      'common.errors.databaseTooNew',
      `user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, migrate] of MIGRATIONS.entries()) {
    if (index >= version) {
      await runInTransaction(sql, async () => {
        await migrate(sql);
        await sql.execute(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}
