import {useTranslation} from 'react-i18next';
import {showErrorToast} from '../../components/overlay/toasts';
import {useErrorEscalation} from '../../context/useErrorEscalation';
import {
  StorageFullError,
  UnusableDatabaseError,
} from '../../ports/storageErrors';
import {TaskCancelledError} from '../../services/tasks';

/**
 * Returns a function that shows the failure of a backup or restore. Unlike a
 * database write, these can fail for other reasons than a full disk, and then show `message`.
 */
export function useFailureHandler() {
  const {t} = useTranslation();
  const escalateError = useErrorEscalation();

  return function handleFailure(error: unknown, message: string): void {
    if (error instanceof UnusableDatabaseError) {
      escalateError(error);
    } else if (error instanceof StorageFullError) {
      showErrorToast(t('errors.saveFailed'));
    } else if (!(error instanceof TaskCancelledError)) {
      showErrorToast(message);
    }
  };
}
