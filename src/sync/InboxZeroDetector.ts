import type { PersistentStore } from '../store/createStore';
import { inboxZeroReached } from '../store/events';
import {
  selectRecentAction,
  selectRecentActions,
} from '../store/selectors/actionSelectors';
import type { Clock } from '../types/services';
import { isUnsettled } from '../utils/actionState';

/**
 * Reports each time that the user's own actions empty an account's inbox. A
 * scan that merely finds it empty does not count, nor does redoing an undo.
 */
export class InboxZeroDetector {
  /** Actions that were unsettled at some time since the last card left. */
  private readonly finalActionIds = new Set<string>();
  private status: 'uncounted' | 'counted' | 'refilledByUndo' = 'uncounted';

  constructor(
    private readonly accountId: string,
    private readonly store: PersistentStore,
    private readonly clock: Clock,
  ) {}

  syncWithStore(): void {
    const state = this.store.getState();
    const deck = state.inbox.deckByAccountId[this.accountId];
    if (!deck || deck.bulkSenderCount + deck.soloMessageCount > 0) {
      this.finalActionIds.clear();
      if (this.status === 'counted') {
        this.status = 'uncounted';
      }
      return;
    }
    const unsettledActions = selectRecentActions(state).filter(
      action => action.accountId === this.accountId && isUnsettled(action),
    );
    unsettledActions.forEach(({ id }) => this.finalActionIds.add(id));
    if (
      this.status === 'counted' &&
      unsettledActions.some(action => action.isUndoRequested)
    ) {
      this.status = 'refilledByUndo';
    }
    const isEmpty =
      deck.isExhausted &&
      unsettledActions.length === 0 &&
      state.inbox.query === 'everything' &&
      state.accounts.activeAccountId === this.accountId;
    if (
      isEmpty &&
      [...this.finalActionIds].some(
        id => selectRecentAction(state, id)?.state === 'done',
      )
    ) {
      this.recordEmptying();
    }
  }

  private recordEmptying(): void {
    const isNew = this.status === 'uncounted';
    this.status = 'counted';
    this.finalActionIds.clear();
    if (isNew) {
      this.store.dispatch(
        inboxZeroReached({
          accountId: this.accountId,
          reachedAt: new Date(this.clock.now()).toISOString(),
        }),
      );
    }
  }
}
