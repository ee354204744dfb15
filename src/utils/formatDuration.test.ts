import { createI18n } from '../i18n/createI18n';
import { formatDuration, formatMinutesAndSeconds } from './formatDuration';

test.each([
  [0, '1 s'],
  [59_000, '59 s'],
  [59_001, '1 min'],
  [3_900_000, '1 h 5 min'],
])('%i ms left reads "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs, createI18n().t)).toBe(expectedText);
});

test('rounded seconds carry into the minutes', () => {
  expect(formatMinutesAndSeconds(119_600)).toBe('2:00');
});
