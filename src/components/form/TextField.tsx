import {useController, type FieldValues} from 'react-hook-form';
import {Field, type FormFieldProps} from './Field';
import {FramedInput, type FramedInputProps} from './FramedInput';
import {useTextRules, type TextValidator} from './useTextRules';

interface TextFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values, string>, FramedInputProps {
  /** Over-long text is reported, never cut. */
  validateText: TextValidator;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  validateText,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: {ref: inputRef, value, onChange},
    fieldState,
  } = useController({control, name, rules: useTextRules(validateText)});

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <FramedInput
        aria-label={label}
        {...inputProps}
        inputRef={inputRef}
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}
