/** Implements the used part of react-native-nitro-sqlite on sql.js. */
import initSqlJs from 'sql.js';

const openDatabases = new Map();
let sqlJs;

function openDatabase({name}) {
  if (openDatabases.has(name)) {
    throw new Error(
      `Database ${name} is already open. There is already a connection to the database.`,
    );
  }
  const database = new sqlJs.Database();
  openDatabases.set(name, database);
  return {
    async executeAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, row => rows.push(row));
      return {rows: {_array: rows}};
    },
  };
}

function closeDatabase(name) {
  openDatabases.get(name).close();
  openDatabases.delete(name);
}

export const open = jest.fn();
export const NitroSQLite = {native: {close: closeDatabase}};

beforeEach(async () => {
  sqlJs = await initSqlJs();
  open.mockImplementation(openDatabase);
});

afterEach(() => [...openDatabases.keys()].forEach(closeDatabase));
