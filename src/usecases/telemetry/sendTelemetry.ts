import { selectUnsentCounts } from '../../store/selectors/telemetrySelectors';
import { crashReportSent, usageSent } from '../../store/slices/telemetrySlice';
import { getFailureKind } from '../../types/failure';
import type { AppThunk } from '../AppThunk';

/** A payload that the server rejects counts as sent: kept, it would block its queue. */
const ignoreInvalidRequest = (error: unknown): void => {
  if (getFailureKind(error) !== 'invalid_request') {
    throw error;
  }
};

const sendUsage =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { telemetryApi, clock }) => {
    const counters = selectUnsentCounts(getState());
    if (counters.length === 0) {
      return;
    }
    await telemetryApi.sendUsage({ counters }).catch(ignoreInvalidRequest);
    dispatch(
      usageSent({ counters, sentAt: new Date(clock.now()).toISOString() }),
    );
  };

const sendCrashReports =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { telemetryApi }) => {
    // The queue is read again for each report, as the toggle can clear it.
    const [oldest] = getState().telemetry.crashReports;
    if (!oldest) {
      return;
    }
    await telemetryApi
      .sendCrashReport(oldest.report)
      .catch(ignoreInvalidRequest);
    dispatch(crashReportSent(oldest.id));
    await dispatch(sendCrashReports());
  };

/** Sends both queues; what fails stays queued. Calls must not overlap. */
export const sendTelemetry = (): AppThunk<Promise<void>> => async dispatch => {
  await Promise.allSettled([
    dispatch(sendUsage()),
    dispatch(sendCrashReports()),
  ]);
};
