import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Action } from '../../types/action';
import { actionSettled, actionSubmitted, actionUpdated } from '../events';

interface UndoRequest {
  actionId: string;
  requestedAtMs: number;
}

interface ActivityState {
  /** The last swipe since launch, which the undo card refers to. */
  lastSubmittedId: string | null;
  /** The last undo that the user asked for, unless a swipe has followed it. */
  lastUndoRequest: UndoRequest | null;
  /** The undone action whose card returned after the last swipe. */
  lastReturnedAction: Action | null;
  /** Headers read for the chunk that each pending action is verifying. */
  verifiedCountByActionId: Record<string, number>;
}

const initialState: ActivityState = {
  lastSubmittedId: null,
  lastUndoRequest: null,
  lastReturnedAction: null,
  verifiedCountByActionId: {},
};

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    verificationAdvanced: (
      state,
      { payload }: PayloadAction<{ actionId: string; verifiedCount: number }>,
    ) => {
      state.verifiedCountByActionId[payload.actionId] = payload.verifiedCount;
    },
    undoRequested: (state, { payload }: PayloadAction<UndoRequest>) => {
      state.lastUndoRequest = payload;
    },
    cardReturned: (state, { payload: action }: PayloadAction<Action>) => {
      state.lastReturnedAction = action;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(actionSubmitted, (state, { payload: action }) => {
        state.lastSubmittedId = action.id;
        state.lastUndoRequest = null;
        state.lastReturnedAction = null;
      })
      .addMatcher(
        isAnyOf(actionUpdated, actionSettled),
        (state, { payload: { previous, current } }) => {
          if (
            current.remainingCount !== previous.remainingCount ||
            current.state !== 'pending'
          ) {
            delete state.verifiedCountByActionId[current.id];
          }
        },
      ),
});

export const { verificationAdvanced, undoRequested, cardReturned } =
  activitySlice.actions;
