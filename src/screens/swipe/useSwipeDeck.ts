import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CardHandlers } from '../../components/cards/SwipeableCard';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectConnectionProblem } from '../../store/selectors/statusSelectors';
import { selectCards } from '../../store/selectors/swipeSelectors';
import type { Card, SenderGroup } from '../../types/deck';
import { submitAction } from '../../usecases/submitAction';

interface SwipeDeck {
  cards: Card[];
  isDisabled: boolean;
  cardHandlers: CardHandlers;
  /** The top card while its sheet is open. */
  sheetGroup: SenderGroup | null;
  closeSheet: () => void;
}

export const useSwipeDeck = (): SwipeDeck => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const cards = useAppSelector(selectCards);
  const isDisabled = useAppSelector(selectConnectionProblem) !== null;
  const [sheetCardKey, setSheetCardKey] = useState<string | null>(null);

  const [topCard] = cards;
  const sheetGroup =
    !isDisabled && topCard?.mode === 'bulk' && topCard.key === sheetCardKey
      ? topCard
      : null;
  if (sheetCardKey !== null && sheetGroup === null) {
    setSheetCardKey(null);
  }

  return {
    cards,
    isDisabled,
    cardHandlers: {
      onSwipe: async (card, type) =>
        (await dispatch(submitAction(card, type))) !== null,
      onOpenDetail: card =>
        navigation.navigate('EmailDetail', { cardKey: card.key }),
      onOpenSheet: card => setSheetCardKey(card.key),
    },
    sheetGroup,
    closeSheet: () => setSheetCardKey(null),
  };
};
