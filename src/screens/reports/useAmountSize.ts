import {useLayout} from '../../components/layout/useLayout';
import {useFormatters} from '../../context/FormatProvider';
import {findFittingSize, type TextSize} from '../../theme/typography';

const DESCENDING_SIZES: TextSize[] = ['display', 'title', 'body', 'small'];

/** Returns a function that finds one text size at which each of `amountsMinor` fits `maxWidth`. */
export function useAmountSize(currency: string, maxWidth: number) {
  const {fontScale} = useLayout();
  const {formatMoney} = useFormatters();
  return (amountsMinor: readonly number[], maxSize: TextSize) =>
    findFittingSize(
      formatMoney(
        Math.max(0, ...amountsMinor.map(Math.abs)),
        currency,
        'always',
      ),
      DESCENDING_SIZES.slice(DESCENDING_SIZES.indexOf(maxSize)),
      maxWidth,
      fontScale,
    );
}
