import { getLevel, getLevelProgress, getNextLevel } from './levels';

test('a new player is at level 1', () => {
  expect(getLevel(0).id).toBe('rookie');
});

test.each([
  [2, 250],
  [3, 1000],
  [4, 3000],
  [5, 8000],
  [6, 20000],
])('level %i starts at %i points', (levelNumber, minPoints) => {
  expect(getLevel(minPoints - 1).number).toBe(levelNumber - 1);
  expect(getLevel(minPoints).number).toBe(levelNumber);
});

test('progress is measured from the start of the current level', () => {
  expect(getLevelProgress(2000)).toBe(0.5);
});

test('the top level has no next level', () => {
  expect(getNextLevel(getLevel(123456))).toBeNull();
});

test('progress stays complete at the top level', () => {
  expect(getLevelProgress(123456)).toBe(1);
});
