/** `index` wraps around at the end of `items`. */
export const getCyclicItem = <Item>(
  items: readonly Item[],
  index: number,
): Item => {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
};
