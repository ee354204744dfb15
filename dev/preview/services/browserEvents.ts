import type {
  AppStateService,
  NetworkService,
  RemoveListener,
  UncaughtErrorService,
} from '../../../src/types/services';

const addEventListeners = (
  eventTypes: string[],
  listener: (event: Event) => void,
): RemoveListener => {
  eventTypes.forEach(type => window.addEventListener(type, listener));
  return () =>
    eventTypes.forEach(type => window.removeEventListener(type, listener));
};

export const createBrowserNetwork = (): NetworkService => ({
  addListener: listener => {
    const reportState = (): void => listener(navigator.onLine);
    reportState();
    return addEventListeners(['online', 'offline'], reportState);
  },
});

export const createBrowserAppState = (): AppStateService => ({
  addListener: listener =>
    addEventListeners(['visibilitychange'], () => listener(!document.hidden)),
  isForeground: () => !document.hidden,
});

export const createBrowserUncaughtErrors = (): UncaughtErrorService => ({
  addListener: listener =>
    addEventListeners(['error', 'unhandledrejection'], event => {
      const error: unknown =
        event instanceof PromiseRejectionEvent
          ? event.reason
          : (event as ErrorEvent).error;
      listener(error).catch(console.error);
    }),
});
