import type {SqlDriver} from '../ports/sqlDriver';
import {UnusableDatabaseError} from '../ports/storageErrors';
import {MIGRATIONS} from './migrations';
import {runSqlTransaction} from './sqlTransaction';

/** Applies the pending migrations in one transaction. Writes nothing to a database from a newer version. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [row] = await driver.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  const currentVersion = MIGRATIONS.length;
  if (storedVersion < 0) {
    throw new UnusableDatabaseError(
      'corrupt',
      `user_version must not be negative, received ${storedVersion}`,
    );
  }
  if (storedVersion > currentVersion) {
    throw new UnusableDatabaseError(
      'newerVersion',
      `user_version must be at most ${currentVersion}, received ${storedVersion}`,
    );
  }
  if (storedVersion === currentVersion) {
    return;
  }
  await runSqlTransaction(driver, async () => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await driver.execute(statement);
    }
    await driver.execute(`PRAGMA user_version = ${currentVersion}`);
  });
}
