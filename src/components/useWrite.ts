import {useTranslation} from 'react-i18next';
import {useFormatters} from '../context/FormatProvider';
import {useServiceContext} from '../context/ServiceProvider';
import {useErrorEscalation} from '../context/useErrorEscalation';
import {RuleViolationError, type RuleViolation} from '../domain/ruleViolation';
import {UnusableDatabaseError} from '../ports/storageErrors';
import type {ServiceContext} from '../services/serviceContext';
import {TaskCancelledError} from '../services/tasks';
import {showErrorToast} from './overlay/toasts';

export type WriteOperation = (context: ServiceContext) => Promise<unknown>;

/**
 * Returns a function that runs a write and resolves to whether it succeeded.
 * Every failure is shown: a rule violation by `showViolation`, or else in a toast.
 */
export function useWrite() {
  const {t} = useTranslation();
  const context = useServiceContext();
  const {describeViolation} = useFormatters();
  const escalateError = useErrorEscalation();

  return async function runWrite(
    operation: WriteOperation,
    showViolation: (
      message: string,
      violation: RuleViolation,
    ) => void = showErrorToast,
  ): Promise<boolean> {
    try {
      await operation(context);
      return true;
    } catch (error) {
      if (error instanceof RuleViolationError) {
        showViolation(describeViolation(error.violation), error.violation);
      } else if (error instanceof UnusableDatabaseError) {
        escalateError(error);
      } else if (!(error instanceof TaskCancelledError)) {
        showErrorToast(t('errors.saveFailed'));
      }
      return false;
    }
  };
}
