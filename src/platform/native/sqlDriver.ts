import {open} from '@op-engineering/op-sqlite';
import type {SqlDriver, SqlValue} from '../adapters';

const DATABASE_FILE_NAME = 'checkwright.sqlite';

// With these, a committed transaction survives a power loss. iOS flushes to storage only with fullfsync.
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'fullfsync = ON',
  'foreign_keys = ON',
  // Before Android 13, SQLite finds no writable directory for a statement's temporary journal.
  'temp_store = MEMORY',
  // When Android recreates the activity, the previous connection may still be committing.
  'busy_timeout = 5000',
];

export async function openSqlDriver(): Promise<SqlDriver> {
  const database = open({name: DATABASE_FILE_NAME});
  for (const pragma of PRAGMAS) {
    await database.execute(`PRAGMA ${pragma}`);
  }
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const {rows} = await database.execute(sql, [...parameters]);
      return rows as Row[];
    },
  };
}
