import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ProgressDialog} from '../../components/overlay/ProgressDialog';
import {showToast} from '../../components/overlay/toasts';
import {Section} from '../../components/Section';
import {useTask} from '../../components/useTask';
import {useServiceContext} from '../../context/ServiceProvider';
import {useRead} from '../../context/useRead';
import {ArchiveError} from '../../domain/backup/backupError';
import {MAX_BACKUP_MEGABYTES} from '../../domain/backup/format';
import type {Attachment, SaveOutcome, ShareOutcome} from '../../ports/delivery';
import {exportBackup} from '../../services/backup/exportBackup';
import {listFileSummaries, type FileSummary} from '../../services/files';
import {useFailureHandler} from './useFailureHandler';

/** The backup and restore rows of the Settings screen. */
export function BackupSection({onRestore}: {onRestore(): void}) {
  const {t} = useTranslation();
  const context = useServiceContext();
  const task = useTask();
  const handleFailure = useFailureHandler();
  const summaries = useRead(listFileSummaries).data;
  const {fileSharer, fileSaver} = context;
  const hasNoFiles = summaries?.length === 0;
  const isDelivering = task.progress === 1;

  function describeContents(files: FileSummary[]): string {
    if (files.length === 0) {
      return t('backup.noFiles');
    }
    const ledgerCount = files.flatMap(file => file.ledgers).length;
    return [
      t('backup.fileCount', {count: files.length}),
      t('common.ledgerCount', {count: ledgerCount}),
    ].join(' · ');
  }

  async function handleBackup(
    deliverFile: (zipFile: Attachment) => Promise<ShareOutcome | SaveOutcome>,
  ) {
    try {
      const outcome = await task.runTask(options =>
        exportBackup(context, deliverFile, options),
      );
      if (outcome === 'shared' || outcome === 'saved') {
        showToast(t(`backup.outcome.${outcome}`));
      }
    } catch (error) {
      handleFailure(
        error,
        error instanceof ArchiveError
          ? t('backup.tooLarge', {megabytes: MAX_BACKUP_MEGABYTES})
          : t('backup.failed'),
      );
    }
  }

  const shareFile = (zipFile: Attachment) =>
    fileSharer.shareFiles([zipFile], t('backup.subject'));

  return (
    <Section title={t('backup.title')}>
      <Card isPadded={false}>
        <ListRow
          icon="archive-arrow-up-outline"
          title={t('backup.backUp')}
          subtitle={summaries && describeContents(summaries)}
          trailingIcon="chevron-right"
          disabled={hasNoFiles}
          onPress={() => handleBackup(shareFile)}
        />
        {fileSaver && !hasNoFiles && (
          <ListRow
            hasTopDivider
            icon="folder-download-outline"
            title={t('backup.save')}
            subtitle={t('backup.saveHint')}
            trailingIcon="chevron-right"
            onPress={() => handleBackup(zipFile => fileSaver.saveFile(zipFile))}
          />
        )}
        <ListRow
          hasTopDivider
          icon="backup-restore"
          title={t('backup.restore.open')}
          subtitle={t('backup.restore.openHint')}
          trailingIcon="chevron-right"
          onPress={onRestore}
        />
      </Card>
      {!isDelivering && (
        <ProgressDialog title={t('backup.backingUp')} task={task} />
      )}
    </Section>
  );
}
