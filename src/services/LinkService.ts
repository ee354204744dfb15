import { Linking } from 'react-native';
import type { LinkService } from '../types/services';

export const createLinkService = (): LinkService => ({
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
});
