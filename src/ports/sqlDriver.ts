export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and resolves to its rows. Rejects with an error that holds SQLite's message. */
  execute<Row = never>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}
