import BootSplash from 'react-native-bootsplash';
import type { SplashService } from '../types/services';

export const createSplashService = (): SplashService => ({
  hideSplash: () => {
    void BootSplash.hide({ fade: true });
  },
});
