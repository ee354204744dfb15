import BTree, { simpleComparator } from 'sorted-btree';

/** Compared left to right, lowest first. The string is unique to the item. */
export type Rank = [number, number, string];

const compareRanks = (first: Rank, second: Rank): number =>
  first[0] - second[0] ||
  first[1] - second[1] ||
  simpleComparator(first[2], second[2]);

/** A sorted set in which changing an item's rank takes logarithmic time. */
export class RankedSet<Item> {
  private readonly itemByRank = new BTree<Rank, Item>(undefined, compareRanks);
  private readonly rankByItem = new Map<Item, Rank>();

  get size(): number {
    return this.rankByItem.size;
  }

  has(item: Item): boolean {
    return this.rankByItem.has(item);
  }

  /** Adds or moves `item`; a null `rank` removes it. */
  setRank(item: Item, rank: Rank | null): void {
    const previousRank = this.rankByItem.get(item);
    if (previousRank) {
      this.itemByRank.delete(previousRank);
      this.rankByItem.delete(item);
    }
    if (rank) {
      this.itemByRank.set(rank, item);
      this.rankByItem.set(item, rank);
    }
  }

  getFirstItems(count: number): Item[] {
    const items: Item[] = [];
    for (const item of this.itemByRank.values()) {
      if (items.length === count) {
        break;
      }
      items.push(item);
    }
    return items;
  }
}
