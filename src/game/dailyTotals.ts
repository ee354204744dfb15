import { addCalendarDays } from './calendar';
import { adjustCounter, type Sign } from './counters';

export const CHART_DAY_COUNT = 30;
/** Exceeds `CHART_DAY_COUNT` because stored dates can be ahead of the device's date. */
const MAX_STORED_DATE_COUNT = 40;

/** Cleaned messages by YYYY-MM-DD date. A date with none has no entry. */
export type DailyTotals = Record<string, number>;

export interface DailyTotal {
  date: string;
  cleanedCount: number;
}

/** Adjusts one date and retains the newest `MAX_STORED_DATE_COUNT` entries. */
export const adjustDailyTotals = (
  dailyTotals: DailyTotals,
  { date, cleanedCount }: DailyTotal,
  sign: Sign,
): DailyTotals => {
  if (cleanedCount === 0) {
    return dailyTotals;
  }
  const entries = Object.entries({
    ...dailyTotals,
    [date]: adjustCounter(dailyTotals[date] ?? 0, cleanedCount, sign),
  });
  return Object.fromEntries(
    entries
      .filter(([, count]) => count > 0)
      .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? -1 : 1))
      .slice(-MAX_STORED_DATE_COUNT),
  );
};

/** The `CHART_DAY_COUNT` days that end on `currentDate`, oldest first. */
export const listRecentDailyTotals = (
  dailyTotals: DailyTotals,
  currentDate: string,
): DailyTotal[] =>
  Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const date = addCalendarDays(currentDate, index + 1 - CHART_DAY_COUNT);
    return { date, cleanedCount: dailyTotals[date] ?? 0 };
  });
