import type {FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountField} from './AmountField';
import type {FormFieldProps} from './Field';
import {SwitchField} from './SwitchRow';

interface BalanceFieldsProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string
> {
  overdrawnName: FieldPathByValue<Values, boolean>;
  currencyCode: string;
  hint?: string;
}

/** A signed balance: decimal keypads have no minus key, so a switch sets the sign. Read it with `getEnteredBalance`. */
export function BalanceFields<Values extends FieldValues>({
  overdrawnName,
  ...amountProps
}: BalanceFieldsProps<Values>) {
  const {t} = useTranslation();
  return (
    <>
      <AmountField {...amountProps} allowsZero />
      <SwitchField
        control={amountProps.control}
        name={overdrawnName}
        label={t('common.balanceField.overdrawn')}
        hint={t('common.balanceField.overdrawnHint')}
      />
    </>
  );
}
