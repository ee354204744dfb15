import { createSelector } from '@reduxjs/toolkit';
import { getPageIndex } from '../../repositories/HistoryRepository';
import type { Action, HistoryFilter } from '../../types/action';
import type { RootState } from '../rootReducer';
import { selectRecentActions } from './actionSelectors';

/** Removes differences of case, accents and apostrophe style. */
const normalizeText = (text: string): string =>
  text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');

export const matchesHistoryFilter = (
  action: Action,
  { accountId, type, senderText }: HistoryFilter,
): boolean =>
  (accountId === null || action.accountId === accountId) &&
  (type === null || action.type === type) &&
  (senderText === '' ||
    normalizeText(
      `${action.senderName} ${action.senderAddress ?? ''}`,
    ).includes(normalizeText(senderText)));

/** At least this many of the newest rows stay in the store. */
const MIN_RECENT_ROW_COUNT = 20;

/** Settled rows of the pages below this index live in storage. */
export const selectRecentPageIndex = ({ actions }: RootState): number =>
  getPageIndex(
    Math.max(
      actions.firstSequence,
      actions.nextSequence - MIN_RECENT_ROW_COUNT,
    ),
  );

export const selectOldestLoadedPageIndex = (state: RootState): number =>
  state.history.oldestPageIndex ?? selectRecentPageIndex(state);

export const selectHasOlderHistory = (state: RootState): boolean =>
  selectOldestLoadedPageIndex(state) >
  getPageIndex(state.actions.firstSequence);

export const selectHistoryFilter = (state: RootState): HistoryFilter =>
  state.history.filter;

export const selectHistoryStatus = (
  state: RootState,
): RootState['history']['status'] => state.history.status;

/** The loaded rows that match the filter, newest first and without gaps. */
export const selectHistoryRows = createSelector(
  [
    (state: RootState) => state.history.storedRows,
    selectRecentActions,
    selectHistoryFilter,
    selectOldestLoadedPageIndex,
  ],
  (storedRows, recentRows, filter, oldestPageIndex): Action[] => {
    // A later copy of a row replaces an earlier one.
    const rowById = new Map(
      [...storedRows, ...recentRows].map(row => [row.id, row]),
    );
    return [...rowById.values()]
      .filter(row => getPageIndex(row.sequence) >= oldestPageIndex)
      .filter(row => matchesHistoryFilter(row, filter))
      .sort((a, b) => b.sequence - a.sequence);
  },
);

/** Finds a recent row, or an older one that History has loaded. */
export const selectAction = (
  state: RootState,
  actionId: string,
): Action | undefined =>
  state.actions.byId[actionId] ??
  selectHistoryRows(state).find(({ id }) => id === actionId);
