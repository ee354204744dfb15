import type { Account } from '../../types/account';
import type { RootState } from '../rootReducer';

export const selectAccounts = (state: RootState): Account[] =>
  state.accounts.list;

export const selectActiveAccountId = (state: RootState): string | null =>
  state.accounts.activeAccountId;

export const selectAccount = (
  state: RootState,
  accountId: string | null,
): Account | undefined =>
  selectAccounts(state).find(({ id }) => id === accountId);

export const selectActiveAccount = (state: RootState): Account | undefined =>
  selectAccount(state, selectActiveAccountId(state));
