import {useState} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useFormatters} from '../../context/FormatProvider';
import {useServiceContext} from '../../context/ServiceProvider';
import {findAmountInputError, parseAmount} from '../../domain/amountInput';
import {getCurrency} from '../../domain/currencies';
import {validateAmount} from '../../domain/validation';
import {FONT_FAMILIES, TEXT_METRICS, textStyles} from '../../theme/typography';
import {useLayout} from '../layout/useLayout';
import {Text} from '../Text';
import {Field, type FormFieldProps} from './Field';
import {FramedInput, type FramedInputProps} from './FramedInput';

interface AmountFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values, string>, FramedInputProps {
  currencyCode: string;
  allowsZero?: boolean;
  isProminent?: boolean;
  hint?: string;
}

/** The form value is the typed text; `getEnteredAmount` converts it after validation. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  label,
  currencyCode,
  allowsZero = false,
  isProminent = false,
  hint,
  ...inputProps
}: AmountFieldProps<Values>) {
  const {locale} = useServiceContext();
  const {isShort, isLargeText} = useLayout();
  const {describeAmountError, describeViolation, formatAmountInput} =
    useFormatters();
  const [refusal, setRefusal] = useState<{keptText: string; message: string}>();
  const currency = getCurrency(currencyCode);
  const isEnlarged = isProminent && !isShort && !isLargeText;

  function findErrorMessage(text: string) {
    const result = parseAmount(text, currency, locale);
    if (!result.isValid) {
      return describeAmountError(result.errorCode, currencyCode);
    }
    const violation = allowsZero
      ? undefined
      : validateAmount('amountMinor', result.amountMinor, currencyCode);
    return violation && describeViolation(violation);
  }

  const {
    field: {ref: inputRef, value, onChange},
    fieldState,
  } = useController({control, name, rules: {validate: findErrorMessage}});

  function handleChangeText(text: string) {
    const errorCode = findAmountInputError(value, text, currency, locale);
    setRefusal(
      errorCode && {
        keptText: value,
        message: describeAmountError(errorCode, currencyCode),
      },
    );
    if (!errorCode) {
      onChange(text);
    }
  }

  const refusalMessage =
    refusal?.keptText === value ? refusal?.message : undefined;
  return (
    <Field
      label={label}
      hint={hint}
      errorMessage={refusalMessage ?? fieldState.error?.message}>
      <FramedInput
        aria-label={label}
        inputMode="decimal"
        placeholder={formatAmountInput(0, currencyCode)}
        selectTextOnFocus
        {...inputProps}
        inputRef={inputRef}
        value={value}
        onChangeText={handleChangeText}
        isInvalid={fieldState.invalid}
        leading={
          <Text
            aria-hidden
            size={isEnlarged ? 'title' : 'body'}
            weight="medium"
            color="secondaryText">
            {currency.symbol}
          </Text>
        }
        style={[textStyles.tabular, isEnlarged && styles.enlarged]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  enlarged: {
    minHeight: 56,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_METRICS.display.fontSize,
  },
});
