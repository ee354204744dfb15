import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTaskService } from '../types/services';

/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

export const createBackgroundTaskService = (): BackgroundTaskService => ({
  registerTask: task => {
    let activeController: AbortController | undefined;

    const runTask = async (taskId: string): Promise<void> => {
      const controller = new AbortController();
      activeController = controller;
      try {
        await task(controller.signal);
      } finally {
        // Every run has the same id, so a late `finish` would end the next run.
        if (!controller.signal.aborted) {
          BackgroundFetch.finish(taskId);
        }
      }
    };

    const abortTask = (taskId: string): void => {
      activeController?.abort();
      BackgroundFetch.finish(taskId);
    };

    // Android delivers events here while the app is off screen.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? abortTask(taskId) : runTask(taskId),
    );

    BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      abortTask,
    ).catch(() => {
      // iOS rejects when the user has turned Background App Refresh off.
      // Pending actions then resume in the foreground.
    });
  },
});
