import type { RootState } from '../rootReducer';
import type { UsageCount } from '../slices/telemetrySlice';

export const selectUnsentCounts = (state: RootState): UsageCount[] =>
  state.telemetry.counters
    .filter(({ value }) => value > 0)
    .map(({ name, value }) => ({ name, value }));

export const selectHasQueuedTelemetry = (state: RootState): boolean =>
  selectUnsentCounts(state).length > 0 ||
  state.telemetry.crashReports.length > 0;
