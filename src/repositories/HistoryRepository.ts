import type { Action } from '../types/action';
import type { KeyValueStorage } from '../types/services';
import { HISTORY_PREFIX } from './storageKeys';

const PAGE_SIZE = 100;

export const getPageIndex = (sequence: number): number =>
  Math.floor(sequence / PAGE_SIZE);

/** Older history rows, paged by sequence. Its calls must not overlap. */
export class HistoryRepository {
  constructor(private readonly storage: KeyValueStorage) {}

  async readPage(pageIndex: number): Promise<Action[]> {
    const value = await this.storage.getItem(HISTORY_PREFIX + pageIndex);
    return JSON.parse(value ?? '[]');
  }

  /** Adds the rows to their pages, replacing earlier copies. */
  async saveRows(rows: Action[]): Promise<void> {
    const savedIds = new Set(rows.map(({ id }) => id));
    const pageIndexes = new Set(rows.map(row => getPageIndex(row.sequence)));
    for (const pageIndex of pageIndexes) {
      await this.updatePage(pageIndex, storedRows => [
        ...storedRows.filter(({ id }) => !savedIds.has(id)),
        ...rows.filter(row => getPageIndex(row.sequence) === pageIndex),
      ]);
    }
  }

  async removeAccountRows(accountId: string): Promise<void> {
    const pageIndexes = (await this.storage.getAllKeys())
      .filter(key => key.startsWith(HISTORY_PREFIX))
      .map(key => Number(key.slice(HISTORY_PREFIX.length)));
    for (const pageIndex of pageIndexes) {
      await this.updatePage(pageIndex, rows =>
        rows.filter(row => row.accountId !== accountId),
      );
    }
  }

  private async updatePage(
    pageIndex: number,
    transformRows: (rows: Action[]) => Action[],
  ): Promise<void> {
    const rows = transformRows(await this.readPage(pageIndex));
    await this.storage.setItem(
      HISTORY_PREFIX + pageIndex,
      JSON.stringify(rows),
    );
  }
}
