import { accountConnected } from '../store/events';
import {
  selectAccount,
  selectAccounts,
} from '../store/selectors/accountSelectors';
import { selectIsSigningIn } from '../store/selectors/statusSelectors';
import { noticePosted } from '../store/slices/noticesSlice';
import { statusChanged } from '../store/slices/statusSlice';
import { getRefreshHandleKey } from '../sync/AccessTokenProvider';
import type { Account } from '../types/account';
import { getFailureKind } from '../types/failure';
import type { AppThunk } from './AppThunk';

/** `denied` covers a cancel and a missing scope; `busy`, a sign-in in progress. */
export type ConnectResult = 'connected' | 'denied' | 'failed' | 'busy';

const signIn =
  (loginHint: string | undefined): AppThunk<Promise<Account | null>> =>
  async (dispatch, getState, extra) => {
    const authorization = await extra.signIn.requestAuthorization(loginHint);
    if (authorization === null) {
      return null;
    }
    const grant = await extra.authApi.exchangeCode(authorization);
    // The token's own profile decides whose grant it is, whatever the hint was.
    const profile = await extra.profileApi.getProfile(grant.accessToken);
    await extra.keychain.setSecret(
      getRefreshHandleKey(profile.id),
      grant.refreshHandle,
    );

    const { workers } = extra.getSyncServices();
    const worker =
      workers.getWorker(profile.id) ?? (await workers.addWorker(profile.id));
    worker.tokens.setAccessToken(grant);

    const connectedAt = new Date(extra.clock.now()).toISOString();
    const account: Account = {
      ...profile,
      addedAt: connectedAt,
      status: 'active',
    };
    const otherAccounts = selectAccounts(getState()).filter(
      ({ id }) => id !== account.id,
    );
    dispatch(
      accountConnected({
        account,
        accountCount: otherAccounts.length + 1,
        connectedAt,
      }),
    );
    return account;
  };

/** Adds an account, or reconnects `reconnectAccountId`, and makes it active. */
export const connectAccount =
  (
    reconnectAccountId: string | null = null,
  ): AppThunk<Promise<ConnectResult>> =>
  async (dispatch, getState) => {
    if (selectIsSigningIn(getState())) {
      return 'busy';
    }
    const expectedAccount = selectAccount(getState(), reconnectAccountId);
    dispatch(statusChanged({ isSigningIn: true }));
    try {
      const account = await dispatch(signIn(expectedAccount?.email));
      if (account && expectedAccount && account.id !== expectedAccount.id) {
        dispatch(
          noticePosted({
            kind: 'differentAccountConnected',
            email: account.email,
          }),
        );
      }
      return account ? 'connected' : 'denied';
    } catch (error) {
      return getFailureKind(error) === 'scope_denied' ? 'denied' : 'failed';
    } finally {
      dispatch(statusChanged({ isSigningIn: false }));
    }
  };
