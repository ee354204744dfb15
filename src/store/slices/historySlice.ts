import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Action, HistoryFilter } from '../../types/action';
import { accountRemoved, gameDataReset } from '../events';
import { actionsPagedOut } from './actionsSlice';

interface HistoryState {
  filter: HistoryFilter;
  /** Rows that match `filter`, from the pages read so far. */
  storedRows: Action[];
  /** The index of the oldest page read so far; null before the first read. */
  oldestPageIndex: number | null;
  status: 'idle' | 'loading' | 'failed';
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = {
  accountId: null,
  type: null,
  senderText: '',
};

const createState = (filter = EMPTY_HISTORY_FILTER): HistoryState => ({
  filter,
  storedRows: [],
  oldestPageIndex: null,
  status: 'idle',
});

export const historySlice = createSlice({
  name: 'history',
  initialState: () => createState(),
  reducers: {
    historyFilterChanged: (
      state,
      { payload }: PayloadAction<Partial<HistoryFilter>>,
    ) => createState({ ...state.filter, ...payload }),
    historyLoadStarted: state => {
      state.status = 'loading';
    },
    historyLoadFailed: state => {
      state.status = 'failed';
    },
    historyPagesLoaded: (
      state,
      { payload }: PayloadAction<{ rows: Action[]; oldestPageIndex: number }>,
    ) => {
      state.storedRows.push(...payload.rows);
      state.oldestPageIndex = payload.oldestPageIndex;
      state.status = 'idle';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(actionsPagedOut, (state, { payload: rows }) => {
        // A page that was already read lacks these rows, or holds older copies.
        if (state.oldestPageIndex !== null) {
          state.storedRows.push(...rows);
        }
      })
      .addCase(accountRemoved, () => createState())
      .addCase(gameDataReset, () => createState()),
});

export const {
  historyFilterChanged,
  historyLoadStarted,
  historyLoadFailed,
  historyPagesLoaded,
} = historySlice.actions;
