import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { AppStateService } from '../types/services';

const isForegroundStatus = (status: AppStateStatus): boolean =>
  status !== 'background';

export const createAppStateService = (): AppStateService => ({
  isForeground: () => isForegroundStatus(AppState.currentState),
  addListener: listener => {
    let wasForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const isForeground = isForegroundStatus(status);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
});
