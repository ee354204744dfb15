import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../types/settings';

const initialState: Settings = {
  mode: 'bulk',
  isSoloInclusive: false,
  earlyArchive: 'unasked',
  isHapticsEnabled: true,
  isUsageReportingEnabled: false,
  isCrashReportingEnabled: false,
  isReminderEnabled: false,
  reminderTime: { hour: 19, minute: 30 },
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
