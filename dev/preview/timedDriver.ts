import type {SqlDriver, SqlValue} from '../../src/ports/sqlDriver';

declare global {
  interface Window {
    /** The time spent inside sql.js so far, which the screen benchmark subtracts. */
    sqlDurationMs: number;
  }
}

/** Precondition: `driver` does its work before `execute` returns, as the sql.js driver does. */
export function createTimedDriver(driver: SqlDriver): SqlDriver {
  window.sqlDurationMs = 0;
  return {
    execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const startTime = performance.now();
      const rows = driver.execute<Row>(sql, parameters);
      window.sqlDurationMs += performance.now() - startTime;
      return rows;
    },
  };
}
