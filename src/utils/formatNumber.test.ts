import { formatSize } from './formatNumber';

test.each([
  [12, '1 KB'],
  [86_016, '84 KB'],
  [5_452_595, '5.2 MB'],
  [2_147_483_648, '2,048 MB'],
])('%i bytes read "%s"', (sizeBytes, expectedText) => {
  expect(formatSize(sizeBytes)).toBe(expectedText);
});
