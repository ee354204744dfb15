import type { Deck, InboxQuery } from '../../types/deck';
import type { RootState } from '../rootReducer';
import { selectActiveAccountId } from './accountSelectors';

/** The active account's deck; undefined only when there is no account. */
export const selectDeck = (state: RootState): Deck | undefined => {
  const accountId = selectActiveAccountId(state);
  return accountId === null
    ? undefined
    : state.inbox.deckByAccountId[accountId];
};

export const selectInboxQuery = (state: RootState): InboxQuery =>
  state.inbox.query;
