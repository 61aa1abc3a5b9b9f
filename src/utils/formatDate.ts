import { format } from 'date-fns/format';
import type { DateRange, IsoDate, IsoMonth } from '@/types/primitives';
import { getMonthOfDate, toLocalDate } from './dates';

const DATE_FORMATS = {
  day: 'd',
  dayMonth: 'd MMM',
  dayLongMonth: 'd MMMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  weekdayDayMonthYear: 'EEE d MMM yyyy',
} as const;

const MONTH_FORMATS = {
  month: 'MMM',
  longMonth: 'MMMM',
  monthYear: 'MMM yyyy',
  longMonthYear: 'MMMM yyyy',
} as const;

export function formatDate(date: IsoDate, style: keyof typeof DATE_FORMATS = 'dayMonth'): string {
  return format(toLocalDate(date), DATE_FORMATS[style]);
}

export function formatMonth(
  month: IsoMonth,
  style: keyof typeof MONTH_FORMATS = 'monthYear',
): string {
  return format(toLocalDate(`${month}-01`), MONTH_FORMATS[style]);
}

/** Omits the parts of `start` that it shares with `end`: `1 – 30 Nov 2026`. */
export function formatDateRange({ start, end }: DateRange): string {
  const endText = formatDate(end, 'dayMonthYear');
  if (start === end) {
    return endText;
  }
  if (getMonthOfDate(start) === getMonthOfDate(end)) {
    return `${formatDate(start, 'day')} – ${endText}`;
  }
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${formatDate(start, isSameYear ? 'dayMonth' : 'dayMonthYear')} – ${endText}`;
}
