import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DateField} from '../../components/form/DateField';
import {SwitchField} from '../../components/form/SwitchRow';
import {Columns} from '../../components/layout/Columns';
import {validateEntryDate} from '../../domain/validation';
import type {EntrySuggestions} from '../../services/editorReads';
import {EntryAmountField} from './EntryAmountField';
import {
  findCounterpartLedger,
  type EditorRequest,
  type EntryFieldProps,
} from './entryFormValues';
import {CategoryField, EntryTextField, ReferenceField} from './EntryTextFields';
import {EntryTypeField} from './EntryTypeField';
import {OpeningDateNotice} from './OpeningDateNotice';
import {PayeeField} from './PayeeField';
import {TransferFields} from './TransferFields';

interface EntryFormFieldsProps extends EntryFieldProps {
  request: EditorRequest;
  suggestions: EntrySuggestions;
}

export function EntryFormFields({
  form,
  records,
  request,
  suggestions,
}: EntryFormFieldsProps) {
  const {t} = useTranslation();
  const {control} = form;
  const [date, counterpartLedgerId] = useWatch({
    control,
    name: ['date', 'counterpartLedgerId'],
  });
  const counterpartLedger = findCounterpartLedger(records, counterpartLedgerId);
  const ledgerOpeningLater = [records.ledger, counterpartLedger].find(
    ledger => ledger && validateEntryDate(date, ledger),
  );
  const isEditing = request.mode === 'edit';

  return (
    <>
      <EntryTypeField
        control={control}
        counterpartLedger={counterpartLedger}
        isEditing={isEditing}
      />
      <EntryAmountField
        form={form}
        records={records}
        entryId={isEditing ? request.entry.id : undefined}
      />
      {counterpartLedger ? (
        <TransferFields
          form={form}
          records={records}
          counterpartLedger={counterpartLedger}
          isEditing={isEditing}
        />
      ) : (
        <PayeeField
          form={form}
          records={records}
          payees={suggestions.payees}
          canFillType={request.mode === 'new'}
        />
      )}
      <Columns>
        <DateField
          control={control}
          name="date"
          label={t('entry.date')}
          isInvalid={ledgerOpeningLater !== undefined}
        />
        <ReferenceField
          form={form}
          nextCheckNumber={
            counterpartLedger ? undefined : suggestions.nextCheckNumber
          }
        />
      </Columns>
      {ledgerOpeningLater && (
        <OpeningDateNotice
          key={ledgerOpeningLater.id}
          ledger={ledgerOpeningLater}
          date={date}
        />
      )}
      <CategoryField form={form} categories={suggestions.categories} />
      <EntryTextField form={form} name="memo" multiline style={styles.memo} />
      <SwitchField
        control={control}
        name="cleared"
        label={t('entry.cleared')}
        hint={t('entry.clearedHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  memo: {maxHeight: 120, paddingTop: 12, paddingBottom: 12},
});
