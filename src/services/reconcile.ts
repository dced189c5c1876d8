import type {IsoDate} from '../domain/dates';
import type {IsoDateTime} from '../domain/model';
import {listCausePatterns, type DifferenceCause} from '../domain/reconcile';
import {getLedger, getTotalsThrough} from './recordReads';
import type {ServiceContext} from './serviceContext';

export interface Statement {
  date: IsoDate;
  /** Undefined until the user has entered a valid balance. */
  balanceMinor: number | undefined;
}

interface ReconciliationRequest {
  ledgerId: string;
  statement: Statement;
  /** When the user opened Reconcile. */
  startedAt: IsoDateTime;
}

export interface Reconciliation {
  /** The statement that the other fields were calculated for. */
  statement: Statement;
  /** Excludes entries dated after the statement. */
  clearedBalanceMinor: number;
  /** Undefined while the statement has no balance, or precedes the ledger's opening date. */
  differenceMinor?: number;
  cause?: DifferenceCause;
}

export function readReconciliation(
  context: ServiceContext,
  {ledgerId, statement, startedAt}: ReconciliationRequest,
): Promise<Reconciliation> {
  return context.storage.runRead(async ({repository, reconcileQueries}) => {
    const ledger = await getLedger(repository, ledgerId);
    const totals = await getTotalsThrough(repository, ledgerId, statement.date);
    const clearedBalanceMinor =
      ledger.openingBalanceMinor + totals.clearedNetMinor;
    if (
      statement.balanceMinor === undefined ||
      statement.date < ledger.openingDate
    ) {
      return {statement, clearedBalanceMinor};
    }

    const differenceMinor = statement.balanceMinor - clearedBalanceMinor;
    const cause =
      differenceMinor === 0
        ? undefined
        : await reconcileQueries.findCause(
            ledgerId,
            statement.date,
            listCausePatterns(differenceMinor, startedAt),
          );
    return {statement, clearedBalanceMinor, differenceMinor, cause};
  });
}
