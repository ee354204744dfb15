import { calculateChartLayout } from './chartLayout';

test.each([
  [0, 10],
  [11, 12],
  [100, 100],
  [112, 120],
  [801, 1000],
  [19500, 20000],
])('a maximum of %i gives an axis up to %i', (maxValue, expectedAxisMax) => {
  expect(calculateChartLayout(320, maxValue).axisMax).toBe(expectedAxisMax);
});
