import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {BalanceFields} from '../../components/form/BalanceFields';
import {CurrencyField} from '../../components/form/CurrencyField';
import {DateField} from '../../components/form/DateField';
import {TextField} from '../../components/form/TextField';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {useConfirm} from '../../components/overlay/ConfirmProvider';
import {Sheet} from '../../components/overlay/Sheet';
import {useFormatters} from '../../context/FormatProvider';
import {useServiceContext} from '../../context/ServiceProvider';
import {adaptAmountInput, getEnteredBalance} from '../../domain/amountInput';
import {getCurrency} from '../../domain/currencies';
import {toMinorUnits} from '../../domain/money';
import {
  validateCurrencyChange,
  validateLedgerName,
} from '../../domain/validation';
import {updateLedger} from '../../services/ledgers';
import {LedgerDeletions, type LedgerSettingsProps} from './LedgerDeletions';

export function LedgerSettingsSheet(props: LedgerSettingsProps) {
  const {ledger, entryCount, onClose} = props;
  const {t} = useTranslation();
  const {locale} = useServiceContext();
  const {formatAmountInput, formatMoney} = useFormatters();
  const requestConfirmation = useConfirm();
  const form = useForm({
    defaultValues: {
      name: ledger.name,
      currency: ledger.currency,
      openingBalance: formatAmountInput(
        Math.abs(ledger.openingBalanceMinor),
        ledger.currency,
      ),
      isOverdrawn: ledger.openingBalanceMinor < 0,
      openingDate: ledger.openingDate,
    },
  });
  const submitForm = useFormSubmit(form, {
    name: 'name',
    currency: 'currency',
    openingBalanceMinor: 'openingBalance',
    openingDate: 'openingDate',
  });
  const {control} = form;
  const currency = useWatch({control, name: 'currency'});

  function handleSelectCurrency(nextCurrency: string) {
    const text = adaptAmountInput(
      form.getValues('openingBalance'),
      getCurrency(currency),
      getCurrency(nextCurrency),
      locale,
    );
    form.setValue('openingBalance', text);
    form.clearErrors('openingBalance');
  }

  function confirmCurrencyChange() {
    const exampleMinor = toMinorUnits('100', '', getCurrency(currency));
    return requestConfirmation({
      title: t('ledgerSettings.changeCurrency.title', {currency}),
      message: t('ledgerSettings.changeCurrency.message', {
        before: formatMoney(exampleMinor, ledger.currency),
        after: formatMoney(exampleMinor, currency),
      }),
      confirmLabel: t('ledgerSettings.changeCurrency.confirm'),
    });
  }

  const handleSave = () =>
    submitForm(async (context, {openingBalance, isOverdrawn, ...fields}) => {
      const needsConfirmation = entryCount > 0 && currency !== ledger.currency;
      if (needsConfirmation && !(await confirmCurrencyChange())) {
        return;
      }
      const openingBalanceMinor = getEnteredBalance(
        openingBalance,
        isOverdrawn,
        currency,
        locale,
      );
      await updateLedger(context, ledger.id, {...fields, openingBalanceMinor});
      onClose();
    });

  return (
    <Sheet
      title={t('ledgerSettings.title')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <TextField
        control={control}
        name="name"
        label={t('ledgerSettings.name')}
        validateText={validateLedgerName}
      />
      <CurrencyField
        control={control}
        name="currency"
        label={t('ledgerSettings.currency')}
        validateCurrency={code =>
          entryCount > 0
            ? validateCurrencyChange(ledger.currency, code)
            : undefined
        }
        onSelect={handleSelectCurrency}
      />
      <BalanceFields
        control={control}
        name="openingBalance"
        overdrawnName="isOverdrawn"
        label={t('ledgerSettings.openingBalance')}
        currencyCode={currency}
      />
      <DateField
        control={control}
        name="openingDate"
        label={t('ledgerSettings.openingDate')}
      />
      <LedgerDeletions {...props} />
    </Sheet>
  );
}
