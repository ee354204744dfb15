import { selectSettings } from '../../store/selectors/settingsSelectors';
import { crashReportQueued } from '../../store/slices/telemetrySlice';
import type { AppThunk } from '../AppThunk';
import { describeError } from './describeError';

/**
 * Queues a report of `error`, and resolves once it is stored, so that it
 * survives a fatal error. Never rejects, as that would be reported in turn.
 */
export const reportCrash =
  (error: unknown): AppThunk<Promise<void>> =>
  async (
    dispatch,
    getState,
    { appVersion, platform, generateId, getSyncServices },
  ) => {
    if (!selectSettings(getState()).isCrashReportingEnabled) {
      return;
    }
    const { breadcrumbs } = getState().telemetry;
    const report = {
      ...describeError(error),
      appVersion,
      platform,
      breadcrumbs,
    };
    dispatch(crashReportQueued({ id: generateId(), report }));
    await Promise.allSettled([getSyncServices().store.saveState()]);
  };
