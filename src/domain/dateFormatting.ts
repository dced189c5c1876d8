import moment from 'moment';
import type {DateFormat, DateRange, IsoDate, IsoMonth} from './dates';

const MAX_CACHE_SIZE = 500;
const formattedDateCache = new Map<string, string>();

/** Formats `date` with a moment pattern. Cached, because adjacent rows repeat dates and moment is slow on Hermes. */
export function formatDate(date: IsoDate, pattern: string): string {
  const cacheKey = date + pattern;
  let text = formattedDateCache.get(cacheKey);
  if (text === undefined) {
    if (formattedDateCache.size >= MAX_CACHE_SIZE) {
      formattedDateCache.clear();
    }
    text = moment.utc(Date.parse(date)).format(pattern);
    formattedDateCache.set(cacheKey, text);
  }
  return text;
}

/** Formats the day and month name in the order of `dateFormat`: "Mar 8" or "8 Mar". */
export function formatShortDate(date: IsoDate, dateFormat: DateFormat): string {
  return formatDate(date, dateFormat.startsWith('D') ? 'D MMM' : 'MMM D');
}

export function formatMonth(month: IsoMonth): string {
  return formatDate(`${month}-01`, 'MMMM YYYY');
}

export function formatDateRange(
  {startDate, endDate}: DateRange,
  dateFormat: DateFormat,
): string {
  const startText = formatDate(startDate, dateFormat);
  return startDate === endDate
    ? startText
    : `${startText} – ${formatDate(endDate, dateFormat)}`;
}
