/**
 * A ledger agrees with a bank statement when the difference is zero:
 * statement balance − (opening balance + cleared entries up to the statement's date).
 */
import {ALL_DATES, type IsoDate} from './dates';
import type {EntryFilter} from './entryFilter';
import type {Entry, EntryFields, IsoDateTime} from './model';

type CauseKind = 'notCleared' | 'clearedByMistake' | 'wrongSign';

/** Describes the entries that would each explain the whole difference. */
export interface CausePattern {
  kind: CauseKind;
  cleared: boolean;
  signedAmountMinor: number;
  updatedAfter?: IsoDateTime;
}

export interface DifferenceCause {
  kind: CauseKind;
  entry: Entry;
}

/** Entries cleared after `startedAt` still match, so that the user can untick them. */
export function buildReconcileFilter(
  statementDate: IsoDate,
  startedAt: IsoDateTime,
): EntryFilter {
  return {
    range: {...ALL_DATES, endDate: statementDate},
    unclearedOrUpdatedAfter: startedAt,
  };
}

/** Lists the patterns for a nonzero difference, most likely first. */
export function listCausePatterns(
  differenceMinor: number,
  startedAt: IsoDateTime,
): CausePattern[] {
  const patterns: CausePattern[] = [
    {kind: 'notCleared', cleared: false, signedAmountMinor: differenceMinor},
    {
      kind: 'clearedByMistake',
      cleared: true,
      signedAmountMinor: -differenceMinor,
      updatedAfter: startedAt,
    },
    {kind: 'wrongSign', cleared: false, signedAmountMinor: -differenceMinor},
    // Inverting a cleared entry moves the cleared balance by twice its amount.
    {kind: 'wrongSign', cleared: true, signedAmountMinor: -differenceMinor / 2},
  ];
  return patterns.filter(pattern =>
    Number.isInteger(pattern.signedAmountMinor),
  );
}

/** Returns the changes that bring the difference to zero, or undefined when they would alter a transfer's fixed type. */
export function getCorrection({
  kind,
  entry,
}: DifferenceCause): Partial<EntryFields> | undefined {
  if (kind !== 'wrongSign') {
    return {cleared: kind === 'notCleared'};
  }
  if (entry.transferId !== null) {
    return undefined;
  }
  return {
    type: entry.type === 'deposit' ? 'payment' : 'deposit',
    cleared: true,
  };
}

/** Returns the type and amount of an entry that equals a nonzero difference. */
export function getMissingEntryFields(
  differenceMinor: number,
): Pick<EntryFields, 'amountMinor'> & {type: 'deposit' | 'payment'} {
  return {
    type: differenceMinor > 0 ? 'deposit' : 'payment',
    amountMinor: Math.abs(differenceMinor),
  };
}
