import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {BalanceFields} from '../../components/form/BalanceFields';
import {CurrencyPicker} from '../../components/form/CurrencyPicker';
import {Field} from '../../components/form/Field';
import {SelectButton} from '../../components/form/SelectButton';
import {TextField} from '../../components/form/TextField';
import {Columns} from '../../components/layout/Columns';
import {WrapRow} from '../../components/layout/WrapRow';
import {useServiceContext} from '../../context/ServiceProvider';
import {getEnteredBalance} from '../../domain/amountInput';
import type {RowTotals} from '../../domain/import/rowTotals';
import {negateAmount} from '../../domain/money';
import {validateFileName, validateLedgerName} from '../../domain/validation';
import {DestinationFields} from './DestinationFields';
import {findNewLedgerSlot} from './importOutcome';
import {usePreviewAmountSize} from './usePreviewAmountSize';
import type {DraftProps} from './useImportDraft';
import type {NewLedgerControl} from './useImportForm';

interface DestinationCardProps extends DraftProps {
  control: NewLedgerControl;
  /** Of the rows that the import adds. */
  totals: RowTotals;
}

function NewLedgerFields({draft, control, onChange}: DestinationCardProps) {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {code} = draft.preview.format.currency;
  return (
    <>
      {!draft.destination && (
        <TextField
          control={control}
          name="fileName"
          label={t('importing.destination.fileName')}
          validateText={validateFileName}
        />
      )}
      <Columns>
        <TextField
          control={control}
          name="ledgerName"
          label={t('importing.destination.ledgerName')}
          validateText={validateLedgerName}
        />
        <Field label={t('importing.destination.currency')}>
          <SelectButton
            label={t('importing.destination.currency')}
            valueText={code}
            onPress={() => setIsPickerOpen(true)}
          />
        </Field>
      </Columns>
      <BalanceFields
        control={control}
        name="openingBalance"
        overdrawnName="isOverdrawn"
        label={t('importing.destination.openingBalance')}
        currencyCode={code}
      />
      {isPickerOpen && (
        <CurrencyPicker
          value={code}
          onChange={currencyCode => onChange({currencyCode})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function TotalFigures({draft, control, totals}: DestinationCardProps) {
  const {t} = useTranslation();
  const {locale} = useServiceContext();
  const [openingBalance, isOverdrawn] = useWatch({
    control,
    name: ['openingBalance', 'isOverdrawn'],
  });
  const currency = draft.preview.format.currency.code;
  const startMinor =
    draft.plan?.currentBalanceMinor ??
    getEnteredBalance(openingBalance, isOverdrawn, currency, locale);
  const endMinor = startMinor + totals.depositsMinor - totals.paymentsMinor;
  const size = usePreviewAmountSize(
    Math.max(totals.depositsMinor, totals.paymentsMinor, Math.abs(endMinor)),
    currency,
  );
  return (
    <WrapRow style={styles.figures}>
      <Figure
        size={size}
        label={t('importing.totals.deposits')}
        kind="change"
        amountMinor={totals.depositsMinor}
        currency={currency}
      />
      <Figure
        size={size}
        label={t('importing.totals.payments')}
        kind="change"
        amountMinor={negateAmount(totals.paymentsMinor)}
        currency={currency}
      />
      <Figure
        size={size}
        label={t(
          draft.plan
            ? 'importing.totals.newBalance'
            : 'importing.totals.closing',
        )}
        amountMinor={endMinor}
        currency={currency}
      />
    </WrapRow>
  );
}

export function DestinationCard(props: DestinationCardProps) {
  const {t} = useTranslation();
  const {draft, onChange} = props;
  const isFileFull = !draft.plan && findNewLedgerSlot(draft) === undefined;
  return (
    <Card>
      <DestinationFields draft={draft} onChange={onChange} />
      {isFileFull ? (
        <Banner
          tone="error"
          title={t('errors.rule.ledgerLimit')}
          message={t('importing.destination.fullHint')}
        />
      ) : (
        <>
          {!draft.plan && <NewLedgerFields {...props} />}
          <TotalFigures {...props} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {justifyContent: 'space-between', columnGap: 12, rowGap: 8},
});
