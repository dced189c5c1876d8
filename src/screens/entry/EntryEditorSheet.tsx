import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components/overlay/Sheet';
import {ReadFallback} from '../../components/ReadFallback';
import {useRead} from '../../context/useRead';
import {readEditorRecords} from '../../services/editorReads';
import {EntryForm, type EntryFormProps} from './EntryForm';

/** Reads what the form starts from, then opens it. */
export function EntryEditorSheet({
  ledgerId,
  ...formProps
}: Omit<EntryFormProps, 'records'> & {ledgerId: string}) {
  const {t} = useTranslation();
  const {mode, entry} = formProps.request;
  const records = useRead(
    readEditorRecords,
    useMemo(() => ({ledgerId, entryId: entry?.id}), [ledgerId, entry]),
  );

  if (records.hasFailed) {
    return (
      <Sheet title={t(`entry.title.${mode}`)} onClose={formProps.onClose}>
        <ReadFallback state={records} />
      </Sheet>
    );
  }
  return records.data && <EntryForm {...formProps} records={records.data} />;
}
