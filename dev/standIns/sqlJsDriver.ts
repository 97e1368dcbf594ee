import type {Database} from 'sql.js';
import type {SqlDriver, SqlValue} from '../../src/platform/adapters';

/** Runs statements on SQLite compiled to WebAssembly, for the preview, the tests and the benchmark. */
export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const columns = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columns.forEach((column, index) => {
            row[column] = values[index];
          });
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
