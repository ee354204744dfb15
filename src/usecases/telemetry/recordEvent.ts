import type { UnknownAction } from '@reduxjs/toolkit';
import { getContribution } from '../../game/actionTotals';
import {
  accountConnected,
  accountRemoved,
  accountSelected,
  actionSettled,
  actionSubmitted,
  gameDataReset,
  inboxZeroReached,
} from '../../store/events';
import { selectSettings } from '../../store/selectors/settingsSelectors';
import {
  breadcrumbAdded,
  usageCounted,
  type EventName,
  type UsageCount,
} from '../../store/slices/telemetrySlice';
import type { ActionState } from '../../types/action';
import type { AppThunk } from '../AppThunk';

const EVENT_NAMES_BY_TYPE: Partial<Record<string, EventName>> = {
  [accountConnected.type]: 'account_connected',
  [accountRemoved.type]: 'account_removed',
  [accountSelected.type]: 'account_selected',
  [gameDataReset.type]: 'game_data_reset',
  [inboxZeroReached.type]: 'inbox_zero_reached',
};

const EVENT_NAMES_BY_STATE: Partial<Record<ActionState, EventName>> = {
  done: 'action_done',
  failed: 'action_failed',
  undone: 'action_undone',
};

/** The name under which a store event is reported, if it is one that we report. */
const getEventName = (event: UnknownAction): EventName | undefined => {
  if (actionSubmitted.match(event)) {
    return `${event.payload.type}_submitted`;
  }
  if (actionSettled.match(event)) {
    return EVENT_NAMES_BY_STATE[event.payload.current.state];
  }
  return EVENT_NAMES_BY_TYPE[event.type];
};

const countUsage =
  (count: UsageCount): AppThunk =>
  (dispatch, getState) => {
    if (selectSettings(getState()).isUsageReportingEnabled) {
      dispatch(usageCounted(count));
    }
  };

/** Adds `name` to the counters and the breadcrumbs, as far as the user allows. */
export const recordEvent =
  (name: EventName): AppThunk =>
  (dispatch, getState) => {
    dispatch(countUsage({ name, value: 1 }));
    if (selectSettings(getState()).isCrashReportingEnabled) {
      dispatch(breadcrumbAdded(name));
    }
  };

export const recordStoreEvent =
  (event: UnknownAction): AppThunk =>
  dispatch => {
    const name = getEventName(event);
    if (name) {
      dispatch(recordEvent(name));
    }
    if (name === 'action_done' && actionSettled.match(event)) {
      const { cleanedCount } = getContribution(event.payload.current);
      dispatch(countUsage({ name: 'emails_cleaned', value: cleanedCount }));
    }
  };
