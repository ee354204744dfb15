import type { Notice } from '../../types/notice';
import type { RootState } from '../rootReducer';
import type { UnsubscribePrompt } from '../slices/unsubscribeSlice';
import { selectAccount, selectActiveAccountId } from './accountSelectors';

export type ConnectionProblem =
  | 'offline'
  | 'reauthNeeded'
  | 'serverUnreachable';

const selectIsOnline = (state: RootState): boolean => state.status.isOnline;

export const selectIsSigningIn = (state: RootState): boolean =>
  state.status.isSigningIn;

export const selectHasWriteFailure = (state: RootState): boolean =>
  state.status.hasWriteFailure;

/** Why the account cannot reach Gmail, or null if it can. */
export const selectAccountProblem = (
  state: RootState,
  accountId: string | null,
): ConnectionProblem | null => {
  const account = selectAccount(state, accountId);
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (account?.status !== 'active') {
    return 'reauthNeeded';
  }
  return state.status.isAuthUnavailableByAccountId[account.id]
    ? 'serverUnreachable'
    : null;
};

/** Swipes are disabled unless this is null. */
export const selectConnectionProblem = (
  state: RootState,
): ConnectionProblem | null =>
  selectAccountProblem(state, selectActiveAccountId(state));

export const selectCurrentNotice = (
  state: RootState,
): (Notice & { id: number }) | undefined => state.notices.queue[0];

export const selectUnsubscribePrompt = (
  state: RootState,
): UnsubscribePrompt | undefined => state.unsubscribe[0];
