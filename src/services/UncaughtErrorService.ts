import type { UncaughtErrorService } from '../types/services';

type ErrorListener = (error: unknown) => Promise<void>;

/** React Native's own declaration omits this method. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

export const createUncaughtErrorService = (): UncaughtErrorService => {
  const listeners = new Set<ErrorListener>();

  // Never rejects, since that rejection would be reported in an endless loop.
  const notifyListeners = (error: unknown): Promise<unknown> =>
    Promise.allSettled([...listeners].map(async listener => listener(error)));

  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await notifyListeners(error);
    defaultHandler(error, isFatal);
  });

  // Hermes has one tracker. React Native enables it in debug builds, for LogBox.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) => notifyListeners(reason),
    });
  }

  return {
    addListener: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
