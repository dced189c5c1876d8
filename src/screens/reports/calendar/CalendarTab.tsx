import {useMemo, useState} from 'react';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ReadFallback} from '../../../components/ReadFallback';
import {useToday} from '../../../context/TodayProvider';
import {useRead} from '../../../context/useRead';
import {getMonth, getMonthRange} from '../../../domain/dates';
import {readCalendarDays} from '../../../services/reports/calendar';
import {MAX_REPORT_WIDTH, ReportColumns} from '../ReportColumns';
import type {ReportTabProps} from '../reportTabProps';
import {DayEntries} from './DayEntries';
import {MonthCard} from './MonthCard';

export function CalendarTab({
  ledger,
  period: {month},
  onPeriodChange,
  onSelectEntries,
}: ReportTabProps) {
  const ledgerId = ledger.id;
  const today = useToday();
  const [chosenDate, setChosenDate] = useState(today);
  const daysState = useRead(
    readCalendarDays,
    useMemo(() => ({ledgerId, month}), [ledgerId, month]),
  );
  const days = daysState.data;
  if (!days) {
    return <ReadFallback state={daysState} />;
  }

  const selectedDate =
    [chosenDate, today].find(date => getMonth(date) === month) ??
    getMonthRange(month).startDate;
  return (
    <ScrollContent maxWidth={MAX_REPORT_WIDTH}>
      <ReportColumns
        first={
          <MonthCard
            days={days}
            currency={ledger.currency}
            selectedDate={selectedDate}
            onSelectDate={setChosenDate}
            onPeriodChange={onPeriodChange}
          />
        }
        second={
          <DayEntries
            ledger={ledger}
            date={selectedDate}
            cashFlow={days.find(({date}) => date === selectedDate)}
            onSelectEntries={onSelectEntries}
          />
        }
      />
    </ScrollContent>
  );
}
