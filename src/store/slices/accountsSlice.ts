import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../types/account';
import { accountConnected, accountRemoved, accountSelected } from '../events';

interface AccountsState {
  list: Account[];
  activeAccountId: string | null;
  /** Removed accounts whose grant has not been revoked yet. */
  pendingRevocationIds: string[];
}

const initialState: AccountsState = {
  list: [],
  activeAccountId: null,
  pendingRevocationIds: [],
};

const dropRevocation = (state: AccountsState, accountId: string): void => {
  state.pendingRevocationIds = state.pendingRevocationIds.filter(
    id => id !== accountId,
  );
};

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState,
  reducers: {
    accessRefused: (state, { payload: accountId }: PayloadAction<string>) => {
      const account = state.list.find(({ id }) => id === accountId);
      if (account) {
        account.status = 'reauth_needed';
      }
    },
    grantRevoked: (state, { payload: accountId }: PayloadAction<string>) => {
      dropRevocation(state, accountId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountConnected, (state, { payload: { account } }) => {
        const existing = state.list.find(({ id }) => id === account.id);
        if (existing) {
          Object.assign(existing, { ...account, addedAt: existing.addedAt });
        } else {
          state.list.push(account);
        }
        state.activeAccountId = account.id;
        dropRevocation(state, account.id);
      })
      .addCase(accountSelected, (state, { payload: accountId }) => {
        state.activeAccountId = accountId;
      })
      .addCase(accountRemoved, (state, { payload: accountId }) => {
        state.list = state.list.filter(({ id }) => id !== accountId);
        state.pendingRevocationIds.push(accountId);
        if (state.activeAccountId === accountId) {
          state.activeAccountId = state.list[0]?.id ?? null;
        }
      }),
});

export const { accessRefused, grantRevoked } = accountsSlice.actions;
