import type {SqlDriver} from '../ports/sqlDriver';

/** Precondition: no other statement runs on `driver` until the result settles. */
export async function runSqlTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await driver.execute('BEGIN IMMEDIATE');
    const result = await operation();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may already have rolled back. ROLLBACK then fails,
    // and that failure must not replace the original error.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
