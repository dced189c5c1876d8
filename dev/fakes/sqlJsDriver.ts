import type {Database} from 'sql.js';
import type {SqlDriver, SqlValue} from '../../src/ports/sqlDriver';

/** Runs the phone's SQL on sql.js, which is SQLite compiled to WebAssembly. */
export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql, [...parameters]);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => (row[name] = values[index]));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
