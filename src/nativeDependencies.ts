import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AxiosAdapter } from 'axios';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { version } from '../package.json';
import { createApis } from './api/createApis';
import { BrowserView } from './components/native/BrowserView';
import { Gradient } from './components/native/Gradient';
import { MailBodyView } from './components/native/MailBodyView';
import { TimePicker } from './components/native/TimePicker';
import type { AppSettings } from './config/appSettings';
import type { AppDependencies } from './services/AppDependencies';
import { createAppStateService } from './services/AppStateService';
import { createBackgroundTaskService } from './services/BackgroundTaskService';
import { createSystemClock } from './services/ClockService';
import { createHapticsService } from './services/HapticsService';
import { createKeychainService } from './services/KeychainService';
import { createLinkService } from './services/LinkService';
import { createNetworkService } from './services/NetworkService';
import { createReminderService } from './services/ReminderService';
import { createSignInService } from './services/SignInService';
import { createSplashService } from './services/SplashService';
import { createUncaughtErrorService } from './services/UncaughtErrorService';

export const createNativeDependencies = (
  settings: AppSettings & { unsubscribeAdapter?: AxiosAdapter },
): AppDependencies => {
  const clock = createSystemClock();
  return {
    ...createApis(settings),
    appVersion: version,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    clock,
    generateId: () => generateUuid(),
    getRandomNumber: Math.random,
    storage: createAsyncStorage('sweepcade'),
    keychain: createKeychainService(),
    signIn: createSignInService(settings),
    network: createNetworkService(clock),
    appState: createAppStateService(),
    haptics: createHapticsService(),
    reminders: createReminderService(clock),
    links: createLinkService(),
    backgroundTasks: createBackgroundTaskService(),
    uncaughtErrors: createUncaughtErrorService(),
    splash: createSplashService(),
    views: { BrowserView, Gradient, MailBodyView, TimePicker },
  };
};
