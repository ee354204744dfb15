import { createAction } from '@reduxjs/toolkit';
import type { Account } from '../types/account';
import type { Action } from '../types/action';

// Events that more than one slice handles.

interface ActionChange {
  previous: Action;
  current: Action;
}

/** A swipe: the action is new and pending. */
export const actionSubmitted = createAction<Action>('action/submitted');

/** Progress, a step's result, a retry or the start of an undo. */
export const actionUpdated = createAction<ActionChange>('action/updated');

/** The action became done, failed or undone. */
export const actionSettled = createAction<ActionChange & { settledAt: string }>(
  'action/settled',
);

/** The action could not be stored, so it changed no mail and leaves no row. */
export const actionDiscarded = createAction<Action>('action/discarded');

/** A first sign-in or a reconnect. `accountCount` includes `account`. */
export const accountConnected = createAction<{
  account: Account;
  accountCount: number;
  connectedAt: string;
}>('account/connected');

export const accountSelected = createAction<string>('account/selected');

export const accountRemoved = createAction<string>('account/removed');

export const inboxZeroReached = createAction<{
  accountId: string;
  reachedAt: string;
}>('inbox/zeroReached');

export const gameDataReset = createAction('game/reset');
