import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';

const passwordsByService = new Map<string, string>();

// The libraries' own JavaScript runs on top of these.
Object.assign(NativeModules, {
  RNAppAuth: {
    authorize: async () => ({
      authorizationCode: 'code',
      codeVerifier: 'verifier',
    }),
  },
  RNBackgroundFetch: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(() => Promise.resolve()),
  },
  RNBootSplash: { hide: jest.fn(() => Promise.resolve()) },
  RNCWebViewModule: {},
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) =>
      randomBytes(byteCount).toString('base64'),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({ service }: { service: string }) =>
      passwordsByService.has(service) && {
        password: passwordsByService.get(service),
      },
    setGenericPasswordForOptions: async (
      { service }: { service: string },
      _username: string,
      password: string,
    ) => {
      passwordsByService.set(service, password);
      return { service };
    },
  },
});

// Without this hook, react-native-get-random-values falls back to Math.random.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });

// These libraries ship a mock.
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
