import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/overlay/ConfirmProvider';
import type {Entry} from '../../domain/model';
import type {ServiceContext} from '../../services/serviceContext';
import {
  wouldChangeClearedCounterpart,
  type EntryChanges,
} from '../../services/entries';

/** Returns a function that resolves to whether a change may go ahead. It asks only when a cleared other side would change. */
export function useTransferConfirmation() {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();

  return async function confirmTransferChange(
    context: ServiceContext,
    entry: Entry,
    changes: EntryChanges,
  ): Promise<boolean> {
    if (
      entry.transferId === null ||
      !(await wouldChangeClearedCounterpart(context, entry.id, changes))
    ) {
      return true;
    }
    return requestConfirmation({
      title: t('entry.transfer.clearedTitle'),
      message: t('entry.transfer.clearedMessage'),
      confirmLabel: t('entry.transfer.clearedConfirm'),
    });
  };
}
