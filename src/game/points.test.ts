import { calculatePoints } from './points';

test.each([
  ['keep', 1, 1],
  ['archive', 1, 2],
  ['delete', 1, 2],
  ['archive', 12, 24],
  ['unsubscribe', 87, 184],
] as const)(
  '%s of %i messages earns %i points',
  (type, messageCount, expectedPoints) => {
    expect(calculatePoints(type, messageCount)).toBe(expectedPoints);
  },
);

test('a bulk keep earns one point', () => {
  expect(calculatePoints('keep', 300)).toBe(1);
});

test('a bulk action is capped at 200 points', () => {
  expect(calculatePoints('delete', 101)).toBe(200);
});

test('the cap includes the unsubscribe bonus', () => {
  expect(calculatePoints('unsubscribe', 96)).toBe(200);
});

test('an archive that moved no message earns nothing', () => {
  expect(calculatePoints('archive', 0)).toBe(0);
});
