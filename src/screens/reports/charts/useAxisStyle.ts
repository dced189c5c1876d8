import {useMemo} from 'react';
import {useLayout} from '../../../components/layout/useLayout';
import {useColors} from '../../../theme/theme';
import {useRoundedMoney} from '../useRoundedMoney';
import type {AxisStyle} from './chartOptions';

/** Larger axis labels would leave a phone no room for the plot. The same figures exist as text that scales fully. */
const MAX_FONT_SCALE = 1.5;

export function useAxisStyle(currency: string, chartWidth: number): AxisStyle {
  const colors = useColors();
  const {fontScale} = useLayout();
  const {formatCompactAmount} = useRoundedMoney(currency);
  return useMemo(
    () => ({
      textColor: colors.secondaryText,
      lineColor: colors.divider,
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      chartWidth,
      formatAmount: formatCompactAmount,
    }),
    [chartWidth, colors, fontScale, formatCompactAmount],
  );
}
