import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {showErrorToast, showToast} from '../../components/overlay/toasts';
import {Text} from '../../components/Text';
import type {Attachment, SaveOutcome, ShareOutcome} from '../../ports/delivery';
import type {Dependencies} from '../../ports/dependencies';
import {
  StorageFullError,
  type DatabaseProblem,
} from '../../ports/storageErrors';
import {exportDatabaseFile} from '../../services/exportDatabaseFile';
import {MAX_WIDTH} from '../../theme/metrics';

interface UnusableDatabaseNoticeProps {
  problem: DatabaseProblem;
  dependencies: Dependencies;
}

/** Explains why the database cannot be used, and offers a copy of its file. */
export function UnusableDatabaseNotice({
  problem,
  dependencies,
}: UnusableDatabaseNoticeProps) {
  const {t} = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
  const {fileSharer, fileSaver} = dependencies;

  async function handleExport(
    deliverFile: (copy: Attachment) => Promise<ShareOutcome | SaveOutcome>,
  ) {
    setIsExporting(true);
    try {
      if ((await exportDatabaseFile(dependencies, deliverFile)) === 'saved') {
        showToast(t('recovery.saved'));
      }
    } catch (error) {
      const isFull = error instanceof StorageFullError;
      showErrorToast(t(isFull ? 'errors.saveFailed' : 'recovery.copyFailed'));
    } finally {
      setIsExporting(false);
    }
  }

  const shareFile = (copy: Attachment) =>
    fileSharer.shareFiles([copy], t('recovery.subject'));

  return (
    <EmptyState
      icon={problem === 'corrupt' ? 'database-alert-outline' : 'update'}
      title={t(`recovery.${problem}.title`)}
      message={t(`recovery.${problem}.message`)}>
      <Button
        icon="share-variant-outline"
        label={t('recovery.share')}
        disabled={isExporting}
        onPress={() => handleExport(shareFile)}
      />
      {fileSaver && (
        <Button
          variant="text"
          label={t('recovery.save')}
          disabled={isExporting}
          onPress={() => handleExport(copy => fileSaver.saveFile(copy))}
        />
      )}
      <Text size="small" color="secondaryText" style={styles.advice}>
        {t(`recovery.${problem}.advice`)}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  advice: {maxWidth: MAX_WIDTH.dialog, marginTop: 12, textAlign: 'center'},
});
