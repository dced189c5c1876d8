import {InvalidBackupError} from '../../domain/backup/backupError';
import type {ManifestFile} from '../../domain/backup/format';
import {planRestore, type PlannedFile} from '../../domain/backup/restorePlan';
import type {Entry} from '../../domain/model';
import type {LedgerRepository} from '../../ports/ledgerRepository';
import {ConstraintError} from '../../ports/storageErrors';
import {createIdMapper} from '../idMapper';
import type {ServiceContext} from '../serviceContext';
import {getSettings} from '../settings';
import type {TaskOptions} from '../tasks';
import {
  runWithUnpackedBackup,
  scanEntries,
  type UnpackedBackup,
} from './readBackup';

async function insertFileWithLedgers(
  repository: LedgerRepository,
  {file: {ledgers, ...file}, copyName}: PlannedFile,
  mapCopyId: (id: string) => string,
): Promise<void> {
  const getStoredId = (id: string) => (copyName ? mapCopyId(id) : id);
  const fileId = getStoredId(file.id);
  await repository.insertFile({
    ...file,
    id: fileId,
    name: copyName ?? file.name,
  });
  for (const {entryCount, ...ledger} of ledgers) {
    const id = getStoredId(ledger.id);
    await repository.insertLedger({...ledger, id, fileId});
  }
}

/** No schema constraint stops a `transferId` from linking to the entries of another file. */
async function assertTransferIdsUnused(
  repository: LedgerRepository,
  entries: readonly Entry[],
  file: ManifestFile,
): Promise<void> {
  for (const entry of entries.filter(({transferId}) => transferId !== null)) {
    const counterpart = await repository.findCounterpart(entry);
    if (
      counterpart &&
      file.ledgers.every(({id}) => id !== counterpart.ledgerId)
    ) {
      throw new InvalidBackupError({code: 'idInUse'});
    }
  }
}

async function insertBackup(
  context: ServiceContext,
  repository: LedgerRepository,
  backup: UnpackedBackup,
  taskOptions: TaskOptions,
): Promise<void> {
  const {plannedFiles, includesSettings} = planRestore(
    backup.manifest,
    await repository.listFiles(),
    context.defaultNames.formatCopyName,
  );
  const copiedFileIds = new Set(
    plannedFiles.filter(({copyName}) => copyName).map(({file}) => file.id),
  );
  const mapCopyId = createIdMapper(context);

  if (includesSettings) {
    await repository.saveSettings({
      ...(await getSettings(context, repository)),
      ...backup.manifest.settings,
    });
  }
  for (const plannedFile of plannedFiles) {
    await insertFileWithLedgers(repository, plannedFile, mapCopyId);
  }
  await scanEntries(context, backup, taskOptions, async (entries, file) => {
    if (copiedFileIds.has(file.id)) {
      await repository.insertEntries(
        entries.map(entry => ({
          ...entry,
          id: context.generateId(),
          ledgerId: mapCopyId(entry.ledgerId),
          transferId: entry.transferId && mapCopyId(entry.transferId),
        })),
      );
    } else {
      await assertTransferIdsUnused(repository, entries, file);
      await repository.insertEntries(entries);
    }
  });
}

/** Adds the contents of a backup in one transaction, and changes no existing file. */
export async function restoreBackup(
  context: ServiceContext,
  zipPath: string,
  taskOptions: TaskOptions = {},
): Promise<void> {
  try {
    await runWithUnpackedBackup(context, zipPath, backup =>
      context.storage.runInTransaction(({repository}) =>
        insertBackup(context, repository, backup, taskOptions),
      ),
    );
  } catch (error) {
    // Validated records can break only one constraint: an id that a stored file uses.
    throw error instanceof ConstraintError
      ? new InvalidBackupError({code: 'idInUse'})
      : error;
  }
}
