import type { AppThunk } from './AppThunk';

/** Tries the unreachable server again, without waiting for the retry timer. */
export const retryConnection =
  (): AppThunk<Promise<void>> => async (_dispatch, _getState, extra) => {
    const workers = extra.getSyncServices().workers.listWorkers();
    await Promise.all(workers.map(worker => worker.retryTokenRefresh()));
  };
