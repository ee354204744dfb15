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
 * scan that merely finds it empty does not count.
 */
export class InboxZeroDetector {
  /** Actions that were unsettled at some time since the last card left. */
  private readonly finalActionIds = new Set<string>();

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
      return;
    }
    const unsettledActions = selectRecentActions(state).filter(
      action => action.accountId === this.accountId && isUnsettled(action),
    );
    unsettledActions.forEach(({ id }) => this.finalActionIds.add(id));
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
      this.finalActionIds.clear();
      this.store.dispatch(
        inboxZeroReached({
          accountId: this.accountId,
          reachedAt: new Date(this.clock.now()).toISOString(),
        }),
      );
    }
  }
}
