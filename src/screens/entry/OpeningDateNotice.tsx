import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {BalanceFields} from '../../components/form/BalanceFields';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {Sheet} from '../../components/overlay/Sheet';
import {Text} from '../../components/Text';
import {useWrite} from '../../components/useWrite';
import {useFormatters} from '../../context/FormatProvider';
import {getEnteredBalance} from '../../domain/amountInput';
import type {IsoDate} from '../../domain/dates';
import type {Ledger} from '../../domain/model';
import {updateLedger} from '../../services/ledgers';

interface OpeningDateProps {
  ledger: Ledger;
  /** The entry's date, which precedes the ledger's opening date. */
  date: IsoDate;
}

function OpeningBalanceSheet({
  ledger,
  date,
  onClose,
}: OpeningDateProps & {onClose(): void}) {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const form = useForm({defaultValues: {balance: '', isOverdrawn: false}});
  const submitForm = useFormSubmit(form, {openingBalanceMinor: 'balance'});

  const handleSave = () =>
    submitForm(async (context, {balance, isOverdrawn}) => {
      const openingBalanceMinor = getEnteredBalance(
        balance,
        isOverdrawn,
        ledger.currency,
        context.locale,
      );
      await updateLedger(context, ledger.id, {
        ...ledger,
        openingDate: date,
        openingBalanceMinor,
      });
      onClose();
    });

  return (
    <Sheet
      title={t('entry.openingDate.title', {
        ledgerName: ledger.name,
        date: formatDate(date),
      })}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('entry.openingDate.move')} onPress={handleSave} />
      }>
      <Text color="secondaryText">
        {t('entry.openingDate.explanation', {
          balance: formatMoney(ledger.openingBalanceMinor, ledger.currency),
          openingDate: formatDate(ledger.openingDate),
        })}
      </Text>
      <BalanceFields
        control={form.control}
        name="balance"
        overdrawnName="isOverdrawn"
        label={t('entry.openingDate.balance', {date: formatDate(date)})}
        currencyCode={ledger.currency}
      />
    </Sheet>
  );
}

/** Explains that the date precedes the opening date, and offers to move that. */
export function OpeningDateNotice({ledger, date}: OpeningDateProps) {
  const {t} = useTranslation();
  const {describeViolation} = useFormatters();
  const runWrite = useWrite();
  const [isAskingBalance, setIsAskingBalance] = useState(false);

  function handleMove() {
    if (ledger.openingBalanceMinor === 0) {
      runWrite(context =>
        updateLedger(context, ledger.id, {...ledger, openingDate: date}),
      );
    } else {
      setIsAskingBalance(true);
    }
  }

  return (
    <Banner
      tone="error"
      message={describeViolation({
        code: 'beforeOpeningDate',
        field: 'date',
        ledger,
      })}>
      <Chip label={t('entry.openingDate.move')} onPress={handleMove} />
      {isAskingBalance && (
        <OpeningBalanceSheet
          ledger={ledger}
          date={date}
          onClose={() => setIsAskingBalance(false)}
        />
      )}
    </Banner>
  );
}
