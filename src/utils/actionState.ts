import type { Action } from '../types/action';

export const isUnsettled = (action: Action): boolean =>
  action.state === 'pending' || action.state === 'undoing';

/** False for a failed action whose messages newer actions have all taken. */
export const canRetry = (action: Action): boolean =>
  action.state === 'failed' &&
  (action.isUndoRequested || action.remainingCount > 0);

export const canUndo = (action: Action): boolean =>
  action.state === 'failed'
    ? !action.isUndoRequested && action.movedCount + action.unconfirmedCount > 0
    : action.state === 'pending' || action.state === 'done';

/** Whether an unsubscribe request may have reached the sender. */
export const mayHaveUnsubscribed = ({ unsubscribeResult }: Action): boolean =>
  unsubscribeResult !== null &&
  unsubscribeResult !== 'unavailable' &&
  unsubscribeResult !== 'failed';
