import { statusChanged } from '../store/slices/statusSlice';
import type { RemoveListener } from '../types/services';
import type { AppThunk } from './AppThunk';
import { retryConnection } from './retryConnection';
import { revokePendingGrants } from './revokePendingGrants';

/** Mirrors the network and foreground states in the store. */
export const trackDeviceStatus =
  (): AppThunk<RemoveListener> =>
  (dispatch, _getState, { network, appState }) => {
    const removeNetworkListener = network.addListener(isOnline => {
      dispatch(statusChanged({ isOnline }));
      if (isOnline) {
        void dispatch(retryConnection());
        void dispatch(revokePendingGrants());
      }
    });
    const removeAppStateListener = appState.addListener(isForeground => {
      dispatch(statusChanged({ isForeground }));
    });
    dispatch(statusChanged({ isForeground: appState.isForeground() }));
    return () => {
      removeNetworkListener();
      removeAppStateListener();
    };
  };
