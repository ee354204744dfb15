import {
  advanceStreak,
  getActiveStreak,
  listShieldEvents,
  type Streak,
} from './streak';

const buildStreak = (fields: Partial<Streak> = {}): Streak => ({
  currentStreak: 3,
  longestStreak: fields.currentStreak ?? 3,
  shields: 0,
  lastActiveDate: '2027-01-10',
  ...fields,
});

const formatZonedDate = (time: string, timeZone: string) =>
  new Date(time).toLocaleDateString('sv-SE', { timeZone });

describe('advanceStreak', () => {
  test('the first action ever starts a streak of 1', () => {
    const streak = buildStreak({ currentStreak: 0, lastActiveDate: null });

    expect(advanceStreak(streak, '2027-01-10')).toEqual({
      currentStreak: 1,
      longestStreak: 1,
      shields: 0,
      lastActiveDate: '2027-01-10',
    });
  });

  test('a second action on the same day changes nothing', () => {
    const streak = buildStreak({ currentStreak: 7, shields: 1 });

    expect(advanceStreak(streak, '2027-01-10')).toEqual(streak);
  });

  test.each([
    ['an ordinary night', '2027-01-10', '2027-01-11'],
    ['the year boundary', '2026-12-31', '2027-01-01'],
    ['the start of a leap day', '2028-02-28', '2028-02-29'],
    ['the end of a leap day', '2028-02-29', '2028-03-01'],
    ['the end of February in a common year', '2027-02-28', '2027-03-01'],
  ])('the streak continues over %s', (_, lastActiveDate, currentDate) => {
    const streak = buildStreak({ lastActiveDate });

    expect(advanceStreak(streak, currentDate).currentStreak).toBe(4);
  });

  test('a skipped leap day is a missed day', () => {
    const streak = buildStreak({ lastActiveDate: '2028-02-28' });

    expect(advanceStreak(streak, '2028-03-01').currentStreak).toBe(1);
  });

  test.each([
    [
      'the 23-hour day in spring',
      '2027-03-14T00:00-05:00',
      '2027-03-15T00:00-04:00',
    ],
    [
      'the 25-hour day in autumn',
      '2027-11-07T00:00-04:00',
      '2027-11-08T23:59-05:00',
    ],
  ])('the streak continues over %s', (_, previousTime, currentTime) => {
    const lastActiveDate = formatZonedDate(previousTime, 'America/New_York');
    const currentDate = formatZonedDate(currentTime, 'America/New_York');

    const streak = advanceStreak(buildStreak({ lastActiveDate }), currentDate);

    expect(streak.currentStreak).toBe(4);
  });

  test('travel west to an earlier date changes nothing', () => {
    const lastActiveDate = formatZonedDate('2027-01-10T16:00Z', 'Asia/Tokyo');
    const arrivalDate = formatZonedDate(
      '2027-01-11T01:00Z',
      'Pacific/Honolulu',
    );
    const streak = buildStreak({ lastActiveDate });

    expect(advanceStreak(streak, arrivalDate)).toEqual(streak);
  });

  test('travel east to the next date continues the streak within hours', () => {
    const lastActiveDate = formatZonedDate(
      '2027-01-10T18:00Z',
      'Pacific/Honolulu',
    );
    const arrivalDate = formatZonedDate('2027-01-11T03:00Z', 'Asia/Tokyo');

    const streak = advanceStreak(buildStreak({ lastActiveDate }), arrivalDate);

    expect(streak.currentStreak).toBe(4);
  });

  test('a shield covers one missed day', () => {
    const streak = buildStreak({ currentStreak: 8, shields: 1 });

    expect(advanceStreak(streak, '2027-01-12')).toMatchObject({
      currentStreak: 9,
      shields: 0,
    });
  });

  test('two missed days reset the streak without spending a shield', () => {
    const streak = buildStreak({ shields: 3 });

    expect(advanceStreak(streak, '2027-01-13')).toMatchObject({
      currentStreak: 1,
      shields: 3,
    });
  });

  test('a reset preserves the longest streak', () => {
    const streak = buildStreak({ currentStreak: 5 });

    expect(advanceStreak(streak, '2027-01-12')).toMatchObject({
      currentStreak: 1,
      longestStreak: 5,
    });
  });

  test.each([
    [6, 0],
    [7, 1],
    [8, 0],
    [14, 1],
  ])('day %i earns %i shields', (dayNumber, expectedCount) => {
    const streak = buildStreak({ currentStreak: dayNumber - 1 });

    expect(advanceStreak(streak, '2027-01-11').shields).toBe(expectedCount);
  });

  test('shields are capped at 3', () => {
    const streak = buildStreak({ currentStreak: 27, shields: 3 });

    expect(advanceStreak(streak, '2027-01-11').shields).toBe(3);
  });
});

describe('getActiveStreak', () => {
  test('a streak that a shield can save keeps its value', () => {
    expect(getActiveStreak(buildStreak({ shields: 1 }), '2027-01-12')).toBe(3);
  });

  test('a streak that cannot be saved is 0', () => {
    expect(getActiveStreak(buildStreak(), '2027-01-12')).toBe(0);
  });
});

describe('listShieldEvents', () => {
  test('a seventh day that a shield saved reports both events', () => {
    const streak = buildStreak({ currentStreak: 13, shields: 1 });

    expect(listShieldEvents(streak, '2027-01-12')).toEqual([
      'consumed',
      'earned',
    ]);
  });

  test('a seventh day at the cap reports nothing', () => {
    const streak = buildStreak({ currentStreak: 27, shields: 3 });

    expect(listShieldEvents(streak, '2027-01-11')).toEqual([]);
  });
});
