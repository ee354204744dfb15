import { grantRevoked } from '../store/slices/accountsSlice';
import { getRefreshHandleKey } from '../sync/AccessTokenProvider';
import type { AppThunk } from './AppThunk';

const revokeGrant =
  (accountId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { authApi, keychain }) => {
    // A revoke ends the user's whole grant, so it must not follow a new sign-in.
    const isPending = (): boolean =>
      getState().accounts.pendingRevocationIds.includes(accountId) &&
      !getState().status.isSigningIn;
    const key = getRefreshHandleKey(accountId);
    const refreshHandle = await keychain.getSecret(key);
    if (refreshHandle !== null && isPending()) {
      await authApi.revokeGrant(refreshHandle);
    }
    if (isPending()) {
      await keychain.removeSecret(key);
      dispatch(grantRevoked(accountId));
    }
  };

/** Revokes the grants of removed accounts. One that fails stays pending. */
export const revokePendingGrants =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    await Promise.allSettled(
      getState().accounts.pendingRevocationIds.map(id =>
        dispatch(revokeGrant(id)),
      ),
    );
  };
