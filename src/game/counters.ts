/** 1 adds a contribution, -1 subtracts it. */
export type Sign = 1 | -1;

/** Returns `total + sign * amount`, with a floor of 0. */
export const adjustCounter = (
  total: number,
  amount: number,
  sign: Sign,
): number => Math.max(0, total + sign * amount);

/** Applies `adjustCounter` to each key. */
export const adjustCounters = <Key extends string>(
  totals: Record<Key, number>,
  amounts: Record<Key, number>,
  sign: Sign,
): Record<Key, number> => {
  const adjustedTotals = { ...totals };
  for (const key in amounts) {
    adjustedTotals[key] = adjustCounter(totals[key], amounts[key], sign);
  }
  return adjustedTotals;
};

/** Replaces each entry of `maxima` that `values` exceeds. */
export const raiseMaxima = <Key extends string>(
  maxima: Record<Key, number>,
  values: Partial<Record<NoInfer<Key>, number>>,
): Record<Key, number> => {
  const raisedMaxima = { ...maxima };
  for (const key in maxima) {
    raisedMaxima[key] = Math.max(maxima[key], values[key] ?? 0);
  }
  return raisedMaxima;
};
