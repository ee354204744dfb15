import type { RemoveListener } from '../types/services';
import type { AppDispatch } from '../usecases/AppThunk';
import { trackSessions } from '../usecases/game/trackSessions';
import { trackReminders } from '../usecases/reminders/trackReminders';
import { collectTelemetry } from '../usecases/telemetry/collectTelemetry';
import { scheduleTelemetry } from '../usecases/telemetry/scheduleTelemetry';
import { trackDeviceStatus } from '../usecases/trackDeviceStatus';

/** Starts the use cases that run for as long as the app does. */
export const startTrackers = (dispatch: AppDispatch): RemoveListener[] => [
  dispatch(trackDeviceStatus()),
  dispatch(trackSessions()),
  dispatch(trackReminders()),
  dispatch(collectTelemetry()),
  dispatch(scheduleTelemetry()),
];
