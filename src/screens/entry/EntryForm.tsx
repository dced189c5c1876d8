import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {IconButton} from '../../components/IconButton';
import {Columns} from '../../components/layout/Columns';
import {Sheet} from '../../components/overlay/Sheet';
import {showToast} from '../../components/overlay/toasts';
import {useFormatters} from '../../context/FormatProvider';
import {useToday} from '../../context/TodayProvider';
import type {Entry} from '../../domain/model';
import type {EditorRecords} from '../../services/editorReads';
import {EntryFormFields} from './EntryFormFields';
import {
  BLANK_VALUES,
  getInitialValues,
  type EditorRequest,
  type EntryFormValues,
} from './entryFormValues';
import {TransferToggle} from './TransferFields';
import {useEntrySuggestions} from './useEntrySuggestions';
import {useSaveEntry} from './useSaveEntry';

export interface EntryFormProps {
  request: EditorRequest;
  records: EditorRecords;
  onSaved(entryId: string): void;
  onDelete(entry: Entry): void;
  onClose(): void;
}

export function EntryForm({
  request: initialRequest,
  records,
  onSaved,
  onDelete,
  onClose,
}: EntryFormProps) {
  const {t} = useTranslation();
  const today = useToday();
  const formatters = useFormatters();
  const [request, setRequest] = useState(initialRequest);
  const form = useForm({
    defaultValues: getInitialValues(initialRequest, records, today, formatters),
  });
  const submitForm = useFormSubmit(form, {
    amountMinor: 'amount',
    counterpartAmountMinor: 'counterpartAmount',
    description: 'description',
  });
  const saveEntry = useSaveEntry(request, records);
  const suggestions = useEntrySuggestions(records.ledger.id, request);
  const isTransfer =
    useWatch({control: form.control, name: 'counterpartLedgerId'}) !== '';

  function startNextEntry({date, type, counterpartLedgerId}: EntryFormValues) {
    showToast(t('entry.saved'));
    setRequest({mode: 'new'});
    form.reset(
      {...BLANK_VALUES, date, type, counterpartLedgerId},
      {keepFieldsRef: true},
    );
    form.setFocus('amount');
  }

  function handleSave(continueAfterSave: (values: EntryFormValues) => void) {
    return submitForm(async (context, values) => {
      const entryId = await saveEntry(context, values);
      if (entryId !== undefined) {
        continueAfterSave(values);
        onSaved(entryId);
      }
    });
  }

  // An edit that continues from a grid cell starts with what was typed there.
  const hasUnsavedChanges =
    form.formState.isDirty ||
    (request.mode === 'edit' && request.fields !== undefined);

  return (
    <Sheet
      title={t(
        `entry.${isTransfer ? 'transferTitle' : 'title'}.${request.mode}`,
      )}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      headerAction={
        request.mode === 'edit' ? (
          <IconButton
            icon="trash-can-outline"
            label={t('entry.delete')}
            onPress={() => onDelete(request.entry)}
          />
        ) : (
          <TransferToggle form={form} records={records} />
        )
      }
      footer={
        <Columns>
          <Button
            variant="tonal"
            label={t('entry.saveAndNew')}
            onPress={() => handleSave(startNextEntry)}
          />
          <Button
            label={t('common.save')}
            onPress={() => handleSave(onClose)}
          />
        </Columns>
      }>
      <EntryFormFields
        form={form}
        records={records}
        request={request}
        suggestions={suggestions}
      />
    </Sheet>
  );
}
