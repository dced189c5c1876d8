import {getNetAmount} from '../domain/balances';
import type {Ledger, LedgerFile} from '../domain/model';
import {normalizeText} from '../domain/text';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {getFile, getLedgerTotals} from './recordReads';
import {
  assertValidFile,
  insertNewFile,
  insertNewLedger,
  type FileFields,
} from './recordWrites';
import {getTimestamp, type ServiceContext} from './serviceContext';

/** What the title and tabs of a file show. Editing an entry leaves it equal. */
export interface FileOutline {
  id: string;
  name: string;
  /** In slot order. */
  ledgers: Pick<Ledger, 'id' | 'name'>[];
}

export interface FileSummary {
  file: LedgerFile;
  /** In slot order. */
  ledgers: Ledger[];
  entryCount: number;
  /** The sum of the current balances in each currency, in slot order. */
  balances: {currency: string; balanceMinor: number}[];
}

export async function summarizeFile(
  repository: LedgerRepository,
  file: LedgerFile,
): Promise<FileSummary> {
  const ledgers = await repository.listLedgers(file.id);
  const balancesByCurrency = new Map<string, number>();
  let entryCount = 0;
  for (const {id, currency, openingBalanceMinor} of ledgers) {
    const totals = await getLedgerTotals(repository, id);
    const balanceMinor = openingBalanceMinor + getNetAmount(totals);
    balancesByCurrency.set(
      currency,
      (balancesByCurrency.get(currency) ?? 0) + balanceMinor,
    );
    entryCount += totals.entryCount;
  }
  const balances = Array.from(
    balancesByCurrency,
    ([currency, balanceMinor]) => ({currency, balanceMinor}),
  );
  return {file, ledgers, entryCount, balances};
}

export function listFileSummaries(
  context: ServiceContext,
): Promise<FileSummary[]> {
  return context.storage.runRead(async ({repository}) => {
    const summaries = [];
    for (const file of await repository.listFiles()) {
      summaries.push(await summarizeFile(repository, file));
    }
    return summaries;
  });
}

export function toFileOutline(
  file: LedgerFile,
  ledgers: readonly Ledger[],
): FileOutline {
  return {
    id: file.id,
    name: file.name,
    ledgers: ledgers.map(({id, name}) => ({id, name})),
  };
}

export function readFileOutline(
  context: ServiceContext,
  fileId: string,
): Promise<FileOutline> {
  return context.storage.runRead(async ({repository}) => {
    const file = await getFile(repository, fileId);
    return toFileOutline(file, await repository.listLedgers(fileId));
  });
}

/** Creates a file with its first ledger. */
export function createFile(
  context: ServiceContext,
  fields: FileFields,
): Promise<{file: LedgerFile; ledger: Ledger}> {
  return context.storage.runInTransaction(async ({repository}) => {
    const file = await insertNewFile(context, repository, fields);
    return {file, ledger: await insertNewLedger(context, repository, file.id)};
  });
}

export function renameFile(
  context: ServiceContext,
  fileId: string,
  name: string,
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    const file = {
      ...(await getFile(repository, fileId)),
      name: normalizeText(name),
      updatedAt: getTimestamp(context),
    };
    await assertValidFile(repository, file);
    await repository.updateFile(file);
  });
}

export function deleteFile(
  context: ServiceContext,
  fileId: string,
): Promise<void> {
  return context.storage.runInTransaction(({repository}) =>
    repository.deleteFile(fileId),
  );
}
