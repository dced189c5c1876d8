import {useLayout} from '../../components/layout/useLayout';
import {useMoneyString} from '../../components/MoneyText';
import {findFittingSize, type TextSize} from '../../theme/typography';

/** The most that the paddings of a card or dialog and a row's checkbox take from the window's width. */
const MAX_INSET_WIDTH = 108;

/** Returns the text size at which an amount fits on a line of its own in the preview. */
export function useAmountSize(amountMinor: number, currency: string): TextSize {
  const {width, fontScale} = useLayout();
  const text = useMoneyString({amountMinor, currency, kind: 'change'});
  return findFittingSize(
    text,
    ['body', 'small'],
    width - MAX_INSET_WIDTH,
    fontScale,
  );
}
