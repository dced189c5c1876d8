import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ENTRY_TYPES, type EntryType, type Ledger} from '../../domain/model';
import type {EntryFormValues} from './entryFormValues';

interface EntryTypeFieldProps {
  control: Control<EntryFormValues>;
  counterpartLedger: Ledger | undefined;
  isEditing: boolean;
}

/** The three types; for a new transfer its direction; for a saved transfer, whose type is fixed, a notice. */
export function EntryTypeField({
  control,
  counterpartLedger,
  isEditing,
}: EntryTypeFieldProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'type'});
  const isDeposit = field.value === 'deposit';

  function handleChange(type: EntryType) {
    field.onChange(type);
    // Marks the field as touched, so that a payee suggestion keeps this type.
    field.onBlur();
  }

  if (!counterpartLedger) {
    const options = ENTRY_TYPES.map(value => ({
      value,
      label: t(`common.entryType.${value}`),
    }));
    return (
      <SegmentedControl
        label={t('entry.type')}
        options={options}
        value={field.value}
        onChange={handleChange}
      />
    );
  }
  if (isEditing) {
    return (
      <Banner
        tone="info"
        icon="swap-horizontal"
        title={t(`entry.transfer.${isDeposit ? 'from' : 'to'}`, {
          ledgerName: counterpartLedger.name,
        })}
        message={t('entry.transfer.editHint')}
      />
    );
  }
  return (
    <SegmentedControl
      label={t('entry.transfer.direction')}
      options={[
        {
          value: 'withdrawal',
          label: t('entry.transfer.send'),
          icon: 'arrow-top-right',
        },
        {
          value: 'deposit',
          label: t('entry.transfer.receive'),
          icon: 'arrow-bottom-left',
        },
      ]}
      value={isDeposit ? 'deposit' : 'withdrawal'}
      onChange={handleChange}
    />
  );
}
