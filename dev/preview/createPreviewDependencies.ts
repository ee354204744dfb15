/// <reference types="vite/client" />
import { version } from '../../package.json';
import { createApis } from '../../src/api/createApis';
import { GOOGLE_ENDPOINTS, SERVER_PATHS } from '../../src/config/endpoints';
import type { AppDependencies } from '../../src/services/AppDependencies';
import { createSystemClock } from '../../src/services/ClockService';
import { createUnsubscribeAdapter } from '../unsubscribeAdapter';
import {
  createBrowserAppState,
  createBrowserNetwork,
  createBrowserUncaughtErrors,
} from './services/browserEvents';
import { createBrowserReminders } from './services/reminders';
import { createPopupSignIn } from './services/signIn';
import { createLocalKeychain, createLocalStorage } from './services/storage';
import { Gradient } from './views/Gradient';
import { TimePicker } from './views/TimePicker';
import { createBrowserView, MailBodyView } from './views/webViews';

/** Vite forwards this path to the Flask server. */
const SERVER_URL = '/server';

/** Undefined when the developer has configured a real Google client. */
const FAKE_GOOGLE_URL: string | undefined = import.meta.env
  .VITE_FAKE_GOOGLE_URL;

const GOOGLE_SETTINGS = FAKE_GOOGLE_URL
  ? {
      gmailUrl: FAKE_GOOGLE_URL,
      userInfoUrl: `${FAKE_GOOGLE_URL}/v1/userinfo`,
      unsubscribeAdapter: createUnsubscribeAdapter(FAKE_GOOGLE_URL),
    }
  : GOOGLE_ENDPOINTS;

export const createPreviewDependencies = (): AppDependencies => ({
  ...createApis({ serverUrl: SERVER_URL, ...GOOGLE_SETTINGS }),
  appVersion: version,
  platform: 'ios',
  clock: createSystemClock(),
  generateId: () => crypto.randomUUID(),
  getRandomNumber: Math.random,
  storage: createLocalStorage('storage'),
  keychain: createLocalKeychain(),
  signIn: createPopupSignIn(SERVER_URL + SERVER_PATHS.authorize),
  network: createBrowserNetwork(),
  appState: createBrowserAppState(),
  reminders: createBrowserReminders(),
  uncaughtErrors: createBrowserUncaughtErrors(),
  views: {
    Gradient,
    MailBodyView,
    BrowserView: createBrowserView(FAKE_GOOGLE_URL),
    TimePicker,
  },
  // A browser has no counterpart for the empty functions below.
  links: {
    openUrl: async url => {
      window.open(url, '_blank', 'noreferrer');
    },
    openSystemSettings: async () => {},
  },
  haptics: { playEffect: () => {} },
  backgroundTasks: { registerTask: () => {} },
  splash: { hideSplash: () => {} },
});
