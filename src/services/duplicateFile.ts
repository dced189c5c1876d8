import {findCopyName} from '../domain/fileNames';
import type {LedgerFile} from '../domain/model';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {summarizeFile} from './files';
import {createIdMapper} from './idMapper';
import {forEachEntryPage, getFile} from './recordReads';
import {insertNewFile} from './recordWrites';
import type {ServiceContext} from './serviceContext';
import {createProgressCounter, type TaskOptions} from './tasks';

async function getCopyName(
  context: ServiceContext,
  repository: LedgerRepository,
  name: string,
): Promise<string> {
  const existingNames = (await repository.listFiles()).map(file => file.name);
  return findCopyName(name, existingNames, context.defaultNames.formatCopyName);
}

/** Returns the default name of a copy of the file called `name`. */
export function readCopyName(
  context: ServiceContext,
  name: string,
): Promise<string> {
  return context.storage.runRead(({repository}) =>
    getCopyName(context, repository, name),
  );
}

/** Copies a file with its ledgers and entries. Transfers are linked within the copy. */
export function duplicateFile(
  context: ServiceContext,
  {fileId, name}: {fileId: string; name?: string},
  taskOptions: TaskOptions = {},
): Promise<LedgerFile> {
  return context.storage.runInTransaction(async ({repository}) => {
    const {file, ledgers, entryCount} = await summarizeFile(
      repository,
      await getFile(repository, fileId),
    );
    const copy = await insertNewFile(context, repository, {
      name: name ?? (await getCopyName(context, repository, file.name)),
      defaultCurrency: file.defaultCurrency,
    });
    const mapTransferId = createIdMapper(context);
    const addProgress = createProgressCounter(taskOptions, entryCount);

    for (const ledger of ledgers) {
      const ledgerId = context.generateId();
      await repository.insertLedger({...ledger, id: ledgerId, fileId: copy.id});
      await forEachEntryPage(
        repository,
        {ledgerId: ledger.id},
        async entries => {
          await repository.insertEntries(
            entries.map(entry => ({
              ...entry,
              id: context.generateId(),
              ledgerId,
              transferId: entry.transferId && mapTransferId(entry.transferId),
            })),
          );
          await addProgress(entries.length);
        },
      );
    }
    return copy;
  });
}
