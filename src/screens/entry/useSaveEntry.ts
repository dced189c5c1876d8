import {useTranslation} from 'react-i18next';
import type {EditorRecords} from '../../services/editorReads';
import {createEntry, updateEntry} from '../../services/entries';
import type {ServiceContext} from '../../services/serviceContext';
import {createTransfer} from '../../services/transfers';
import {
  parseFormValues,
  type EditorRequest,
  type EntryFormValues,
} from './entryFormValues';
import {useTransferConfirmation} from './useTransferConfirmation';

/** Returns a function that saves the form and resolves to the entry's id, or to undefined when the user declined. */
export function useSaveEntry(request: EditorRequest, records: EditorRecords) {
  const {t} = useTranslation();
  const confirmTransferChange = useTransferConfirmation();

  return async function saveEntry(
    context: ServiceContext,
    values: EntryFormValues,
  ): Promise<string | undefined> {
    const {ledger} = records;
    const {fields, counterpartLedger, counterpartAmountMinor} = parseFormValues(
      values,
      records,
      context.locale,
    );

    if (request.mode === 'edit') {
      const changes = {...fields, counterpartAmountMinor};
      if (!(await confirmTransferChange(context, request.entry, changes))) {
        return undefined;
      }
      await updateEntry(context, request.entry.id, changes);
      return request.entry.id;
    }

    if (!counterpartLedger) {
      return (await createEntry(context, ledger.id, fields)).id;
    }

    const isIncoming = fields.type === 'deposit';
    const defaultDescription = t(
      `entry.transfer.${isIncoming ? 'from' : 'to'}`,
      {ledgerName: counterpartLedger.name},
    );
    const entry = await createTransfer(
      context,
      ledger.id,
      {...fields, description: fields.description || defaultDescription},
      {
        ledgerId: counterpartLedger.id,
        description: t(`entry.transfer.${isIncoming ? 'to' : 'from'}`, {
          ledgerName: ledger.name,
        }),
        amountMinor: counterpartAmountMinor,
      },
    );
    return entry.id;
  };
}
