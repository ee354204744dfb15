import { createI18n } from '../i18n/createI18n';
import { formatRelativeDate } from './formatDate';

const NOW_MS = new Date('2027-01-12T00:30:00').getTime();

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11T23:59:00', 'Yesterday'],
  ['2027-01-06T12:00:00', 'Wed'],
  ['2027-01-05T12:00:00', 'Jan 5'],
  ['2027-01-14T12:00:00', 'Jan 14'],
  ['2026-12-31T12:00:00', 'Dec 31, 2026'],
])('on January 12, %s reads "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, NOW_MS, createI18n().t)).toBe(expectedText);
});
