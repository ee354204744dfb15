import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { finishTransition } from '../interactions';

/** Only the top card matches, because the others are hidden from screen readers. */
const CARD_TEST_ID = /^card:/;

const SWIPE_TRANSLATIONS = {
  left: { translationX: -400 },
  up: { translationY: -400 },
  right: { translationX: 400 },
  down: { translationY: 400 },
};

interface Drag {
  translationX?: number;
  translationY?: number;
  velocityX?: number;
  velocityY?: number;
}

export const getTopCard = () => screen.getByTestId(CARD_TEST_ID);

export const queryTopCard = () => screen.queryByTestId(CARD_TEST_ID);

const fireCardGesture = async (
  gestureName: 'pan' | 'tap' | 'long-press',
  events: object[] = [],
) => {
  const testId = getTopCard().props.testID.replace(
    CARD_TEST_ID,
    `${gestureName}:`,
  );
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await finishTransition();
};

/** Drags the top card by `drag` and releases it. */
export const dragCard = (drag: Drag) => {
  const origin = {
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  return fireCardGesture('pan', [
    { ...origin, state: State.BEGAN },
    { ...origin, state: State.ACTIVE },
    { ...origin, ...drag, state: State.ACTIVE },
    { ...origin, ...drag, state: State.END },
  ]);
};

export const swipeCard = (direction: keyof typeof SWIPE_TRANSLATIONS) =>
  dragCard(SWIPE_TRANSLATIONS[direction]);

export const tapCard = () => fireCardGesture('tap');

export const openSenderSheet = () => fireCardGesture('long-press');

export const performScreenReaderAction = async (label: string) => {
  const card = getTopCard();
  const { name } = card.props.accessibilityActions.find(
    (action: { label?: string }) => action.label === label,
  );
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await finishTransition();
};
