import type {PayeeSuggestion} from '../domain/suggestions';
import type {SqlDriver} from '../ports/sqlDriver';
import type {SuggestionQueries} from '../ports/suggestionQueries';

const RECENT_ENTRY_COUNT = 2000;

const WITH_RECENT_ENTRIES = `
  WITH recent_entries AS (
    SELECT description, type, amount_minor, category, category_key, reference,
      transfer_id, printf('%s %015d', date, seq) AS sort_key
    FROM entries WHERE ledger_id = ?
    ORDER BY date DESC, seq DESC LIMIT ${RECENT_ENTRY_COUNT}
  )`;

export function createSuggestionQueries(driver: SqlDriver): SuggestionQueries {
  return {
    // With max(), SQLite takes the other columns from the row that holds the maximum.
    listRecentPayees: ledgerId =>
      driver.execute<PayeeSuggestion>(
        `${WITH_RECENT_ENTRIES}
        SELECT description, type, category, amount_minor AS amountMinor
        FROM recent_entries WHERE transfer_id IS NULL
        GROUP BY lower(description) ORDER BY max(sort_key) DESC`,
        [ledgerId],
      ),

    async listRecentCategories(ledgerId) {
      const rows = await driver.execute<{category: string}>(
        `${WITH_RECENT_ENTRIES}
        SELECT category FROM recent_entries WHERE category <> ''
        GROUP BY category_key ORDER BY count(*) DESC, max(sort_key) DESC`,
        [ledgerId],
      );
      return rows.map(row => row.category);
    },

    async listRecentCheckNumbers(ledgerId) {
      const rows = await driver.execute<{reference: string}>(
        `${WITH_RECENT_ENTRIES}
        SELECT reference FROM recent_entries
        WHERE type <> 'deposit' AND length(reference) BETWEEN 1 AND 6
          AND reference NOT GLOB '*[^0-9]*'
        ORDER BY sort_key DESC`,
        [ledgerId],
      );
      return rows.map(row => row.reference);
    },
  };
}
