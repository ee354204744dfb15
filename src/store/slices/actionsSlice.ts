import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Action } from '../../types/action';
import {
  accountRemoved,
  actionDiscarded,
  actionSettled,
  actionSubmitted,
  actionUpdated,
  gameDataReset,
} from '../events';

interface ActionsState {
  /** Recent and unsettled rows. They override their copies on history pages. */
  byId: Record<string, Action>;
  /** Stored rows below this sequence predate the last reset. */
  firstSequence: number;
  nextSequence: number;
}

const initialState: ActionsState = {
  byId: {},
  firstSequence: 0,
  nextSequence: 0,
};

export const actionsSlice = createSlice({
  name: 'actions',
  initialState,
  reducers: {
    /** The rows have been written to history pages. */
    actionsPagedOut: (state, { payload }: PayloadAction<Action[]>) => {
      payload.forEach(({ id }) => delete state.byId[id]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(actionSubmitted, (state, { payload: action }) => {
        state.byId[action.id] = action;
        state.nextSequence = action.sequence + 1;
      })
      .addCase(actionDiscarded, (state, { payload: action }) => {
        delete state.byId[action.id];
      })
      .addCase(accountRemoved, (state, { payload: accountId }) => {
        Object.values(state.byId)
          .filter(action => action.accountId === accountId)
          .forEach(({ id }) => delete state.byId[id]);
      })
      .addCase(gameDataReset, state => {
        state.byId = {};
        state.firstSequence = state.nextSequence;
      })
      .addMatcher(
        isAnyOf(actionUpdated, actionSettled),
        (state, { payload: { current } }) => {
          state.byId[current.id] = current;
        },
      ),
});

export const { actionsPagedOut } = actionsSlice.actions;
