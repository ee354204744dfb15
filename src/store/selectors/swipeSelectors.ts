import type { Card, Mode } from '../../types/deck';
import type { RootState } from '../rootReducer';
import { selectQueueProgress, selectUnsettledActions } from './actionSelectors';
import { selectDeck, selectInboxQuery } from './deckSelectors';
import { selectSettings } from './settingsSelectors';
import {
  selectConnectionProblem,
  type ConnectionProblem,
} from './statusSelectors';

const NO_CARDS: Card[] = [];

export const selectCards = (state: RootState): Card[] =>
  selectDeck(state)?.cards ?? NO_CARDS;

export const selectDeckMode = (state: RootState): Mode =>
  selectDeck(state)?.mode ?? selectSettings(state).mode;

type ExhaustedPhase = 'moving' | 'restoring' | 'filterEmpty' | 'inboxZero';

/** `ready` when there is a card; otherwise the reason that there is none. */
export type DeckPhase =
  | 'ready'
  | 'scanning'
  | 'waitingForQuota'
  | 'scanFailed'
  | ConnectionProblem
  | ExhaustedPhase;

const selectExhaustedPhase = (state: RootState): ExhaustedPhase => {
  const actions = selectUnsettledActions(state);
  if (actions.some(action => action.state === 'undoing')) {
    return 'restoring';
  }
  if (selectInboxQuery(state) !== 'everything') {
    return 'filterEmpty';
  }
  return actions.length > 0 ? 'moving' : 'inboxZero';
};

export const selectDeckPhase = (state: RootState): DeckPhase => {
  const deck = selectDeck(state);
  const problem = selectConnectionProblem(state);
  if (selectCards(state).length > 0) {
    return 'ready';
  }
  if (problem) {
    return problem;
  }
  if (deck?.isExhausted) {
    return selectExhaustedPhase(state);
  }
  if (deck?.scanFailure) {
    return 'scanFailed';
  }
  return deck?.scanStatus === 'waitingForQuota'
    ? 'waitingForQuota'
    : 'scanning';
};

export type DeckActivity =
  | 'paused'
  | 'moving'
  | 'waitingForQuota'
  | 'scanning'
  | 'idle';

/** The most important work in progress for the active account. */
export const selectDeckActivity = (state: RootState): DeckActivity => {
  const scanStatus = selectDeck(state)?.scanStatus ?? 'idle';
  if (selectConnectionProblem(state) || scanStatus === 'paused') {
    return 'paused';
  }
  // A single message moves too quickly for its progress to be readable.
  if (selectQueueProgress(state).messageCount > 1) {
    return 'moving';
  }
  return scanStatus === 'scanning' || scanStatus === 'waitingForQuota'
    ? scanStatus
    : 'idle';
};
