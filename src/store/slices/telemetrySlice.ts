import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CrashReport, UsageRequest } from '../../api/TelemetryApi';
import { settingsChanged } from './settingsSlice';

/** The server's limits. It rejects a request that exceeds one. */
const MAX_COUNTER_VALUE = 1_000_000;
const MAX_BREADCRUMB_COUNT = 20;

const MAX_CRASH_REPORT_COUNT = 10;

export type UsageCount = UsageRequest['counters'][number];

export type EventName = CrashReport['breadcrumbs'][number];

/** `value` is the count that has not been sent yet. */
interface UsageCounter extends UsageCount {
  lastSentAt: string | null;
}

/** `id` stays on the phone. */
interface QueuedCrashReport {
  id: string;
  report: CrashReport;
}

interface TelemetryState {
  counters: UsageCounter[];
  breadcrumbs: EventName[];
  crashReports: QueuedCrashReport[];
}

const initialState: TelemetryState = {
  counters: [],
  breadcrumbs: [],
  crashReports: [],
};

export const telemetrySlice = createSlice({
  name: 'telemetry',
  initialState,
  reducers: {
    usageCounted: (state, { payload }: PayloadAction<UsageCount>) => {
      const counter = state.counters.find(({ name }) => name === payload.name);
      const value = Math.min(
        MAX_COUNTER_VALUE,
        (counter?.value ?? 0) + payload.value,
      );
      if (counter) {
        counter.value = value;
      } else {
        state.counters.push({ name: payload.name, value, lastSentAt: null });
      }
    },
    /** Subtracts the batch, so counts made during the request stay queued. */
    usageSent: (
      state,
      { payload }: PayloadAction<UsageRequest & { sentAt: string }>,
    ) => {
      for (const sent of payload.counters) {
        const counter = state.counters.find(({ name }) => name === sent.name);
        if (counter) {
          counter.value = Math.max(0, counter.value - sent.value);
          counter.lastSentAt = payload.sentAt;
        }
      }
    },
    breadcrumbAdded: (state, { payload }: PayloadAction<EventName>) => {
      state.breadcrumbs = [...state.breadcrumbs, payload].slice(
        -MAX_BREADCRUMB_COUNT,
      );
    },
    /** A full queue keeps its oldest reports: later errors tend to follow from them. */
    crashReportQueued: (
      state,
      { payload }: PayloadAction<QueuedCrashReport>,
    ) => {
      if (state.crashReports.length < MAX_CRASH_REPORT_COUNT) {
        state.crashReports.push(payload);
      }
    },
    crashReportSent: (state, { payload }: PayloadAction<string>) => {
      state.crashReports = state.crashReports.filter(
        ({ id }) => id !== payload,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(settingsChanged, (state, { payload }) => {
      if (payload.isUsageReportingEnabled === false) {
        state.counters = [];
      }
      if (payload.isCrashReportingEnabled === false) {
        state.breadcrumbs = [];
        state.crashReports = [];
      }
    });
  },
});

export const {
  usageCounted,
  usageSent,
  breadcrumbAdded,
  crashReportQueued,
  crashReportSent,
} = telemetrySlice.actions;
