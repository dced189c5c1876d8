import {useLayout} from './layout/useLayout';
import {useFormatters} from '../context/FormatProvider';
import {findFittingSize, type TextSize} from '../theme/typography';

/** The screen's padding and a card's border and padding, on both sides. */
const CARD_INSET = 58;

const DESCENDING_SIZES: TextSize[] = ['display', 'title', 'body', 'small'];

/** Returns a function that finds one text size at which each of `amountsMinor` fits `maxWidth`, by default a full-width card. */
export function useAmountSize(currency: string, maxWidth?: number) {
  const {width, fontScale} = useLayout();
  const {formatMoney} = useFormatters();
  return (amountsMinor: readonly number[], maxSize: TextSize) =>
    findFittingSize(
      formatMoney(
        Math.max(0, ...amountsMinor.map(Math.abs)),
        currency,
        'always',
      ),
      DESCENDING_SIZES.slice(DESCENDING_SIZES.indexOf(maxSize)),
      maxWidth ?? width - CARD_INSET,
      fontScale,
    );
}
