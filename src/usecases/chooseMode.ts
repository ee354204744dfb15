import { settingsChanged } from '../store/slices/settingsSlice';
import type { Mode } from '../types/deck';
import type { AppThunk } from './AppThunk';

export const chooseMode =
  (mode: Mode): AppThunk =>
  (dispatch, getState, extra) => {
    if (mode === getState().settings.mode) {
      extra
        .getSyncServices()
        .workers.getActiveWorker()
        ?.scanner.restoreChosenMode();
    } else {
      dispatch(settingsChanged({ mode }));
    }
  };
