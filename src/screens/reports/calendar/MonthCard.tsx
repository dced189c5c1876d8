import {StyleSheet} from 'react-native';
import {MonthGrid} from '../../../components/calendar/MonthGrid';
import {Card} from '../../../components/Card';
import {useLayout} from '../../../components/layout/useLayout';
import {getMonth, type IsoDate} from '../../../domain/dates';
import {
  EMPTY_CASH_FLOW,
  getBalanceChange,
  type DayCashFlow,
} from '../../../domain/reports/cashFlow';
import {PRECISIONS} from '../../../domain/reports/roundedMoney';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {estimateTextWidth} from '../../../theme/typography';
import {PeriodStepper, type PeriodProps} from '../PeriodBar';
import {useReportLayout} from '../ReportColumns';
import {useRoundedMoney} from '../useRoundedMoney';
import {DayCell} from './DayCell';

const COLUMN_COUNT = 7;
const CELL_HEIGHT = {short: MIN_TOUCH_SIZE, regular: 52, tablet: 76};
/** The card's padding and border on both sides. */
const GRID_INSET = 6;
const MIN_CARD_WIDTH = COLUMN_COUNT * MIN_TOUCH_SIZE + GRID_INSET;
const MIN_TEXT_GAP = 4;
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface MonthCardProps extends Pick<PeriodProps, 'onPeriodChange'> {
  days: readonly DayCashFlow[];
  currency: string;
  /** Its month is the one shown. */
  selectedDate: IsoDate;
  onSelectDate(date: IsoDate): void;
}

export function MonthCard({
  days,
  currency,
  selectedDate,
  onSelectDate,
  onPeriodChange,
}: MonthCardProps) {
  const month = getMonth(selectedDate);
  const {fontScale, height, isWide} = useLayout();
  const {columnWidth} = useReportLayout();
  const {formatChange} = useRoundedMoney(currency);
  // On a small phone the card extends into the screen's padding, so that each day is a full touch target.
  const cardWidth = Math.max(columnWidth, MIN_CARD_WIDTH);
  const cellWidth = (cardWidth - GRID_INSET) / COLUMN_COUNT;
  const regularCellHeight = isWide ? CELL_HEIGHT.tablet : CELL_HEIGHT.regular;
  const cellHeight =
    height < MIN_REGULAR_WINDOW_HEIGHT ? CELL_HEIGHT.short : regularCellHeight;

  const precision = PRECISIONS.find(candidate =>
    days.every(
      day =>
        estimateTextWidth(
          formatChange(getBalanceChange(day), candidate),
          'caption',
          fontScale,
        ) <=
        cellWidth - MIN_TEXT_GAP * fontScale,
    ),
  );
  // Where no precision fits, only the sign is shown.
  const formatNet = (netMinor: number) =>
    precision
      ? formatChange(netMinor, precision)
      : formatChange(netMinor, 'whole').charAt(0);

  function renderDay(date: IsoDate) {
    const cashFlow = days.find(day => day.date === date) ?? EMPTY_CASH_FLOW;
    const netMinor = getBalanceChange(cashFlow);
    return (
      <DayCell
        date={date}
        entryCount={cashFlow.entryCount}
        netMinor={netMinor}
        netText={formatNet(netMinor)}
        currency={currency}
        minHeight={cellHeight}
        isSelected={date === selectedDate}
        onSelect={onSelectDate}
      />
    );
  }

  return (
    <Card isPadded={false} style={[styles.card, {width: cardWidth}]}>
      <PeriodStepper
        period={{unit: 'month', month}}
        onPeriodChange={onPeriodChange}
      />
      <MonthGrid month={month} renderDay={renderDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'center', padding: 2},
});
