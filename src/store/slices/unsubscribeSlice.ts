import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnsubscribeMethod } from '../../types/mail';
import { accountRemoved, actionUpdated, gameDataReset } from '../events';

export interface UnsubscribeAttempt {
  actionId: string;
  accountId: string;
  senderName: string;
  method: UnsubscribeMethod;
  fallbackMethods: UnsubscribeMethod[];
}

/** An attempt that needs the user. */
export interface UnsubscribePrompt extends UnsubscribeAttempt {
  /** `page` shows `method` in the browser; `offer` asks whether to try it. */
  kind: 'page' | 'offer';
}

const initialState: UnsubscribePrompt[] = [];

/** Unsubscribe links identify the user, so this slice is never persisted. */
export const unsubscribeSlice = createSlice({
  name: 'unsubscribe',
  initialState,
  reducers: {
    promptOpened: (prompts, { payload }: PayloadAction<UnsubscribePrompt>) => {
      prompts.push(payload);
    },
    promptClosed: (prompts, { payload }: PayloadAction<UnsubscribePrompt>) =>
      prompts.filter(
        ({ actionId, kind }) =>
          actionId !== payload.actionId || kind !== payload.kind,
      ),
  },
  extraReducers: builder =>
    builder
      .addCase(actionUpdated, (prompts, { payload: { current } }) =>
        current.isUndoRequested
          ? prompts.filter(({ actionId }) => actionId !== current.id)
          : prompts,
      )
      .addCase(accountRemoved, (prompts, { payload }) =>
        prompts.filter(({ accountId }) => accountId !== payload),
      )
      .addCase(gameDataReset, () => initialState),
});

export const { promptOpened, promptClosed } = unsubscribeSlice.actions;
