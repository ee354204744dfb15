import type { AccountWorker } from '../sync/AccountWorker';

/** With `mailNotRestored`, nothing has been erased. */
export type EraseResult = 'erased' | 'mailNotRestored';

/**
 * Stops the work of `workers` and puts back the mail that they archived early,
 * then runs `eraseData`. With `isForced`, it runs even if that mail is not back.
 */
export const runWithQueuesPaused = async (
  workers: AccountWorker[],
  isForced: boolean,
  eraseData: () => Promise<void>,
): Promise<EraseResult> => {
  try {
    await Promise.all(workers.map(({ queue }) => queue.pause()));
    const results = await Promise.all(
      workers.map(({ queue }) => queue.revertEarlyArchives()),
    );
    if (results.includes(false) && !isForced) {
      return 'mailNotRestored';
    }
    await eraseData();
    return 'erased';
  } finally {
    workers.forEach(({ queue }) => queue.resume());
  }
};
