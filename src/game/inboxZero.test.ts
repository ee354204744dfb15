import { INITIAL_GAME_STATE } from './gameState';
import { advanceInboxZeroLog } from './inboxZero';

const buildLog = (...dates: string[]) =>
  dates.reduce(advanceInboxZeroLog, INITIAL_GAME_STATE.inboxZeroLog);

test('two inbox zeros on one date count twice but are one streak day', () => {
  expect(buildLog('2027-01-09', '2027-01-09')).toMatchObject({
    count: 2,
    currentStreak: 1,
  });
});

test('a missed day restarts the streak and preserves the longest one', () => {
  expect(buildLog('2027-01-09', '2027-01-10', '2027-01-12')).toMatchObject({
    currentStreak: 1,
    longestStreak: 2,
  });
});
