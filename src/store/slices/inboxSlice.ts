import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Deck, InboxQuery } from '../../types/deck';
import { accountConnected, accountRemoved, accountSelected } from '../events';

interface InboxState {
  deckByAccountId: Record<string, Deck>;
  query: InboxQuery;
}

const initialState: InboxState = { deckByAccountId: {}, query: 'everything' };

/** Holds subjects and snippets, so it must never be persisted. */
export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    deckChanged: (
      state,
      { payload }: PayloadAction<{ accountId: string; deck: Deck }>,
    ) => {
      state.deckByAccountId[payload.accountId] = payload.deck;
    },
    inboxQuerySelected: (state, { payload }: PayloadAction<InboxQuery>) => {
      state.query = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountRemoved, (state, { payload: accountId }) => {
        delete state.deckByAccountId[accountId];
      })
      .addMatcher(isAnyOf(accountConnected, accountSelected), state => {
        state.query = 'everything';
      }),
});

export const { deckChanged, inboxQuerySelected } = inboxSlice.actions;
