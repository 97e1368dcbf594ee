import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm';
import type {SqlDriver, SqlValue} from '../../src/platform/adapters';
import {getDirectory, listFiles, writeFile} from './browserFileSystem';
import {createSqlJsDriver} from './sqlJsDriver';
import {getStandInSetting} from './standInSettings';

const FILE_NAME = 'checkwright.sqlite';

/** sql.js, written to a file after each commit so that the data survives a reload. */
export async function openBrowserDatabase(): Promise<SqlDriver> {
  const directory = await getDirectory('database');
  const [file] = await listFiles(directory);
  const {Database} = await initSqlJs({locateFile: () => sqlWasmUrl});
  const database = new Database(
    file && new Uint8Array(await file.arrayBuffer()),
  );
  const driver = createSqlJsDriver(database);
  return {
    async execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const mode = getStandInSetting('database');
      if (mode === 'unreadable' && sql !== 'ROLLBACK') {
        throw new Error('disk I/O error');
      }
      if (mode === 'diskFull' && sql === 'COMMIT') {
        throw new Error('database or disk is full');
      }
      const rows = await driver.execute<Row>(sql, parameters);
      if (sql === 'COMMIT') {
        await writeFile(
          directory,
          FILE_NAME,
          new Uint8Array(database.export()),
        );
      }
      return rows;
    },
  };
}
