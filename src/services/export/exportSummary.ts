/** Reads the figures of an export from the month summaries, without listing its rows. */
import {getNetAmount} from '../../domain/balances';
import {addDays, type DateRange, type IsoDate} from '../../domain/dates';
import type {
  ExportSelection,
  LedgerStatement,
} from '../../domain/export/statement';
import type {Ledger, LedgerFile} from '../../domain/model';
import type {LedgerRepository} from '../../ports/ledgerRepository';
import type {StorageSession} from '../../ports/storage';
import {
  getFile,
  getLedger,
  getLedgerTotals,
  getTotalsThrough,
} from '../recordReads';
import {getToday, type ServiceContext} from '../serviceContext';

export interface ExportSummary {
  file: LedgerFile;
  fileLedgers: readonly Ledger[];
  /** Undefined when the scope is the whole file. */
  selectedLedger: Ledger | undefined;
  /** Undefined means all dates. */
  selectedRange: DateRange | undefined;
  /** One for each exported ledger, in slot order. */
  statements: readonly LedgerStatement[];
}

async function getFullRange(
  {repository, searchQueries}: StorageSession,
  ledger: Ledger,
  today: IsoDate,
): Promise<DateRange> {
  const {entryCount} = await getLedgerTotals(repository, ledger.id);
  const [lastEntry] = await searchQueries.listMatches(
    {ledgerId: ledger.id},
    {startIndex: Math.max(entryCount - 1, 0), limit: 1},
  );
  const lastDate = lastEntry?.date ?? ledger.openingDate;
  return {
    startDate: ledger.openingDate,
    endDate: lastDate > today ? lastDate : today,
  };
}

async function getStatement(
  repository: LedgerRepository,
  ledger: Ledger,
  range: DateRange,
): Promise<LedgerStatement> {
  const startTotals = await getTotalsThrough(
    repository,
    ledger.id,
    addDays(range.startDate, -1),
  );
  const endTotals = await getTotalsThrough(
    repository,
    ledger.id,
    range.endDate,
  );
  return {
    ledger,
    range,
    startPosition: {
      rowNumber: startTotals.entryCount,
      runningBalanceMinor:
        ledger.openingBalanceMinor + getNetAmount(startTotals),
    },
    entryCount: endTotals.entryCount - startTotals.entryCount,
    depositsMinor: endTotals.depositsMinor - startTotals.depositsMinor,
    paymentsMinor: endTotals.paymentsMinor - startTotals.paymentsMinor,
    closingBalanceMinor: ledger.openingBalanceMinor + getNetAmount(endTotals),
  };
}

/** Runs inside the caller's read, so that the figures and the caller's rows come from one state. */
export async function getExportSummary(
  context: ServiceContext,
  session: StorageSession,
  {ledgerId, scope, range: selectedRange}: ExportSelection,
): Promise<ExportSummary> {
  const {repository} = session;
  const activeLedger = await getLedger(repository, ledgerId);
  const file = await getFile(repository, activeLedger.fileId);
  const fileLedgers = await repository.listLedgers(file.id);
  const selectedLedger = scope === 'ledger' ? activeLedger : undefined;

  const statements = [];
  for (const ledger of selectedLedger ? [selectedLedger] : fileLedgers) {
    const range =
      selectedRange ?? (await getFullRange(session, ledger, getToday(context)));
    statements.push(await getStatement(repository, ledger, range));
  }
  return {file, fileLedgers, selectedLedger, selectedRange, statements};
}

export function readExportSummary(
  context: ServiceContext,
  selection: ExportSelection,
): Promise<ExportSummary> {
  return context.storage.runRead(session =>
    getExportSummary(context, session, selection),
  );
}

export function readHasMemos(
  context: ServiceContext,
  statements: readonly LedgerStatement[] = [],
): Promise<boolean> {
  return context.storage.runRead(async ({searchQueries}) => {
    for (const {ledger, range} of statements) {
      if (await searchQueries.hasMemos({ledgerId: ledger.id, range})) {
        return true;
      }
    }
    return false;
  });
}
