import {
  addListener,
  removeListener,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { RemoveListener } from '../../types/services';
import type { AppThunk } from '../AppThunk';
import { recordEvent, recordStoreEvent } from './recordEvent';
import { reportCrash } from './reportCrash';

/** Queues usage counts, breadcrumbs and reports of uncaught errors. */
export const collectTelemetry =
  (): AppThunk<RemoveListener> =>
  (dispatch, _getState, { appState, uncaughtErrors }) => {
    const recordAppState = (isForeground: boolean): void => {
      if (isForeground) {
        dispatch(recordEvent('app_opened'));
      }
    };
    recordAppState(appState.isForeground());
    const removeAppStateListener = appState.addListener(recordAppState);
    const removeErrorListener = uncaughtErrors.addListener(error =>
      dispatch(reportCrash(error)),
    );
    const eventListener = {
      predicate: () => true,
      effect: (event: UnknownAction) => dispatch(recordStoreEvent(event)),
    };
    dispatch(addListener(eventListener));

    return () => {
      removeAppStateListener();
      removeErrorListener();
      dispatch(removeListener(eventListener));
    };
  };
