import NetInfo from '@react-native-community/netinfo';
import type { CancelTimer, Clock, NetworkService } from '../types/services';

/** A handover between Wi-Fi and mobile data reports a short disconnection. */
const OFFLINE_DEBOUNCE_MS = 1500;

export const createNetworkService = (clock: Clock): NetworkService => {
  // The default reachability probe polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addListener: listener => {
      let wasOnline: boolean | undefined;
      let cancelOfflineTimer: CancelTimer | undefined;

      const reportState = (isOnline: boolean): void => {
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      };

      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        cancelOfflineTimer?.();
        // null means unknown, and then a request may still succeed.
        const isOnline = isConnected !== false;
        if (wasOnline && !isOnline) {
          cancelOfflineTimer = clock.setTimer(
            () => reportState(false),
            OFFLINE_DEBOUNCE_MS,
          );
        } else {
          reportState(isOnline);
        }
      });

      return () => {
        cancelOfflineTimer?.();
        unsubscribe();
      };
    },
  };
};
