/** Stores the rows of a preview. Each import is one transaction, which cancelling rolls back. */
import type {IsoDate} from '../../domain/dates';
import {createFingerprinter} from '../../domain/import/fingerprint';
import type {ImportRow} from '../../domain/import/importModel';
import type {Entry, Ledger} from '../../domain/model';
import {assertNoViolation} from '../../domain/ruleViolation';
import {validateEntry} from '../../domain/validation';
import type {LedgerRepository} from '../../ports/ledgerRepository';
import {
  finishLedgerChange,
  insertNewFile,
  insertNewLedger,
  type LedgerFields,
} from '../recordWrites';
import {getTimestamp, type ServiceContext} from '../serviceContext';
import {forEachChunk, scaleProgress, type TaskOptions} from '../tasks';
import {buildMatchPlan, listNewRows, type MatchRequest} from './matchPlan';

export interface ImportResult {
  ledger: Ledger;
  addedCount: number;
  matchedCount: number;
}

interface Insertion<Row> {
  ledger: Ledger;
  rows: readonly Row[];
  getFingerprint(row: Row): string | null;
}

/** Inserts each row as the last entry of its date, and finishes the change to the ledger. */
async function insertRows<Row extends ImportRow>(
  context: ServiceContext,
  repository: LedgerRepository,
  {ledger, rows, getFingerprint}: Insertion<Row>,
  options: TaskOptions,
): Promise<void> {
  const timestamp = getTimestamp(context);
  const lastSeqByDate = new Map<IsoDate, number>();
  await forEachChunk(rows, options, async chunk => {
    const entries: Entry[] = [];
    for (const row of chunk) {
      const {date} = row.fields;
      assertNoViolation(...validateEntry(row.fields, ledger));
      const seq =
        (lastSeqByDate.get(date) ??
          (await repository.getLastSeq(ledger.id, date))) + 1;
      lastSeqByDate.set(date, seq);
      entries.push({
        id: context.generateId(),
        ledgerId: ledger.id,
        seq,
        importFingerprint: getFingerprint(row),
        transferId: null,
        createdAt: timestamp,
        updatedAt: timestamp,
        ...row.fields,
      });
    }
    await repository.insertEntries(entries);
  });
  await finishLedgerChange(context, repository, ledger.id);
}

interface NewLedgerRequest {
  file: {id: string} | {name: string};
  fields: Omit<LedgerFields, 'openingDate'>;
  /** Oldest first. The ledger opens on the date of the first. */
  rows: readonly ImportRow[];
}

export function importIntoNewLedger(
  context: ServiceContext,
  {file, fields, rows}: NewLedgerRequest,
  options: TaskOptions = {},
): Promise<ImportResult> {
  return context.storage.runInTransaction(async ({repository}) => {
    const {id: fileId} =
      'id' in file
        ? file
        : await insertNewFile(context, repository, {
            name: file.name,
            defaultCurrency: fields.currency,
          });
    const ledger = await insertNewLedger(context, repository, fileId, {
      ...fields,
      openingDate: rows[0]?.fields.date,
    });
    const getFingerprint = createFingerprinter();
    await insertRows(
      context,
      repository,
      {ledger, rows, getFingerprint},
      options,
    );
    return {ledger, addedCount: rows.length, matchedCount: 0};
  });
}

interface ExistingLedgerRequest extends MatchRequest {
  /** The lines of the rows to add although they match an entry. */
  overruledLineNumbers: ReadonlySet<number>;
}

/** Matches again inside the transaction, so that the result follows from the stored state and not from a stale preview. */
export function importIntoExistingLedger(
  context: ServiceContext,
  request: ExistingLedgerRequest,
  options: TaskOptions = {},
): Promise<ImportResult> {
  return context.storage.runInTransaction(async session => {
    const {repository} = session;
    const plan = await buildMatchPlan(
      session,
      request,
      scaleProgress(options, 0, 0.2),
    );
    const updatedAt = getTimestamp(context);
    const matchedEntries = plan.plannedRows.flatMap(
      ({matchedEntry, lineNumber, fields, fingerprint}) =>
        matchedEntry && !request.overruledLineNumbers.has(lineNumber)
          ? {
              ...matchedEntry,
              cleared: matchedEntry.cleared || fields.cleared,
              importFingerprint: fingerprint ?? matchedEntry.importFingerprint,
              updatedAt,
            }
          : [],
    );
    await forEachChunk(
      matchedEntries,
      scaleProgress(options, 0.2, 0.4),
      async entries => {
        for (const entry of entries) {
          await repository.updateEntry(entry);
        }
      },
    );

    const {ledger} = plan;
    const rows = listNewRows(plan, request.overruledLineNumbers);
    await insertRows(
      context,
      repository,
      {ledger, rows, getFingerprint: row => row.fingerprint},
      scaleProgress(options, 0.4, 1),
    );
    return {
      ledger,
      addedCount: rows.length,
      matchedCount: matchedEntries.length,
    };
  });
}
