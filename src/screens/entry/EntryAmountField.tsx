import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/form/AmountField';
import {useFormatters} from '../../context/FormatProvider';
import {useServiceContext} from '../../context/ServiceProvider';
import {useRead} from '../../context/useRead';
import {getEnteredAmount} from '../../domain/amountInput';
import {getSignedAmount} from '../../domain/balances';
import {readBalanceBeforeDraft} from '../../services/editorReads';
import type {EntryFieldProps} from './entryFormValues';

/** The amount, with the balance that its row will show. `entryId` is the entry being edited. */
export function EntryAmountField({
  form,
  records: {ledger},
  entryId,
}: EntryFieldProps & {entryId: string | undefined}) {
  const {t} = useTranslation();
  const {locale} = useServiceContext();
  const {formatMoney} = useFormatters();
  const [amount, type, date] = useWatch({
    control: form.control,
    name: ['amount', 'type', 'date'],
  });
  const position = useMemo(
    () => ({ledgerId: ledger.id, date, entryId}),
    [ledger.id, date, entryId],
  );
  const previousBalanceMinor = useRead(readBalanceBeforeDraft, position).data;

  const signedAmountMinor = getSignedAmount({
    type,
    amountMinor: getEnteredAmount(amount, ledger.currency, locale),
  });
  const balance =
    previousBalanceMinor === undefined
      ? '…'
      : formatMoney(previousBalanceMinor + signedAmountMinor, ledger.currency);

  return (
    <AmountField
      control={form.control}
      name="amount"
      label={t('entry.amount')}
      currencyCode={ledger.currency}
      hint={t('entry.balanceAfter', {balance})}
      isProminent
      autoFocus={entryId === undefined}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('description')}
    />
  );
}
