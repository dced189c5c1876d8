import type {SqlDriver, SqlValue} from '../ports/sqlDriver';
import {
  ConstraintError,
  StorageFullError,
  UnusableDatabaseError,
} from '../ports/storageErrors';

/** The drivers report only SQLite's message, without its result code. */
function translateSqlError(error: unknown): unknown {
  const message = String(error);
  if (message.includes('database or disk is full')) {
    return new StorageFullError(message);
  }
  if (message.includes('constraint failed')) {
    return new ConstraintError(message);
  }
  if (
    /file is not a database|disk image is malformed|malformed database schema/.test(
      message,
    )
  ) {
    return new UnusableDatabaseError('corrupt', message);
  }
  return error;
}

/** Returns a driver that rejects with the error classes of the storage port. */
export function translateDriverErrors(driver: SqlDriver): SqlDriver {
  return {
    async execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
      try {
        return await driver.execute<Row>(sql, parameters);
      } catch (error) {
        throw translateSqlError(error);
      }
    },
  };
}
