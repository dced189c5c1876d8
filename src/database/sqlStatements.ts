/** Table and column names come from this directory's source; values are always bound. */
import type {SqlDriver, SqlValue} from '../ports/sqlDriver';

/** Values by column name. */
export type ColumnValues = Record<string, SqlValue>;

const ROWS_PER_INSERT = 500;

/** Returns "(?, ?, ?)" for a `count` of 3. */
export function buildPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join(', ')})`;
}

/** Precondition: all `rows` have the same columns in the same order. */
export async function insertRows(
  driver: SqlDriver,
  table: string,
  rows: readonly ColumnValues[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholders = buildPlaceholders(columns.length);
  for (
    let startIndex = 0;
    startIndex < rows.length;
    startIndex += ROWS_PER_INSERT
  ) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
    await driver.execute(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap(row => Object.values(row)),
    );
  }
}

export async function updateRow(
  driver: SqlDriver,
  table: string,
  {id, ...values}: ColumnValues & {id: string},
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await driver.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(values), id],
  );
}

/**
 * Parses the `json` column of each row, skipping NULL. A correlated subquery
 * sums an index range without the sort that GROUP BY needs, but it yields one
 * value, so several sums are returned as one JSON object.
 */
export async function selectJsonObjects<Row>(
  driver: SqlDriver,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<Row[]> {
  const rows = await driver.execute<{json: string | null}>(sql, parameters);
  return rows.flatMap(({json}): Row[] =>
    json === null ? [] : [JSON.parse(json)],
  );
}
