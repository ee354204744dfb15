import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectLastReturnedAction,
  selectLastSubmittedAction,
} from '../../store/selectors/actionSelectors';
import type { Action, Destination, SwipeType } from '../../types/action';
import type { Card } from '../../types/deck';

const RENDERED_CARD_COUNT = 2;

const SWIPE_TYPE_BY_DESTINATION: Record<Destination, SwipeType> = {
  archive: 'archive',
  trash: 'delete',
  inbox: 'keep',
};

export interface DeckEntry {
  id: string;
  card: Card;
  position: 'exiting' | 'top' | 'next';
  /** The side to which an exiting card leaves, or from which a top card returns. */
  swipeType: SwipeType | null;
}

/** Unlike `card.key`, it differs for a sender's next card of newer mail. */
const getCardId = (card: Card): string =>
  `${card.accountId}:${card.mode}:${card.messageIds[0]}`;

const getSwipeType = (action: Action): SwipeType =>
  SWIPE_TYPE_BY_DESTINATION[action.destination];

const isCardOfAction = (card: Card, action: Action): boolean =>
  card.accountId === action.accountId &&
  card.mode === action.scope &&
  card.fromAddress === action.senderAddress;

const haveSameId = (first?: Action, second?: Action): boolean =>
  first?.id === second?.id;

interface DeckEntries {
  /** In drawing order, bottom first. */
  entries: DeckEntry[];
  removeExitedCard: (id: string) => void;
}

/**
 * An action takes its card out of `cards` at once. This hook retains the card
 * for its exit, whether a gesture, a button or the sheet submitted the action.
 */
export const useDeckEntries = (cards: Card[]): DeckEntries => {
  const submittedAction = useAppSelector(selectLastSubmittedAction, haveSameId);
  const returnedAction = useAppSelector(selectLastReturnedAction);
  const [topCard] = cards;
  const [previous, setPrevious] = useState({ topCard, submittedAction });
  const [exitingEntries, setExitingEntries] = useState<DeckEntry[]>([]);

  if (
    topCard !== previous.topCard ||
    submittedAction !== previous.submittedAction
  ) {
    const candidates = [...exitingEntries];
    if (
      previous.topCard &&
      submittedAction &&
      submittedAction !== previous.submittedAction
    ) {
      candidates.unshift({
        id: getCardId(previous.topCard),
        card: previous.topCard,
        position: 'exiting',
        swipeType: getSwipeType(submittedAction),
      });
    }
    setPrevious({ topCard, submittedAction });
    setExitingEntries(candidates);
  }

  const cardIds = cards.map(getCardId);
  const absentEntries = exitingEntries.filter(
    ({ id }) => !cardIds.includes(id),
  );
  if (absentEntries.length < exitingEntries.length) {
    setExitingEntries(absentEntries);
  }

  const restingEntries = cards.slice(0, RENDERED_CARD_COUNT).map(
    (card): DeckEntry => ({
      id: getCardId(card),
      card,
      position: card === topCard ? 'top' : 'next',
      swipeType:
        card === topCard &&
        returnedAction &&
        isCardOfAction(card, returnedAction)
          ? getSwipeType(returnedAction)
          : null,
    }),
  );

  return {
    entries: [...restingEntries.reverse(), ...absentEntries],
    removeExitedCard: exitedId =>
      setExitingEntries(entries => entries.filter(({ id }) => id !== exitedId)),
  };
};
