import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/form/Field';
import {SelectButton} from '../../components/form/SelectButton';
import {Columns} from '../../components/layout/Columns';
import {useLayout} from '../../components/layout/useLayout';
import {ChoiceSheet} from '../../components/overlay/MenuSheet';
import type {DraftProps} from './useImportDraft';

const NEW_RECORD = 'new';
const MAX_HALF_WIDTH_NAME_LENGTH = 13;
/** In a narrower window, a half-width field wraps "New ledger". */
const MIN_WIDTH_FOR_COLUMNS = 360;

interface RecordFieldProps {
  label: string;
  newRecordTitle: string;
  records: {id: string; name: string; subtitle?: string}[];
  /** Undefined selects a new record. */
  selectedId: string | undefined;
  onSelect(id: string | undefined): void;
}

function RecordField({
  label,
  newRecordTitle,
  records,
  selectedId,
  onSelect,
}: RecordFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label}>
      <SelectButton
        label={label}
        valueText={
          records.find(({id}) => id === selectedId)?.name ?? newRecordTitle
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={[
            {value: NEW_RECORD, title: newRecordTitle},
            ...records.map(({id, name, subtitle}) => ({
              value: id,
              title: name,
              subtitle,
            })),
          ]}
          value={selectedId ?? NEW_RECORD}
          onChange={id => onSelect(id === NEW_RECORD ? undefined : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** Selects the file and the ledger that receive the rows. */
export function DestinationFields({draft, onChange}: DraftProps) {
  const {t} = useTranslation();
  const {width, fontScale, isWide} = useLayout();
  const {files, destination, settings, plan} = draft;
  const hasLongName = [destination?.file.name, plan?.ledger.name].some(
    (name = '') => name.length > MAX_HALF_WIDTH_NAME_LENGTH,
  );
  const isNarrow = width < MIN_WIDTH_FOR_COLUMNS * fontScale;
  const Container = isNarrow || (hasLongName && !isWide) ? Fragment : Columns;

  return (
    <Container>
      <RecordField
        label={t('importing.destination.file')}
        newRecordTitle={t('importing.destination.newFile')}
        records={files.map(({file, ledgers}) => ({
          ...file,
          subtitle: t('common.ledgerCount', {count: ledgers.length}),
        }))}
        selectedId={settings.fileId}
        onSelect={fileId => onChange({fileId})}
      />
      <RecordField
        label={t('importing.destination.ledger')}
        newRecordTitle={t('importing.destination.newLedger')}
        records={(destination?.ledgers ?? []).map(({id, name, currency}) => ({
          id,
          name,
          subtitle: t('importing.destination.existingHint', {currency}),
        }))}
        selectedId={plan?.ledger.id}
        onSelect={ledgerId => onChange({ledgerId})}
      />
    </Container>
  );
}
