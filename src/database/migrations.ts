/**
 * MIGRATIONS[n] holds the statements that take `user_version` n to n + 1.
 * Released migrations never change: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE files (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      name_key TEXT NOT NULL UNIQUE,
      default_currency TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE ledgers (
      id TEXT PRIMARY KEY,
      file_id TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
      slot INTEGER NOT NULL CHECK (slot BETWEEN 1 AND 5),
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
      currency TEXT NOT NULL,
      opening_balance_minor INTEGER NOT NULL,
      opening_date TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      UNIQUE (file_id, slot)
    ) STRICT`,
    `CREATE TABLE entries (
      id TEXT PRIMARY KEY,
      ledger_id TEXT NOT NULL REFERENCES ledgers (id) ON DELETE CASCADE,
      date TEXT NOT NULL,
      seq INTEGER NOT NULL,
      type TEXT NOT NULL CHECK (type = 'deposit' OR type = 'withdrawal' OR type = 'payment'),
      amount_minor INTEGER NOT NULL CHECK (amount_minor > 0),
      cleared INTEGER NOT NULL CHECK (cleared BETWEEN 0 AND 1),
      search_text TEXT NOT NULL,
      reference TEXT NOT NULL CHECK (length(reference) <= 20),
      description TEXT NOT NULL CHECK (length(description) BETWEEN 1 AND 120),
      category TEXT NOT NULL CHECK (length(category) <= 40),
      category_key TEXT NOT NULL,
      memo TEXT NOT NULL CHECK (length(memo) <= 500),
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    // Covers every sum and the text search, so that neither reads the table itself.
    `CREATE INDEX entries_in_ledger_order
      ON entries (ledger_id, date, seq, created_at, type, amount_minor, cleared, search_text)`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      default_currency TEXT NOT NULL,
      date_format TEXT NOT NULL,
      theme TEXT NOT NULL,
      sort_files_by TEXT NOT NULL,
      export_format TEXT NOT NULL
    ) STRICT`,
  ],
  [
    'ALTER TABLE entries ADD COLUMN import_fingerprint TEXT',
    `CREATE INDEX entries_by_import_fingerprint
      ON entries (ledger_id, import_fingerprint) WHERE import_fingerprint IS NOT NULL`,
  ],
  [
    'ALTER TABLE entries ADD COLUMN transfer_id TEXT',
    `CREATE INDEX entries_by_transfer
      ON entries (transfer_id) WHERE transfer_id IS NOT NULL`,
    `CREATE INDEX transfers_in_date_order
      ON entries (ledger_id, date, type, amount_minor, transfer_id) WHERE transfer_id IS NOT NULL`,
  ],
];
