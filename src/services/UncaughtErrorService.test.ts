import { createUncaughtErrorService } from './UncaughtErrorService';

const error = new TypeError('Uncaught failure');
const defaultHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
const listener = jest.fn();

const throwFatalError = async () => ErrorUtils.getGlobalHandler()(error, true);

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(globalThis, {
    __DEV__: false,
    HermesInternal: { enablePromiseRejectionTracker },
  });
  ErrorUtils.setGlobalHandler(defaultHandler);
});

test('reports an uncaught error', async () => {
  createUncaughtErrorService().addListener(listener);

  await throwFatalError();

  expect(listener).toHaveBeenCalledWith(error);
});

test('passes a fatal error on only after the listener has settled', async () => {
  const steps: string[] = [];
  defaultHandler.mockImplementation(() => steps.push('default handler'));
  createUncaughtErrorService().addListener(async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    steps.push('listener');
  });

  await throwFatalError();

  expect(steps).toEqual(['listener', 'default handler']);
});

test('passes a fatal error on when the listener rejects', async () => {
  listener.mockRejectedValue(new Error('Storage failure'));
  createUncaughtErrorService().addListener(listener);

  await throwFatalError();

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('reports nothing to a removed listener', async () => {
  const removeListener = createUncaughtErrorService().addListener(listener);

  removeListener();
  await throwFatalError();

  expect(listener).not.toHaveBeenCalled();
});

test('reports an unhandled rejection in a release build', () => {
  createUncaughtErrorService().addListener(listener);

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error);
});

test('leaves rejections to LogBox in a debug build', () => {
  Object.assign(globalThis, { __DEV__: true });

  createUncaughtErrorService();

  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});
