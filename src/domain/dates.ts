/**
 * Calendar dates are ISO strings. They sort as text and carry no time zone;
 * only `toLocalDate` converts an instant to one.
 */
import moment from 'moment';

/** `YYYY-MM-DD`. */
export type IsoDate = string;

/** `YYYY-MM`. */
export type IsoMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Contains every valid IsoDate. */
export const ALL_DATES: DateRange = {
  startDate: '1000-01-01',
  endDate: '9999-12-31',
};

export const DATE_FORMATS = [
  'MMM D, YYYY',
  'D MMM YYYY',
  'MM/DD/YYYY',
  'DD/MM/YYYY',
  'YYYY-MM-DD',
] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export type PeriodUnit = 'month' | 'quarter' | 'year';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const ISO_DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAY_COUNT = 28;
const MILLISECONDS_PER_DAY = 86_400_000;

function countDaysInMonth(month: IsoMonth): number {
  return new Date(
    Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0),
  ).getUTCDate();
}

export function isIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) {
    return false;
  }
  const day = Number(text.slice(8));
  return (
    day <= SHORTEST_MONTH_DAY_COUNT || day <= countDaysInMonth(getMonth(text))
  );
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): IsoDate {
  return moment(instant).format(ISO_DATE_FORMAT);
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthRange(month: IsoMonth): DateRange {
  return {
    startDate: `${month}-01`,
    endDate: `${month}-${countDaysInMonth(month)}`,
  };
}

/** Returns the calendar period `offset` periods after the one that contains `date`. */
export function getPeriodRange(
  date: IsoDate,
  unit: PeriodUnit,
  offset = 0,
): DateRange {
  const start = moment.utc(date).startOf(unit).add(offset, unit);
  return {
    startDate: start.format(ISO_DATE_FORMAT),
    endDate: start.clone().endOf(unit).format(ISO_DATE_FORMAT),
  };
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date((toEpochDay(date) + dayCount) * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

/** The result is empty (its start follows its end) when the ranges do not overlap. */
export function intersectRanges(
  first: DateRange,
  second: DateRange = ALL_DATES,
): DateRange {
  return {
    startDate:
      first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(getPeriodRange(`${month}-01`, 'month', monthCount).startDate);
}
