import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** A string is an ISO time, or a local calendar date as YYYY-MM-DD. */
type DateInput = string | number | Date;

const DAYS_PER_WEEK = 7;
const MAX_YEARLESS_AGE_DAYS = 180;

const parseDate = (date: DateInput): Date =>
  typeof date === 'string' ? parseISO(date) : new Date(date);

/** "9:41 AM" */
export const formatTime = (date: DateInput): string =>
  format(parseDate(date), 'p');

/** "Jan 5" */
export const formatMonthDay = (date: DateInput): string =>
  format(parseDate(date), 'MMM d');

/** "Mar 4, 2025" */
export const formatFullDate = (date: DateInput): string =>
  format(parseDate(date), 'PP');

/** "Tue, Jan 5" in the year of `nowMs`, otherwise "Mar 4, 2025". */
export const formatWeekdayDate = (date: DateInput, nowMs: number): string =>
  isSameYear(parseDate(date), nowMs)
    ? format(parseDate(date), 'EEE, MMM d')
    : formatFullDate(date);

/** "Today", "Yesterday", "Thu", "Jan 5" or "Mar 4, 2025", by age. */
export const formatRelativeDate = (
  date: DateInput,
  nowMs: number,
  t: TFunction,
): string => {
  const parsedDate = parseDate(date);
  const ageDays = differenceInCalendarDays(nowMs, parsedDate);
  if (ageDays === 0) {
    return t('common.today');
  }
  if (ageDays === 1) {
    return t('common.yesterday');
  }
  if (ageDays > 1 && ageDays < DAYS_PER_WEEK) {
    return format(parsedDate, 'EEE');
  }
  return isSameYear(parsedDate, nowMs)
    ? formatMonthDay(parsedDate)
    : formatFullDate(parsedDate);
};

/** As `formatRelativeDate`, but "Dec 30" or "Mar 2025" for a past year. */
export const formatShortRelativeDate = (
  date: DateInput,
  nowMs: number,
  t: TFunction,
): string => {
  const parsedDate = parseDate(date);
  if (isSameYear(parsedDate, nowMs)) {
    return formatRelativeDate(parsedDate, nowMs, t);
  }
  return differenceInCalendarDays(nowMs, parsedDate) <= MAX_YEARLESS_AGE_DAYS
    ? formatMonthDay(parsedDate)
    : format(parsedDate, 'MMM y');
};
