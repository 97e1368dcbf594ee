import {createTaskQueue} from '../domain/taskQueue';
import type {SqlDriver} from '../platform/adapters';
import {applyMigrations} from './migrations';
import {runInTransaction} from './runInTransaction';

type Operation<Result> = (sql: SqlDriver) => Promise<Result>;

/**
 * Operations run one at a time, because a statement joins whichever transaction is open on the connection.
 * An operation must therefore not await `read` or `write`; it passes `sql` on instead.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one SQL transaction, which rolls back if it throws. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

/** Migrates the database. `onCommit` is called after every committed `write`. */
export async function openDatabase(
  driver: SqlDriver,
  onCommit: () => void,
): Promise<Database> {
  await applyMigrations(driver);
  const enqueueTask = createTaskQueue();
  return {
    read: operation => enqueueTask(() => operation(driver)),
    write: async operation => {
      const result = await enqueueTask(() =>
        runInTransaction(driver, () => operation(driver)),
      );
      onCommit();
      return result;
    },
  };
}
