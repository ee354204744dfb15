import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundTaskService } from './BackgroundTaskService';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const TASK_ID = 'fetch-task';

const registerTask = (task: (signal: AbortSignal) => Promise<void>) => {
  jest.clearAllMocks();
  createBackgroundTaskService().registerTask(task);
};

const emitCallbackEvent = async (timeout: boolean) => {
  const [, onEvent, onTimeout] = jest.mocked(BackgroundFetch.configure).mock
    .lastCall!;
  return timeout ? onTimeout?.(TASK_ID) : onEvent(TASK_ID);
};

const emitHeadlessEvent = (timeout: boolean) => {
  const [onEvent] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .lastCall!;
  return onEvent({ taskId: TASK_ID, timeout });
};

const waitForAbort = jest.fn(
  (signal: AbortSignal) =>
    new Promise<void>(resolve =>
      signal.addEventListener('abort', () => resolve()),
    ),
);

describe.each([
  ['a callback event', emitCallbackEvent],
  ['a headless event', emitHeadlessEvent],
])('%s', (_description, emitEvent) => {
  const grantTime = () => emitEvent(false);
  const expireTime = () => emitEvent(true);

  test('finishes after the task', async () => {
    registerTask(async () =>
      expect(BackgroundFetch.finish).not.toHaveBeenCalled(),
    );

    await grantTime();

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('finishes when the task rejects', async () => {
    registerTask(() => Promise.reject(new Error('Task failure')));

    await Promise.allSettled([grantTime()]);

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('aborts the task at the timeout', async () => {
    registerTask(waitForAbort);

    await Promise.all([grantTime(), expireTime()]);

    expect(waitForAbort.mock.lastCall?.[0].aborted).toBe(true);
  });

  test('finishes exactly once after a timeout', async () => {
    registerTask(waitForAbort);

    await Promise.all([grantTime(), expireTime()]);

    expect(BackgroundFetch.finish).toHaveBeenCalledTimes(1);
  });
});
