import { combineReducers } from '@reduxjs/toolkit';
import { accountsSlice } from './slices/accountsSlice';
import { actionsSlice } from './slices/actionsSlice';
import { activitySlice } from './slices/activitySlice';
import { gameSlice } from './slices/gameSlice';
import { historySlice } from './slices/historySlice';
import { inboxSlice } from './slices/inboxSlice';
import { noticesSlice } from './slices/noticesSlice';
import { settingsSlice } from './slices/settingsSlice';
import { statusSlice } from './slices/statusSlice';
import { telemetrySlice } from './slices/telemetrySlice';
import { unsubscribeSlice } from './slices/unsubscribeSlice';

export const rootReducer = combineReducers({
  accounts: accountsSlice.reducer,
  actions: actionsSlice.reducer,
  activity: activitySlice.reducer,
  game: gameSlice.reducer,
  history: historySlice.reducer,
  inbox: inboxSlice.reducer,
  notices: noticesSlice.reducer,
  settings: settingsSlice.reducer,
  status: statusSlice.reducer,
  telemetry: telemetrySlice.reducer,
  unsubscribe: unsubscribeSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

/** These share one stored value, so points and their action change together. */
export const PERSISTED_SLICES: (keyof RootState)[] = [
  'accounts',
  'actions',
  'game',
  'settings',
  'telemetry',
];
