import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

// Dates are YYYY-MM-DD strings. `Date.parse` reads them as UTC, where every day
// has 24 hours, so daylight saving time cannot affect the arithmetic.

/** The calendar date of `timestampMs` in the device's time zone. */
export const formatLocalDate = (timestampMs: number): string =>
  lightFormat(timestampMs, 'yyyy-MM-dd');

/** Negative when `endDate` precedes `startDate`; infinite without a `startDate`. */
export const countElapsedDays = (
  startDate: string | null,
  endDate: string,
): number =>
  startDate === null
    ? Infinity
    : (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;

export const addCalendarDays = (date: string, dayCount: number): string =>
  new Date(Date.parse(date) + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, date.length);
