import type { Action } from '../types/action';

/** Sums over all actions. An undo subtracts what its action added. */
export const EMPTY_ACTION_TOTALS = {
  /** The displayed score: points of pending and done actions. */
  points: 0,
  /** Points of done actions only. Badges use these, as they are never revoked. */
  donePoints: 0,
  cleanedCount: 0,
  archivedCount: 0,
  deletedCount: 0,
  trashBytes: 0,
  bulkCleanedCount: 0,
  unsubscribeCleanedCount: 0,
  doneActionCount: 0,
  keepActionCount: 0,
  soloActionCount: 0,
  /** Bulk actions that moved at least one message. */
  bulkActionCount: 0,
  unsubscribeActionCount: 0,
  oneClickUnsubscribeCount: 0,
};

export type ActionTotals = typeof EMPTY_ACTION_TOTALS;

/** What `action`, in its present state, adds to the totals. */
export const getContribution = (action: Action): ActionTotals => {
  const isDone = action.state === 'done';
  const isKeep = action.type === 'keep';
  const isUnsubscribe = action.type === 'unsubscribe';
  const isBulk = action.scope === 'bulk';
  const isTrashed = action.destination === 'trash';
  const cleanedCount = isKeep || action.isUndoRequested ? 0 : action.movedCount;
  return {
    points: isDone || action.state === 'pending' ? action.points : 0,
    donePoints: isDone ? action.points : 0,
    cleanedCount,
    archivedCount: isTrashed ? 0 : cleanedCount,
    deletedCount: isTrashed ? cleanedCount : 0,
    trashBytes: isTrashed && cleanedCount > 0 ? action.movedBytes : 0,
    bulkCleanedCount: isBulk ? cleanedCount : 0,
    unsubscribeCleanedCount: isUnsubscribe ? cleanedCount : 0,
    doneActionCount: Number(isDone),
    keepActionCount: Number(isDone && isKeep),
    soloActionCount: Number(isDone && !isBulk),
    bulkActionCount: Number(isDone && isBulk && cleanedCount > 0),
    unsubscribeActionCount: Number(isDone && isUnsubscribe),
    oneClickUnsubscribeCount: Number(
      isDone && action.unsubscribeResult === 'unsubscribed',
    ),
  };
};
