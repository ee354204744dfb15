import { addCalendarDays } from './calendar';
import { adjustDailyTotals, listRecentDailyTotals } from './dailyTotals';

test('the recent totals are the 30 days up to the current date', () => {
  const days = listRecentDailyTotals(
    { '2026-12-10': 5, '2027-01-09': 112 },
    '2027-01-09',
  );

  expect(days).toHaveLength(30);
  expect(days[0]).toEqual({ date: '2026-12-11', cleanedCount: 0 });
  expect(days[29]).toEqual({ date: '2027-01-09', cleanedCount: 112 });
});

test('a year of play retains only the newest 40 dates', () => {
  const dates = Array.from({ length: 365 }, (_, index) =>
    addCalendarDays('2027-01-01', index),
  );

  const dailyTotals = dates.reduce(
    (totals, date) => adjustDailyTotals(totals, { date, cleanedCount: 1 }, 1),
    {},
  );

  expect(Object.keys(dailyTotals)).toEqual(dates.slice(-40));
});

test('subtracting from a date that is no longer stored changes nothing', () => {
  const dailyTotals = { '2027-01-09': 3 };
  const undoneTotal = { date: '2026-05-01', cleanedCount: 12 };

  expect(adjustDailyTotals(dailyTotals, undoneTotal, -1)).toEqual(dailyTotals);
});
