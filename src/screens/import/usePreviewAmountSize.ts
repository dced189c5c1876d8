import {useLayout} from '../../components/layout/useLayout';
import {useAmountSize} from '../../components/useAmountSize';
import type {TextSize} from '../../theme/typography';

/** The most that the paddings of a card or dialog and a row's checkbox take from the window's width. */
const MAX_INSET_WIDTH = 108;

/** Returns the text size at which an amount fits on a line of its own in the preview. */
export function usePreviewAmountSize(
  amountMinor: number,
  currency: string,
): TextSize {
  const findAmountSize = useAmountSize(
    currency,
    useLayout().width - MAX_INSET_WIDTH,
  );
  return findAmountSize([amountMinor], 'body');
}
