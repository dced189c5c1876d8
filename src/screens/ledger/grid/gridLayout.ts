/** Sizes the rows and columns from the window and the ledger's largest figures, so that every row has one height. */
import type {Column} from '../../../domain/columns';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {
  estimateTextWidth,
  findFittingSize,
  TEXT_METRICS,
  type TextSize,
} from '../../../theme/typography';

export const CARD_GAP = 12;

const ROW_BORDER_WIDTH = 1;

/** The widest text that each column has to hold. */
interface WidestTexts {
  rowNumber: string;
  date: string;
  shortDate: string;
  paymentsTotal: string;
  depositsTotal: string;
  balance: string;
}

export interface TableLayout {
  rowHeight: number;
  descriptionLineCount: number;
  textSize: TextSize;
  cellPadding: number;
  hasShortDates: boolean;
  columnWidths: Record<Column, number>;
}

export interface CardLayout {
  rowHeight: number;
  amountSize: TextSize;
  balanceWidth: number;
  /** Three lines, with the balance below the amount. */
  isStacked: boolean;
  /** Otherwise the date precedes the description. */
  isDateBesideAmount: boolean;
}

/** From most to least spacious. `textWidth` is the least that reference, description and category share. */
const TABLE_DENSITIES = [
  {
    textSize: 'body',
    cellPadding: 12,
    hasShortDates: false,
    clearedWidth: 92,
    textWidth: 440,
  },
  {
    textSize: 'small',
    cellPadding: 8,
    hasShortDates: false,
    clearedWidth: 72,
    textWidth: 288,
  },
  {
    textSize: 'small',
    cellPadding: 4,
    hasShortDates: false,
    clearedWidth: 52,
    textWidth: 270,
  },
  {
    textSize: 'small',
    cellPadding: 4,
    hasShortDates: true,
    clearedWidth: 52,
    textWidth: 240,
  },
  {
    textSize: 'caption',
    cellPadding: 4,
    hasShortDates: true,
    clearedWidth: 52,
    textWidth: 190,
  },
] as const;

const MIN_DATE_WIDTH = 60;
const MIN_REFERENCE_WIDTH = 60;
const REFERENCE_SHARE = 0.21;
const CATEGORY_SHARE = 0.28;
const MAX_REFERENCE_WIDTH = 124;
const MAX_CATEGORY_WIDTH = 200;

function getLineHeight(fontScale: number): number {
  return Math.ceil(TEXT_METRICS.body.lineHeight * fontScale);
}

/** Returns undefined when nine columns do not fit `width`. */
export function calculateTableLayout(
  texts: WidestTexts,
  width: number,
  fontScale: number,
): TableLayout | undefined {
  for (const {
    textSize,
    cellPadding,
    hasShortDates,
    clearedWidth,
    textWidth,
  } of TABLE_DENSITIES) {
    const measureCell = (text: string) =>
      estimateTextWidth(text, textSize, fontScale) + 2 * cellPadding;
    const measureAmountCell = (text: string) =>
      Math.max(measureCell(text), measureCell('$0,000.00'));
    const fixedWidths = {
      rowNumber: Math.max(measureCell(texts.rowNumber), MIN_TOUCH_SIZE),
      date: Math.max(
        measureCell(hasShortDates ? texts.shortDate : texts.date),
        MIN_DATE_WIDTH * fontScale,
      ),
      payment: measureAmountCell(texts.paymentsTotal),
      deposit: measureAmountCell(texts.depositsTotal),
      cleared: Math.ceil(clearedWidth * fontScale),
      balance: measureAmountCell(texts.balance),
    };
    const spareWidth = Object.values(fixedWidths).reduce(
      (rest, columnWidth) => rest - columnWidth,
      width,
    );
    if (spareWidth >= textWidth * fontScale) {
      const reference = Math.round(
        Math.max(
          MIN_REFERENCE_WIDTH * fontScale + 2 * cellPadding,
          Math.min(
            spareWidth * REFERENCE_SHARE,
            MAX_REFERENCE_WIDTH * fontScale,
          ),
        ),
      );
      const category = Math.round(
        Math.min(spareWidth * CATEGORY_SHARE, MAX_CATEGORY_WIDTH * fontScale),
      );
      const rowHeight =
        Math.max(MIN_TOUCH_SIZE, getLineHeight(fontScale) + 16) +
        ROW_BORDER_WIDTH;
      return {
        rowHeight,
        descriptionLineCount: Math.floor(
          (rowHeight - 8) / (TEXT_METRICS[textSize].lineHeight * fontScale),
        ),
        textSize,
        cellPadding,
        hasShortDates,
        columnWidths: {
          ...fixedWidths,
          reference,
          category,
          description: spareWidth - reference - category,
        },
      };
    }
  }
  return undefined;
}

export function calculateCardLayout(
  texts: {amount: string; balance: string; shortDate: string},
  width: number,
  fontScale: number,
): CardLayout {
  const contentWidth = width - MIN_TOUCH_SIZE - CARD_GAP;
  const isStacked =
    estimateTextWidth(texts.amount + texts.balance, 'body', fontScale) +
      2 * CARD_GAP >
    contentWidth;
  const widestText =
    texts.amount.length > texts.balance.length ? texts.amount : texts.balance;
  const amountSize = findFittingSize(
    widestText,
    ['body', 'small'],
    contentWidth - CARD_GAP,
    fontScale,
  );
  return {
    rowHeight: (isStacked ? 3 : 2) * (getLineHeight(fontScale) + 2) + 16,
    amountSize,
    balanceWidth: estimateTextWidth(texts.balance, amountSize, fontScale),
    isStacked,
    isDateBesideAmount:
      isStacked &&
      estimateTextWidth(texts.shortDate, 'small', fontScale) +
        estimateTextWidth(texts.amount, amountSize, fontScale) <
        contentWidth,
  };
}
