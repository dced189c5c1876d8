import {useFormatters} from '../context/FormatProvider';
import type {ColorName} from '../theme/colors';
import {Text, type TextProps} from './Text';

/** A 'balance' is red when negative. A 'change' is always signed, and green when positive. */
type MoneyKind = 'balance' | 'change';

export interface MoneyTextProps extends TextProps {
  amountMinor: number;
  currency: string;
  kind?: MoneyKind;
}

function getMoneyColor(amountMinor: number, kind: MoneyKind): ColorName {
  if (kind === 'change') {
    return amountMinor > 0 ? 'success' : 'text';
  }
  return amountMinor < 0 ? 'error' : 'text';
}

export function useMoneyString({
  amountMinor,
  currency,
  kind,
}: MoneyTextProps): string {
  const {formatMoney} = useFormatters();
  return formatMoney(
    amountMinor,
    currency,
    kind === 'change' ? 'always' : 'auto',
  );
}

/** An amount on one line. Its parent makes room by wrapping, or by choosing a size with `findFittingSize`. */
export function MoneyText({
  amountMinor,
  currency,
  kind = 'balance',
  ...textProps
}: MoneyTextProps) {
  const text = useMoneyString({amountMinor, currency, kind});
  return (
    <Text
      isTabular
      numberOfLines={1}
      weight="semibold"
      color={getMoneyColor(amountMinor, kind)}
      {...textProps}>
      {text}
    </Text>
  );
}
