import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
  type QueryResultRow,
} from 'react-native-nitro-sqlite';
import type {SqlDriver, SqlValue} from '../ports/sqlDriver';
import type {Database, LedgerStorage} from '../ports/storage';
import {getDataDirectory} from './nativeFileSystem';

const DATABASE_NAME = 'counterfoil.sqlite';

function openConnection(): NitroSQLiteConnection {
  try {
    return open({name: DATABASE_NAME});
  } catch (error) {
    if (!String(error).includes('is already open')) {
      throw error;
    }
    // A native connection outlives a reload of the JavaScript runtime that opened it.
    NitroSQLite.native.close(DATABASE_NAME);
    return open({name: DATABASE_NAME});
  }
}

function createDriver(connection: NitroSQLiteConnection): SqlDriver {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const {rows} = await connection.executeAsync<Row & QueryResultRow>(sql, [
        ...parameters,
      ]);
      return rows._array;
    },
  };
}

/**
 * Opens the file on the first call to `openStorage`. Later calls return the
 * same storage, so that one lock guards the connection when Android recreates
 * the activity and the app mounts again.
 */
export function createNativeDatabase(
  createStorage: (driver: SqlDriver) => Promise<LedgerStorage>,
): Database {
  let driver: SqlDriver | undefined;
  let storagePromise: Promise<LedgerStorage> | undefined;

  async function connectStorage(): Promise<LedgerStorage> {
    driver ??= createDriver(openConnection());
    return createStorage(driver);
  }

  return {
    // On iOS, RNNitroSQLite_DatabaseLocation in Info.plist selects this directory.
    filePath: `${getDataDirectory()}/${DATABASE_NAME}`,

    openStorage() {
      storagePromise ??= connectStorage().catch((error: unknown) => {
        storagePromise = undefined;
        throw error;
      });
      return storagePromise;
    },
  };
}
