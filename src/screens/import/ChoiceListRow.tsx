import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {ChoiceSheet} from '../../components/overlay/MenuSheet';

interface ChoiceListRowProps<Value> {
  title: string;
  subtitle?: string;
  hasTopDivider?: boolean;
  values: readonly Value[];
  /** Undefined while the preview asks for it. */
  value: Value | undefined;
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

/** A row that shows a value, and opens a sheet to change it. */
export function ChoiceListRow<Value extends string>({
  values,
  value,
  getLabel,
  onChange,
  ...rowProps
}: ChoiceListRowProps<Value>) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={value ? getLabel(value) : t('importing.format.unanswered')}
        trailingIcon="chevron-right"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={rowProps.title}
          options={values.map(option => ({
            value: option,
            title: getLabel(option),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
