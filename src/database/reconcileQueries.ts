import type {ReconcileQueries} from '../ports/reconcileQueries';
import type {SqlDriver} from '../ports/sqlDriver';
import {selectEntries, SIGNED_AMOUNT} from './entrySql';
import {buildPlaceholders} from './sqlStatements';

export function createReconcileQueries(driver: SqlDriver): ReconcileQueries {
  return {
    async findCause(ledgerId, endDate, patterns) {
      const amountsMinor = [
        ...new Set(
          patterns.map(pattern => Math.abs(pattern.signedAmountMinor)),
        ),
      ];
      const branches = patterns.map(
        (_, index) =>
          `WHEN cleared = ? AND ${SIGNED_AMOUNT} = ? AND updated_at > ? THEN ${index}`,
      );
      // One index scan serves every pattern; only entries with a matching amount are read from the table.
      const [match] = await driver.execute<{id: string; patternIndex: number}>(
        `SELECT id, CASE ${branches.join(' ')} END AS patternIndex
        FROM entries
        WHERE patternIndex IS NOT NULL AND rowid IN (
          SELECT rowid FROM entries WHERE ledger_id = ? AND date <= ?
            AND amount_minor IN ${buildPlaceholders(amountsMinor.length)}
        )
        ORDER BY patternIndex, date DESC, seq DESC LIMIT 1`,
        [
          ...patterns.flatMap(pattern => [
            Number(pattern.cleared),
            pattern.signedAmountMinor,
            pattern.updatedAfter ?? '',
          ]),
          ledgerId,
          endDate,
          ...amountsMinor,
        ],
      );
      if (!match) {
        return undefined;
      }
      const pattern = patterns[match.patternIndex];
      const [entry] = await selectEntries(driver, 'WHERE id = ?', [match.id]);
      return pattern && entry && {kind: pattern.kind, entry};
    },
  };
}
