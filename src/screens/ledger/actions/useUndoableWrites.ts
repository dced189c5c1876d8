import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/overlay/ConfirmProvider';
import {
  showActionToast,
  showErrorToast,
} from '../../../components/overlay/toasts';
import {useWrite} from '../../../components/useWrite';
import {useFormatters} from '../../../context/FormatProvider';
import type {Entry, EntryFields} from '../../../domain/model';
import {readEditorRecords} from '../../../services/editorReads';
import {deleteEntry, updateEntry} from '../../../services/entries';
import type {EntryRevision} from '../../../services/entryWrites';
import {undoRevisions} from '../../../services/undo';
import type {EditorRequest} from '../../entry/entryFormValues';
import {useTransferConfirmation} from '../../entry/useTransferConfirmation';

interface UndoableWriteOptions {
  revealEntry(entryId: string): Promise<{isHiddenByFilter: boolean}>;
  /** Undefined closes the editor. */
  setEditorRequest(request: EditorRequest | undefined): void;
}

/** The two writes that offer Undo: a deletion and an inline edit. */
export function useUndoableWrites({
  revealEntry,
  setEditorRequest,
}: UndoableWriteOptions) {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const runWrite = useWrite();
  const requestConfirmation = useConfirm();
  const confirmTransferChange = useTransferConfirmation();

  function offerUndo(
    message: string,
    entry: Entry,
    revisions: EntryRevision[],
  ) {
    showActionToast(message, {
      label: t('common.undo'),
      onPress: () =>
        runWrite(async context => {
          await undoRevisions(context, revisions);
          await revealEntry(entry.id);
        }),
    });
  }

  function confirmAndDelete(entry: Entry) {
    return runWrite(async context => {
      const {ledger, counterpart} = await readEditorRecords(context, {
        ledgerId: entry.ledgerId,
        entryId: entry.id,
      });
      const summary = t('ledger.row.deleteMessage', {
        description: entry.description,
        amount: formatMoney(entry.amountMinor, ledger.currency),
        date: formatDate(entry.date),
      });
      const transferNote = t(
        counterpart?.cleared
          ? 'ledger.row.deleteClearedTransfer'
          : 'ledger.row.deleteTransfer',
      );
      const isConfirmed = await requestConfirmation({
        title: t('ledger.row.deleteTitle'),
        message: counterpart ? `${summary} ${transferNote}` : summary,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        offerUndo(
          t('ledger.row.deleted'),
          entry,
          await deleteEntry(context, entry.id),
        );
        setEditorRequest(undefined);
      }
    });
  }

  async function saveChanges(
    entry: Entry,
    changes: Partial<EntryFields>,
  ): Promise<boolean> {
    let isContinuedInEditor = false;
    const isSaved = await runWrite(
      async context => {
        if (await confirmTransferChange(context, entry, changes)) {
          const revisions = await updateEntry(context, entry.id, changes);
          const {isHiddenByFilter} = await revealEntry(entry.id);
          offerUndo(
            t(
              isHiddenByFilter
                ? 'ledger.row.hiddenByFilter'
                : 'ledger.row.updated',
            ),
            entry,
            revisions,
          );
        }
      },
      (message, violation) => {
        // Only the editor can move the opening date, or take the other amount of a transfer.
        isContinuedInEditor =
          violation.code === 'beforeOpeningDate' ||
          violation.field === 'counterpartAmountMinor';
        if (isContinuedInEditor) {
          setEditorRequest({mode: 'edit', entry, fields: changes});
        } else {
          showErrorToast(message);
        }
      },
    );
    return isSaved || isContinuedInEditor;
  }

  return {confirmAndDelete, saveChanges};
}
