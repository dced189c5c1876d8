import type {TFunction} from 'i18next';
import {createContext, useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {AmountErrorCode} from '../domain/amountInput';
import {COLUMNS, type Column} from '../domain/columns';
import {getCurrency} from '../domain/currencies';
import {
  formatDate,
  formatDateRange,
  formatShortDate,
} from '../domain/dateFormatting';
import type {DateFormat, DateRange, IsoDate} from '../domain/dates';
import type {NumberSeparators} from '../domain/locale';
import {formatDecimal, formatMoney, type SignDisplay} from '../domain/money';
import type {RuleViolation} from '../domain/ruleViolation';
import {describeAmountError, describeViolation} from '../i18n/errorMessages';
import {useSetting} from '../store/store';
import {useServiceContext} from './ServiceProvider';
import {useRequiredContext} from './useRequiredContext';

function createFormatters(
  t: TFunction,
  separators: NumberSeparators,
  dateFormat: DateFormat,
) {
  return {
    /** For rows: `useTranslation` copies the i18n instance for each component that mounts. */
    t,
    /** Translated once, since every table cell is labeled with one. */
    columnLabels: Object.fromEntries(
      COLUMNS.map(column => [column, t(`ledger.column.${column}`)]),
    ) as Record<Column, string>,
    formatMoney: (
      amountMinor: number,
      currencyCode: string,
      signDisplay?: SignDisplay,
    ) =>
      formatMoney(
        amountMinor,
        getCurrency(currencyCode),
        separators,
        signDisplay,
      ),
    /** Returns the text with which an amount field shows a stored amount. */
    formatAmountInput: (amountMinor: number, currencyCode: string) =>
      formatDecimal(
        amountMinor,
        getCurrency(currencyCode),
        separators.decimalSeparator,
      ),
    formatDate: (date: IsoDate) => formatDate(date, dateFormat),
    formatShortDate: (date: IsoDate) => formatShortDate(date, dateFormat),
    formatDateRange: (range: DateRange) => formatDateRange(range, dateFormat),
    describeViolation: (violation: RuleViolation) =>
      describeViolation(t, violation, dateFormat),
    describeAmountError: (errorCode: AmountErrorCode, currencyCode: string) =>
      describeAmountError(t, errorCode, getCurrency(currencyCode), separators),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const FormatContext = createContext<Formatters | undefined>(undefined);

/** Provides formatters bound to the device's separators and the chosen date format. */
export function FormatProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const {locale} = useServiceContext();
  const dateFormat = useSetting('dateFormat');
  const formatters = useMemo(
    () => createFormatters(t, locale, dateFormat),
    [t, locale, dateFormat],
  );
  return <FormatContext value={formatters}>{children}</FormatContext>;
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormatContext, 'FormatProvider');
}
