import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTask} from '../../components/useTask';
import {useServiceContext} from '../../context/ServiceProvider';
import {isBackupError, type BackupError} from '../../domain/backup/backupError';
import type {PickedDocument} from '../../ports/documentPicker';
import {
  pickBackup,
  previewRestore,
  type RestorePreview,
} from '../../services/backup/previewRestore';
import {restoreBackup} from '../../services/backup/restoreBackup';
import {useFailureHandler} from './useFailureHandler';

type RestoreState =
  | {step: 'start'}
  | {step: 'refused'; error: BackupError}
  | {step: 'preview'; pickedZip: PickedDocument; preview: RestorePreview};

function deletePickedZip(pickedZip: PickedDocument): void {
  // The copy is in the cache directory, which the system also clears.
  pickedZip.deleteCopy().catch(() => undefined);
}

/** Runs the steps of a restore, and keeps the picked copy only while its preview shows. */
export function useRestore() {
  const {t} = useTranslation();
  const context = useServiceContext();
  const task = useTask();
  const handleFailure = useFailureHandler();
  const [state, setState] = useState<RestoreState>({step: 'start'});
  const [isChoosing, setIsChoosing] = useState(false);

  useEffect(
    () => () => {
      if (state.step === 'preview') {
        deletePickedZip(state.pickedZip);
      }
    },
    [state],
  );

  function showFailure(error: unknown, message: string) {
    if (isBackupError(error)) {
      setState({step: 'refused', error});
    } else {
      handleFailure(error, message);
    }
  }

  async function showPreview(pickedZip: PickedDocument) {
    try {
      const preview = await task.runTask(options =>
        previewRestore(context, pickedZip.path, options),
      );
      setState({step: 'preview', pickedZip, preview});
    } catch (error) {
      deletePickedZip(pickedZip);
      throw error;
    }
  }

  async function chooseBackup() {
    setIsChoosing(true);
    try {
      const pickedZip = await pickBackup(context);
      if (pickedZip) {
        await showPreview(pickedZip);
      }
    } catch (error) {
      showFailure(error, t('backup.restore.openFailed'));
    } finally {
      setIsChoosing(false);
    }
  }

  /** Resolves to whether the backup was restored. */
  async function restorePickedZip({path}: PickedDocument): Promise<boolean> {
    try {
      await task.runTask(options => restoreBackup(context, path, options));
      return true;
    } catch (error) {
      showFailure(error, t('backup.restore.failed'));
      return false;
    }
  }

  return {state, task, isChoosing, chooseBackup, restorePickedZip};
}
