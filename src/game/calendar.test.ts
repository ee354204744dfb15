import { addCalendarDays, countElapsedDays, formatLocalDate } from './calendar';

test('the local date changes at local midnight', () => {
  const midnightMs = new Date(2027, 2, 5).getTime();

  expect(formatLocalDate(midnightMs - 1)).toBe('2027-03-04');
  expect(formatLocalDate(midnightMs)).toBe('2027-03-05');
});

test('elapsed days are negative when the end precedes the start', () => {
  expect(countElapsedDays('2027-01-01', '2026-12-30')).toBe(-2);
});

test('subtracting days counts the leap day', () => {
  expect(addCalendarDays('2028-03-01', -2)).toBe('2028-02-28');
});
