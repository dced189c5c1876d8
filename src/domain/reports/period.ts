import {
  addMonths,
  getMonth,
  getPeriodRange,
  type DateRange,
  type IsoMonth,
} from '../dates';

export const REPORT_UNITS = ['month', 'year'] as const;

const MONTHS_PER_YEAR = 12;
const RECENT_MONTH_COUNT = 6;

/** The month or the calendar year that contains `month`. */
export interface ReportPeriod {
  unit: (typeof REPORT_UNITS)[number];
  month: IsoMonth;
}

export function getReportRange({unit, month}: ReportPeriod): DateRange {
  return getPeriodRange(`${month}-01`, unit);
}

export function addPeriods(
  {unit, month}: ReportPeriod,
  periodCount: number,
): ReportPeriod {
  const monthsPerPeriod = unit === 'year' ? MONTHS_PER_YEAR : 1;
  return {unit, month: addMonths(month, periodCount * monthsPerPeriod)};
}

/** Lists the months of a year, or a month after the five before it. */
export function listTrendMonths(period: ReportPeriod): IsoMonth[] {
  const lastMonth = getMonth(getReportRange(period).endDate);
  const length = period.unit === 'year' ? MONTHS_PER_YEAR : RECENT_MONTH_COUNT;
  return Array.from({length}, (_, index) =>
    addMonths(lastMonth, index + 1 - length),
  );
}

/** Returns the last of the ascending `months` up to `targetMonth`, or else the first one after it. */
export function findMonthWithEntries(
  months: readonly IsoMonth[],
  targetMonth: IsoMonth,
): IsoMonth | undefined {
  return months.filter(month => month <= targetMonth).at(-1) ?? months[0];
}
