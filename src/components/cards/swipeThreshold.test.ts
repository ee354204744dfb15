import { getReleasedSwipe } from './swipeThreshold';

const CARD_WIDTH = 300;

const releaseDrag = (fields: object) =>
  getReleasedSwipe(
    { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...fields },
    CARD_WIDTH,
  );

test.each([
  ['archive', { translationX: -90 }],
  ['delete', { translationY: -90 }],
  ['keep', { translationX: 90 }],
])('a drag of 30%% of the width commits %s', (expectedType, drag) => {
  expect(releaseDrag(drag)).toBe(expectedType);
});

test('a fling commits from 60 points', () => {
  expect(releaseDrag({ translationX: -60, velocityX: -900 })).toBe('archive');
});

test('a curved swipe commits along its dominant axis', () => {
  expect(releaseDrag({ translationX: -140, translationY: -100 })).toBe(
    'archive',
  );
});

test.each([
  ['a slow drag below the threshold', { translationX: -89 }],
  ['a light touch, however fast', { translationY: -59, velocityY: -5000 }],
  ['a fling back toward the centre', { translationX: -70, velocityX: 2000 }],
  ['a diagonal drag', { translationX: -200, translationY: -200 }],
  ['a downward drag', { translationY: 400, velocityY: 2000 }],
])('%s commits nothing', (_description, drag) => {
  expect(releaseDrag(drag)).toBeNull();
});
