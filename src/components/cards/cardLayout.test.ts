import { calculateCardLayout, fitBulkContent } from './cardLayout';

const fitCard = (width: number, height: number, fontScale = 1) =>
  fitBulkContent(calculateCardLayout(width, height, fontScale), 3);

test('a regular card shows three subjects and the full sprite', () => {
  expect(fitCard(358, 392)).toMatchObject({ previewCount: 3, spriteScale: 10 });
});

test('large text drops the subjects before the sprite gets small', () => {
  expect(fitCard(358, 392, 1.5)).toMatchObject({
    previewCount: 0,
    spriteScale: 8,
  });
});

test('a card on a small phone also shrinks the sprite', () => {
  expect(fitCard(288, 220)).toMatchObject({ previewCount: 0, spriteScale: 4 });
});

test('a card shortened by a banner drops its chips to keep the count', () => {
  expect(fitCard(288, 165).hasChips).toBe(false);
});

test('text scales no further than the card’s height allows', () => {
  expect(calculateCardLayout(288, 215, 3).fontScale).toBe(1);
});
