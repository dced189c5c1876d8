/** The mapping between `Entry` and the entries table, and the SQL fragments that its queries share. */
import type {Entry} from '../domain/model';
import {foldCase, normalizeText} from '../domain/text';
import type {SearchCriteria} from '../ports/searchQueries';
import type {SqlDriver, SqlValue} from '../ports/sqlDriver';
import {buildPlaceholders} from './sqlStatements';

export const ORDER_COLUMNS = 'date, seq, created_at';
export const SIGNED_AMOUNT =
  "iif(type = 'deposit', amount_minor, -amount_minor)";
export const DEPOSIT_SUM =
  "coalesce(sum(amount_minor) FILTER (WHERE type = 'deposit'), 0)";
export const PAYMENT_SUM = `(sum(amount_minor) - ${DEPOSIT_SUM})`;

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

type EntryRow = Omit<Entry, 'cleared'> & {cleared: number};

export function toEntryColumnValues(entry: Entry) {
  return {
    id: entry.id,
    ledger_id: entry.ledgerId,
    date: entry.date,
    seq: entry.seq,
    type: entry.type,
    amount_minor: entry.amountMinor,
    cleared: Number(entry.cleared),
    // SQLite folds only ASCII case, so the folded text is stored.
    search_text: foldCase(
      `${entry.description}\n${entry.reference}\n${entry.category}\n${entry.memo}`,
    ),
    reference: entry.reference,
    description: entry.description,
    category: entry.category,
    category_key: foldCase(entry.category),
    memo: entry.memo,
    import_fingerprint: entry.importFingerprint,
    transfer_id: entry.transferId,
    created_at: entry.createdAt,
    updated_at: entry.updatedAt,
  };
}

/** `clauses` is the rest of the statement after `FROM entries`. */
export async function selectEntries(
  driver: SqlDriver,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<Entry[]> {
  const rows = await driver.execute<EntryRow>(
    `SELECT id, ledger_id AS ledgerId, date, seq, type, amount_minor AS amountMinor,
      reference, description, category, memo, cleared,
      import_fingerprint AS importFingerprint, transfer_id AS transferId,
      created_at AS createdAt, updated_at AS updatedAt
    FROM entries ${clauses}`,
    parameters,
  );
  return rows.map(row => ({...row, cleared: row.cleared === 1}));
}

/** Builds the WHERE condition that selects the entries matching `criteria`. */
export function buildMatchCondition(criteria: SearchCriteria): SqlCondition {
  const {
    ledgerId,
    range,
    types,
    cleared,
    unclearedOrUpdatedAfter,
    category,
    isTransfer,
    textAmountMinor,
  } = criteria;
  const searchText = foldCase(normalizeText(criteria.text ?? ''));
  const terms: string[] = [];
  const parameters: SqlValue[] = [];

  function addTerm(term: string, ...values: SqlValue[]) {
    terms.push(term);
    parameters.push(...values);
  }

  addTerm('ledger_id = ?', ledgerId);
  if (range) {
    addTerm('date BETWEEN ? AND ?', range.startDate, range.endDate);
  }
  if (types) {
    addTerm(`type IN ${buildPlaceholders(types.length)}`, ...types);
  }
  if (cleared !== undefined) {
    addTerm('cleared = ?', Number(cleared));
  }
  if (unclearedOrUpdatedAfter !== undefined) {
    addTerm('(cleared = 0 OR updated_at > ?)', unclearedOrUpdatedAfter);
  }
  if (category !== undefined) {
    addTerm('category_key = ?', foldCase(category));
  }
  if (isTransfer !== undefined) {
    addTerm(isTransfer ? 'transfer_id IS NOT NULL' : 'transfer_id IS NULL');
  }
  if (searchText !== '') {
    addTerm(
      '(instr(search_text, ?) OR amount_minor = ?)',
      searchText,
      textAmountMinor ?? null,
    );
  }
  return {sql: terms.join(' AND '), parameters};
}
