import type { AppThunk } from './AppThunk';

export const rescanInbox = (): AppThunk => (_dispatch, _getState, extra) =>
  extra.getSyncServices().workers.getActiveWorker()?.scanner.rescan();
