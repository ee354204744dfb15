import {
  getPageIndex,
  HistoryRepository,
} from '../repositories/HistoryRepository';
import {
  HISTORY_PREFIX,
  removeKeysByPrefix,
} from '../repositories/storageKeys';
import type { PersistentStore } from '../store/createStore';
import {
  selectRecentAction,
  selectRecentActions,
} from '../store/selectors/actionSelectors';
import {
  matchesHistoryFilter,
  selectHasOlderHistory,
  selectHistoryFilter,
  selectOldestLoadedPageIndex,
  selectRecentPageIndex,
} from '../store/selectors/historySelectors';
import { actionsPagedOut } from '../store/slices/actionsSlice';
import {
  historyLoadFailed,
  historyLoadStarted,
  historyPagesLoaded,
} from '../store/slices/historySlice';
import type { Action, HistoryFilter } from '../types/action';
import type { KeyValueStorage } from '../types/services';
import { canRetry, canUndo, isUnsettled } from '../utils/actionState';
import { Mutex } from '../utils/Mutex';

/** One load reads pages until it has this many matching rows. */
const MIN_ROWS_PER_LOAD = 30;

/** Whether the action queue still needs the row. */
const isOpen = (action: Action): boolean =>
  action.state === 'failed'
    ? canRetry(action) || canUndo(action)
    : isUnsettled(action);

/** Moves history rows between the store and the stored pages. */
export class HistoryPager {
  private readonly mutex = new Mutex();
  private readonly repository: HistoryRepository;
  private checkedRows: Action[] = [];

  constructor(
    private readonly store: PersistentStore,
    private readonly storage: KeyValueStorage,
  ) {
    this.repository = new HistoryRepository(storage);
  }

  syncWithStore(): void {
    const rows = selectRecentActions(this.store.getState());
    if (rows !== this.checkedRows) {
      this.checkedRows = rows;
      // After a failure the rows stay in the store until the next change.
      this.mutex.runExclusive(() => this.pageOutRows()).catch(() => undefined);
    }
  }

  async loadOlderRows(): Promise<void> {
    const state = this.store.getState();
    if (state.history.status === 'loading' || !selectHasOlderHistory(state)) {
      return;
    }
    const filter = selectHistoryFilter(state);
    this.store.dispatch(historyLoadStarted());
    await this.mutex.runExclusive(async () => {
      const event = await this.readOlderPages(filter).then(
        historyPagesLoaded,
        () => historyLoadFailed(),
      );
      if (this.isCurrentFilter(filter)) {
        this.store.dispatch(event);
      }
    });
  }

  removeAccountRows(accountId: string): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.repository.removeAccountRows(accountId),
    );
  }

  removeAllRows(): Promise<void> {
    return this.mutex.runExclusive(() =>
      removeKeysByPrefix(this.storage, [HISTORY_PREFIX]),
    );
  }

  private async pageOutRows(): Promise<void> {
    const recentPageIndex = selectRecentPageIndex(this.store.getState());
    const rows = selectRecentActions(this.store.getState()).filter(
      row => getPageIndex(row.sequence) < recentPageIndex && !isOpen(row),
    );
    if (rows.length > 0) {
      await this.repository.saveRows(rows);
      // A row that changed during the write stays in the store.
      const state = this.store.getState();
      this.store.dispatch(
        actionsPagedOut(
          rows.filter(row => selectRecentAction(state, row.id) === row),
        ),
      );
    }
  }

  private isCurrentFilter(filter: HistoryFilter): boolean {
    return filter === selectHistoryFilter(this.store.getState());
  }

  private async readOlderPages(filter: HistoryFilter): Promise<{
    rows: Action[];
    oldestPageIndex: number;
  }> {
    const state = this.store.getState();
    const { firstSequence } = state.actions;
    const isShown = (row: Action): boolean =>
      row.sequence >= firstSequence && matchesHistoryFilter(row, filter);
    const rows: Action[] = [];
    let pageIndex = selectOldestLoadedPageIndex(state);
    while (
      pageIndex > getPageIndex(firstSequence) &&
      rows.length < MIN_ROWS_PER_LOAD &&
      this.isCurrentFilter(filter)
    ) {
      pageIndex -= 1;
      rows.push(...(await this.repository.readPage(pageIndex)).filter(isShown));
    }
    return { rows, oldestPageIndex: pageIndex };
  }
}
