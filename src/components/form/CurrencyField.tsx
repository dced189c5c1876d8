import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CurrencyPicker} from './CurrencyPicker';
import {Field, type FormFieldProps} from './Field';
import {SelectButton} from './SelectButton';
import {useTextRules, type TextValidator} from './useTextRules';

interface CurrencyFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string
> {
  hint?: string;
  validateCurrency?: TextValidator;
  /** Called before the form value changes. */
  onSelect?(currencyCode: string): void;
}

export function CurrencyField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  validateCurrency,
  onSelect,
}: CurrencyFieldProps<Values>) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control,
    name,
    rules: useTextRules(validateCurrency),
  });
  const [isOpen, setIsOpen] = useState(false);
  const code: string = field.value;

  function handleChange(currencyCode: string) {
    onSelect?.(currencyCode);
    field.onChange(currencyCode);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SelectButton
        label={label}
        valueText={`${code} · ${t(`currencyNames.${code}`)}`}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencyPicker
          value={code}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
