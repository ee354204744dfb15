import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notice } from '../../types/notice';

const MAX_QUEUED_NOTICES = 3;

interface NoticesState {
  /** Oldest first; the first is on screen. */
  queue: (Notice & { id: number })[];
  nextId: number;
}

const initialState: NoticesState = { queue: [], nextId: 0 };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticePosted: (state, { payload: notice }: PayloadAction<Notice>) => {
      state.queue.push({ ...notice, id: state.nextId });
      state.queue = state.queue.slice(-MAX_QUEUED_NOTICES);
      state.nextId += 1;
    },
    noticeDismissed: (state, { payload: noticeId }: PayloadAction<number>) => {
      state.queue = state.queue.filter(({ id }) => id !== noticeId);
    },
  },
});

export const { noticePosted, noticeDismissed } = noticesSlice.actions;
