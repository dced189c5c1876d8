import type {ImportRow} from '../../domain/import/importModel';
import {sumRows, type RowTotals} from '../../domain/import/rowTotals';
import {findLowestFreeSlot} from '../../domain/slots';
import type {ImportDraft} from '../../services/import/importDraft';
import {listNewRows, type PlannedRow} from '../../services/import/matchPlan';

/** What confirming a draft would do. */
export interface ImportOutcome {
  newRows: readonly ImportRow[];
  /** Of `newRows`. */
  totals: RowTotals;
  /** The rows that have a match, overruled or not. */
  proposedMatches: PlannedRow[];
  matchedCount: number;
  skippedCount: number;
}

export function getImportOutcome(
  {preview, plan}: ImportDraft,
  overruledLineNumbers: ReadonlySet<number>,
): ImportOutcome {
  const newRows = plan ? listNewRows(plan, overruledLineNumbers) : preview.rows;
  return {
    newRows,
    totals: sumRows(newRows),
    proposedMatches: plan?.plannedRows.filter(row => row.matchedEntry) ?? [],
    matchedCount: plan ? plan.plannedRows.length - newRows.length : 0,
    skippedCount: preview.errors.length + (plan?.earlyRows.length ?? 0),
  };
}

/** Returns undefined when the destination file is full. */
export function findNewLedgerSlot({
  destination,
}: ImportDraft): number | undefined {
  return findLowestFreeSlot(destination?.ledgers ?? []);
}
