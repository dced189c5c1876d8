import {
  calculateBalanceBound,
  getNetAmount,
  type EntryTotals,
} from '../domain/balances';
import type {IsoDate, IsoMonth} from '../domain/dates';
import type {EntryFilter} from '../domain/entryFilter';
import type {Ledger} from '../domain/model';
import {
  getRowWindow,
  type RowWindow,
  type RowWindowRequest,
} from './ledgerRows';
import {getLedger, getLedgerTotals, getTotalsThrough} from './recordReads';
import type {ServiceContext} from './serviceContext';

export interface LedgerViewRequest extends RowWindowRequest {
  ledgerId: string;
  today: IsoDate;
}

/** The header and the rows of the grid, read from one state. */
export interface LedgerView {
  ledger: Ledger;
  totals: EntryTotals;
  /** Includes future rows. */
  currentBalanceMinor: number;
  clearedBalanceMinor: number;
  /** Present only when future rows exist. */
  todayBalanceMinor: number | undefined;
  /** No running balance has a larger magnitude. */
  balanceBoundMinor: number;
  /** The filter that `rowWindow` was read with. */
  filter: EntryFilter | undefined;
  rowWindow: RowWindow;
}

/** Returns undefined when the ledger has been deleted. */
export function readLedgerView(
  context: ServiceContext,
  {ledgerId, today, ...windowRequest}: LedgerViewRequest,
): Promise<LedgerView | undefined> {
  return context.storage.runRead(async session => {
    const {repository} = session;
    const ledger = await repository.findLedger(ledgerId);
    if (!ledger) {
      return undefined;
    }
    const {openingBalanceMinor} = ledger;
    const totals = await getLedgerTotals(repository, ledgerId);
    const todayTotals = await getTotalsThrough(repository, ledgerId, today);
    const hasFutureRows = todayTotals.entryCount < totals.entryCount;
    return {
      ledger,
      totals,
      currentBalanceMinor: openingBalanceMinor + getNetAmount(totals),
      clearedBalanceMinor: openingBalanceMinor + totals.clearedNetMinor,
      todayBalanceMinor: hasFutureRows
        ? openingBalanceMinor + getNetAmount(todayTotals)
        : undefined,
      balanceBoundMinor: calculateBalanceBound(
        openingBalanceMinor,
        await repository.listMonthSummaries(ledgerId),
      ),
      filter: windowRequest.filter,
      rowWindow: await getRowWindow(context, session, ledger, windowRequest),
    };
  });
}

export interface LedgerOutline extends Ledger {
  /** The months that have entries, oldest first. */
  months: IsoMonth[];
}

export function readLedgerOutline(
  context: ServiceContext,
  ledgerId: string,
): Promise<LedgerOutline> {
  return context.storage.runRead(async ({repository}) => {
    const summaries = await repository.listMonthSummaries(ledgerId);
    return {
      ...(await getLedger(repository, ledgerId)),
      months: summaries.map(({month}) => month),
    };
  });
}
