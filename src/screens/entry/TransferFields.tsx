import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChoiceChip} from '../../components/Chip';
import {AmountField} from '../../components/form/AmountField';
import {Field} from '../../components/form/Field';
import {IconButton} from '../../components/IconButton';
import {useLayout} from '../../components/layout/useLayout';
import {WrapRow} from '../../components/layout/WrapRow';
import type {Ledger} from '../../domain/model';
import type {EntryFieldProps} from './entryFormValues';
import {EntryTextField} from './EntryTextFields';

/** An amount typed for one ledger is never carried over to another. */
function selectCounterpartLedger(
  form: EntryFieldProps['form'],
  ledgerId: string,
) {
  if (ledgerId !== form.getValues('counterpartLedgerId')) {
    form.setValue('counterpartLedgerId', ledgerId);
    form.setValue('counterpartAmount', '');
    form.clearErrors(['description', 'counterpartAmount']);
  }
}

/** Switches a new entry to a transfer and back. Hidden in a file with one ledger. */
export function TransferToggle({form, records}: EntryFieldProps) {
  const {t} = useTranslation();
  const {isLargeText} = useLayout();
  const isTransfer =
    useWatch({control: form.control, name: 'counterpartLedgerId'}) !== '';
  const [firstOtherLedger] = records.otherLedgers;
  if (!firstOtherLedger) {
    return null;
  }

  const buttonProps = {
    icon: 'swap-horizontal',
    label: t('entry.transfer.toggle'),
    onPress: () =>
      selectCounterpartLedger(form, isTransfer ? '' : firstOtherLedger.id),
  } as const;
  return isLargeText ? (
    <IconButton {...buttonProps} color="accent" />
  ) : (
    <ChoiceChip {...buttonProps} role="checkbox" isSelected={isTransfer} />
  );
}

/** The other ledger, its amount across currencies, and the description. */
export function TransferFields({
  form,
  records,
  counterpartLedger,
  isEditing,
}: EntryFieldProps & {counterpartLedger: Ledger; isEditing: boolean}) {
  const {t} = useTranslation();
  const direction =
    useWatch({control: form.control, name: 'type'}) === 'deposit'
      ? 'from'
      : 'to';
  const {name: ledgerName, currency} = counterpartLedger;
  const ledgerLabel = t(`entry.transfer.${direction}Ledger`);

  return (
    <>
      {!isEditing && (
        <Field label={ledgerLabel}>
          <WrapRow
            role="radiogroup"
            collapsable={false}
            aria-label={ledgerLabel}>
            {records.otherLedgers.map(({id, name}) => (
              <ChoiceChip
                key={id}
                label={name}
                isSelected={id === counterpartLedger.id}
                onPress={() => selectCounterpartLedger(form, id)}
              />
            ))}
          </WrapRow>
        </Field>
      )}
      {currency !== records.ledger.currency && (
        <AmountField
          key={currency}
          control={form.control}
          name="counterpartAmount"
          label={t('entry.transfer.counterpartAmount', {ledgerName, currency})}
          hint={t('entry.transfer.counterpartAmountHint')}
          currencyCode={currency}
        />
      )}
      <EntryTextField
        form={form}
        name="description"
        label={t('ledger.column.description')}
        defaultText={
          isEditing ? '' : t(`entry.transfer.${direction}`, {ledgerName})
        }
        nextName="reference"
      />
    </>
  );
}
