import type {SqlJsStatic} from 'sql.js';
import type {SqlDriver, SqlValue} from '../../src/ports/sqlDriver';
import {createSqlJsDriver} from '../fakes/sqlJsDriver';

const DATABASE_FILE_NAME = 'counterfoil.sqlite';
const CONNECTION_PRAGMA = /^PRAGMA (?!user_version)\w+ =/;

/** Opens the preview's own database from the browser's private file system, and saves it after each commit. */
export async function openPersistentDriver(
  sqlJs: SqlJsStatic,
): Promise<{driver: SqlDriver; initialBytes: Uint8Array}> {
  const directory = await navigator.storage.getDirectory();
  const fileHandle = await directory.getFileHandle(DATABASE_FILE_NAME, {
    create: true,
  });
  const initialBytes = new Uint8Array(
    await (await fileHandle.getFile()).arrayBuffer(),
  );
  const database = new sqlJs.Database(initialBytes.slice());
  const connection = createSqlJsDriver(database);
  const connectionPragmas: string[] = [];

  async function saveDatabase() {
    const bytes = new Uint8Array(database.export());
    // export() reopens the connection, which resets its pragmas.
    connectionPragmas.forEach(pragma => database.run(pragma));
    const stream = await fileHandle.createWritable();
    await stream.write(bytes);
    await stream.close();
  }

  const driver = {
    async execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const rows = await connection.execute<Row>(sql, parameters);
      if (CONNECTION_PRAGMA.test(sql)) {
        connectionPragmas.push(sql);
      } else if (sql === 'COMMIT') {
        await saveDatabase();
      }
      return rows;
    },
  };
  return {driver, initialBytes};
}
