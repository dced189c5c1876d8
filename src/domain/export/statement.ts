/** A statement holds the range, totals and balances of one exported ledger, without its rows. */
import type {LedgerPosition} from '../balances';
import type {DateRange} from '../dates';
import type {ExportFormat, Ledger} from '../model';

export const MAX_PDF_ROW_COUNT = 20_000;

export const EXPORT_SCOPES = ['ledger', 'file'] as const;
export type ExportScope = (typeof EXPORT_SCOPES)[number];

/** The entries to export. The search filter does not apply. */
export interface ExportSelection {
  ledgerId: string;
  /** 'file' selects every ledger of the file that holds `ledgerId`. */
  scope: ExportScope;
  /** Undefined means all dates. */
  range?: DateRange;
}

export interface LedgerStatement {
  ledger: Ledger;
  /** The selected range, or else the opening date through today or the last entry, whichever is later. */
  range: DateRange;
  /** The position before the first row of `range`; its balance is the one brought forward. */
  startPosition: LedgerPosition;
  entryCount: number;
  depositsMinor: number;
  paymentsMinor: number;
  closingBalanceMinor: number;
}

export function countEntries(statements: readonly LedgerStatement[]): number {
  return statements.reduce((sum, {entryCount}) => sum + entryCount, 0);
}

export function exceedsRowLimit(
  format: ExportFormat,
  statements: readonly LedgerStatement[],
): boolean {
  return format === 'pdf' && countEntries(statements) > MAX_PDF_ROW_COUNT;
}
