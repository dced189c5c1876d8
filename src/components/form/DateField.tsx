import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../context/FormatProvider';
import {useToday} from '../../context/TodayProvider';
import type {IsoDate} from '../../domain/dates';
import {DateDialog} from '../calendar/DateDialog';
import {Field, type FormFieldProps} from './Field';
import {SelectButton} from './SelectButton';

interface DateFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  IsoDate
> {
  hint?: string;
  /** Marks the field for an error that the form explains elsewhere. */
  isInvalid?: boolean;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isInvalid = false,
}: DateFieldProps<Values>) {
  const {t} = useTranslation();
  const today = useToday();
  const {formatDate} = useFormatters();
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SelectButton
        label={label}
        valueText={
          field.value === today
            ? t('common.calendar.today')
            : formatDate(field.value)
        }
        leadingIcon="calendar-blank-outline"
        isInvalid={isInvalid || fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          title={label}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
