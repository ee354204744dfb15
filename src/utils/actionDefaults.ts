import type { Action, ActionType, Destination } from '../types/action';

export const DEFAULT_DESTINATIONS: Record<ActionType, Destination> = {
  archive: 'archive',
  delete: 'trash',
  keep: 'inbox',
  unsubscribe: 'archive',
};

/** The fields of an action that has not started. */
export const INITIAL_ACTION_RESULTS = {
  state: 'pending',
  movedCount: 0,
  movedBytes: 0,
  unconfirmedCount: 0,
  unrestoredCount: 0,
  isArchivedEarly: false,
  isUndoRequested: false,
  failure: null,
  failureCount: 0,
  unsubscribeResult: null,
  filterResult: null,
  filterCriteria: null,
  filterId: null,
} satisfies Partial<Action>;
