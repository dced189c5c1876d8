import {useMemo} from 'react';
import {useLayout} from '../../../components/layout/useLayout';
import {useFormatters} from '../../../context/FormatProvider';
import type {LedgerView} from '../../../services/ledgerView';
import {SCREEN_PADDING} from '../../../theme/metrics';
import {calculateCardLayout, calculateTableLayout} from './gridLayout';

const CARD_BORDER_WIDTH = 1;
const SAMPLE_DATE = '2000-05-20';

/** Returns layouts that keep their identity until a figure gains or loses a digit. */
export function useGridLayout(
  {ledger, totals, balanceBoundMinor}: LedgerView,
  maxWidth = Infinity,
) {
  const {width, fontScale, isWide} = useLayout();
  const {formatMoney, formatDate, formatShortDate} = useFormatters();
  const gridWidth =
    Math.min(width - 2 * SCREEN_PADDING, maxWidth) - 2 * CARD_BORDER_WIDTH;

  const maskDigits = (text: string) => text.replace(/\d/g, '0');
  const rowNumber = maskDigits(String(totals.entryCount));
  const amount = maskDigits(
    formatMoney(totals.largestAmountMinor, ledger.currency, 'always'),
  );
  const balance = maskDigits(
    formatMoney(balanceBoundMinor, ledger.currency, 'always'),
  );
  const paymentsTotal = maskDigits(
    formatMoney(totals.paymentsMinor, ledger.currency),
  );
  const depositsTotal = maskDigits(
    formatMoney(totals.depositsMinor, ledger.currency),
  );

  return useMemo(() => {
    const dates = {
      date: formatDate(SAMPLE_DATE),
      shortDate: formatShortDate(SAMPLE_DATE),
    };
    const tableTexts = {
      ...dates,
      rowNumber,
      paymentsTotal,
      depositsTotal,
      balance,
    };
    return {
      cardLayout: calculateCardLayout(
        {...dates, amount, balance},
        gridWidth,
        fontScale,
      ),
      tableLayout: isWide
        ? calculateTableLayout(tableTexts, gridWidth, fontScale)
        : undefined,
    };
  }, [
    amount,
    balance,
    depositsTotal,
    fontScale,
    formatDate,
    formatShortDate,
    gridWidth,
    isWide,
    paymentsTotal,
    rowNumber,
  ]);
}
