import type {TFunction} from 'i18next';
import type {AmountErrorCode} from '../domain/amountInput';
import type {Currency} from '../domain/currencies';
import {formatDate} from '../domain/dateFormatting';
import type {DateFormat} from '../domain/dates';
import type {NumberSeparators} from '../domain/locale';
import {
  formatDecimal,
  formatMoney,
  getMaxAmountMinor,
  toMinorUnits,
} from '../domain/money';
import type {RuleViolation} from '../domain/ruleViolation';

export function describeAmountError(
  t: TFunction,
  errorCode: AmountErrorCode,
  currency: Currency,
  separators: NumberSeparators,
): string {
  return t(`errors.amount.${errorCode}`, {
    code: currency.code,
    count: currency.minorDigits,
    example: formatDecimal(
      toMinorUnits('1234', '', currency),
      currency,
      separators.decimalSeparator,
    ),
    maximum: formatMoney(getMaxAmountMinor(currency), currency, separators),
  });
}

export function describeViolation(
  t: TFunction,
  violation: RuleViolation,
  dateFormat: DateFormat,
): string {
  switch (violation.code) {
    case 'required': {
      const {field} = violation;
      return t(
        `errors.required.${field === 'description' || field === 'name' ? field : 'amount'}`,
      );
    }
    case 'tooLong':
      return t('errors.rule.tooLong', {maxLength: violation.maxLength});
    case 'beforeOpeningDate':
      return t('errors.rule.beforeOpeningDate', {
        ledgerName: violation.ledger.name,
        date: formatDate(violation.ledger.openingDate, dateFormat),
      });
    case 'afterFirstEntry':
      return t('errors.rule.afterFirstEntry', {
        date: formatDate(violation.firstEntryDate, dateFormat),
      });
    default:
      return t(`errors.rule.${violation.code}`);
  }
}
