import type { AppThunk } from './AppThunk';

export const loadOlderHistory =
  (): AppThunk<Promise<void>> => (_dispatch, _getState, extra) =>
    extra.getSyncServices().historyPager.loadOlderRows();
