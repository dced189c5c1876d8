/** Works out what importing rows into an existing ledger would do. */
import {getNetAmount} from '../../domain/balances';
import {
  createFingerprinter,
  getFingerprintPayeeKey,
  getPayeeKey,
} from '../../domain/import/fingerprint';
import type {ImportRow} from '../../domain/import/importModel';
import {
  createMatchPasses,
  MAX_MATCH_DISTANCE_DAYS,
} from '../../domain/import/matching';
import type {Entry, Ledger} from '../../domain/model';
import {validateEntryDate} from '../../domain/validation';
import type {ImportQueries} from '../../ports/importQueries';
import type {StorageSession} from '../../ports/storage';
import {getLedger, getLedgerTotals} from '../recordReads';
import type {ServiceContext} from '../serviceContext';
import {forEachItem, scaleProgress, type TaskOptions} from '../tasks';

export interface PlannedRow extends ImportRow {
  fingerprint: string | null;
  matchedEntry?: Entry;
}

/** Each list is oldest first. */
export interface MatchPlan {
  ledger: Ledger;
  currentBalanceMinor: number;
  alreadyImportedRows: ImportRow[];
  /** Dated before the ledger's opening date, and so not imported. */
  earlyRows: ImportRow[];
  /** The rows that match an entry or become one. */
  plannedRows: PlannedRow[];
}

export interface MatchRequest {
  ledgerId: string;
  /** Oldest first. */
  rows: readonly ImportRow[];
}

function getDateRange(rows: readonly ImportRow[]) {
  return {
    startDate: rows[0]?.fields.date ?? '',
    endDate: rows.at(-1)?.fields.date ?? '',
  };
}

/** A payee is known by its description, and by the bank's text for an entry that was matched earlier. */
async function readCategoriesByPayee(queries: ImportQueries, ledgerId: string) {
  const categories = new Map<string, string>();
  for (const {
    description,
    importFingerprint,
    category,
  } of await queries.listPayeeCategories(ledgerId)) {
    categories.set(getPayeeKey(description), category);
    if (importFingerprint !== null) {
      categories.set(getFingerprintPayeeKey(importFingerprint), category);
    }
  }
  return categories;
}

async function assignMatches(
  queries: ImportQueries,
  ledgerId: string,
  rows: PlannedRow[],
  options: TaskOptions,
) {
  const isOwnFormat = rows.some(row => row.isOwnFormat);
  const entries = await queries.listMatchCandidates({
    ledgerId,
    range: getDateRange(rows),
    marginDayCount: MAX_MATCH_DISTANCE_DAYS,
    amountsMinor: [...new Set(rows.map(row => row.fields.amountMinor))],
    includesFingerprinted: isOwnFormat,
  });
  const entryAmounts = new Set(entries.map(entry => entry.amountMinor));
  let unmatchedRows = rows.filter(row =>
    entryAmounts.has(row.fields.amountMinor),
  );
  for (const takeEntry of createMatchPasses(entries, isOwnFormat)) {
    await forEachItem(unmatchedRows, {signal: options.signal}, row => {
      row.matchedEntry = takeEntry(row.fields);
    });
    unmatchedRows = unmatchedRows.filter(row => !row.matchedEntry);
  }
}

/** Runs inside the caller's read or transaction. */
export async function buildMatchPlan(
  {repository, importQueries}: StorageSession,
  {ledgerId, rows}: MatchRequest,
  options: TaskOptions,
): Promise<MatchPlan> {
  const ledger = await getLedger(repository, ledgerId);
  const totals = await getLedgerTotals(repository, ledgerId);
  const storedFingerprints = new Set(
    await importQueries.listFingerprints(ledgerId, getDateRange(rows)),
  );
  const categories = await readCategoriesByPayee(importQueries, ledgerId);
  const getFingerprint = createFingerprinter();
  const plan: MatchPlan = {
    ledger,
    currentBalanceMinor: ledger.openingBalanceMinor + getNetAmount(totals),
    alreadyImportedRows: [],
    earlyRows: [],
    plannedRows: [],
  };

  await forEachItem(rows, scaleProgress(options, 0, 0.8), row => {
    const fingerprint = getFingerprint(row);
    if (fingerprint !== null && storedFingerprints.has(fingerprint)) {
      plan.alreadyImportedRows.push(row);
    } else if (validateEntryDate(row.fields.date, ledger)) {
      plan.earlyRows.push(row);
    } else {
      const payeeCategory = row.isOwnFormat
        ? undefined
        : categories.get(getPayeeKey(row.sourceText));
      const category = payeeCategory ?? row.fields.category;
      plan.plannedRows.push({
        ...row,
        fingerprint,
        fields: {...row.fields, category},
      });
    }
  });
  await assignMatches(importQueries, ledgerId, plan.plannedRows, options);
  return plan;
}

export function readMatchPlan(
  context: ServiceContext,
  request: MatchRequest,
  options: TaskOptions = {},
): Promise<MatchPlan> {
  return context.storage.runRead(session =>
    buildMatchPlan(session, request, options),
  );
}

/** Returns the rows that become entries: those without a match, and those whose match the user overruled. */
export function listNewRows(
  plan: MatchPlan,
  overruledLineNumbers: ReadonlySet<number>,
): PlannedRow[] {
  return plan.plannedRows.filter(
    row => !row.matchedEntry || overruledLineNumbers.has(row.lineNumber),
  );
}
