const getHaltonValue = (index: number, base: number): number =>
  index === 0
    ? 0
    : ((index % base) + getHaltonValue(Math.floor(index / base), base)) / base;

/** Returns a Halton sequence: irregular but repeatable points in a unit square. */
export const createScatterPoints = (
  count: number,
): { x: number; y: number }[] =>
  Array.from({ length: count }, (_, index) => ({
    x: getHaltonValue(index + 1, 2),
    y: getHaltonValue(index + 1, 3),
  }));
