import {ArchiveError} from '../../domain/backup/backupError';
import {MAX_BACKUP_BYTES} from '../../domain/backup/format';
import {planRestore, type RestorePlan} from '../../domain/backup/restorePlan';
import type {IsoDateTime} from '../../domain/model';
import type {PickedDocument} from '../../ports/documentPicker';
import type {ServiceContext} from '../serviceContext';
import type {TaskOptions} from '../tasks';
import {runWithUnpackedBackup, scanEntries} from './readBackup';

export interface RestorePreview extends RestorePlan {
  /** When the backup was made. */
  createdAt: IsoDateTime;
}

/** Opens the system picker. Resolves to undefined when the user cancels. */
export async function pickBackup({
  documentPicker,
}: ServiceContext): Promise<PickedDocument | undefined> {
  const result = await documentPicker.pickDocument('zip', MAX_BACKUP_BYTES);
  if (result.status === 'empty' || result.status === 'tooLarge') {
    throw new ArchiveError(
      result.status,
      `pickDocument resolved to status "${result.status}"`,
    );
  }
  return result.status === 'picked' ? result.document : undefined;
}

/** Validates a whole backup and returns what restoring it would add. Writes nothing to the database. */
export function previewRestore(
  context: ServiceContext,
  zipPath: string,
  taskOptions: TaskOptions = {},
): Promise<RestorePreview> {
  return runWithUnpackedBackup(context, zipPath, async backup => {
    await scanEntries(context, backup, taskOptions);
    const plan = planRestore(
      backup.manifest,
      await context.storage.runRead(({repository}) => repository.listFiles()),
      context.defaultNames.formatCopyName,
    );
    return {...plan, createdAt: backup.manifest.createdAt};
  });
}
