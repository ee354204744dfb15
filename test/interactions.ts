import { fireEvent, screen } from '@testing-library/react-native';
import { advanceFakeTime } from './createJestClock';

/** Long enough for a card to leave, or for a sheet or a screen to open. */
const TRANSITION_DURATION_MS = 500;

export const finishTransition = () => advanceFakeTime(TRANSITION_DURATION_MS);

export const pressElement = async (
  element: Parameters<typeof fireEvent.press>[0],
) => {
  fireEvent.press(element);
  await finishTransition();
};

export const pressButton = (name: string | RegExp) =>
  pressElement(screen.getByRole('button', { name }));

export const openTab = (name: string | RegExp) =>
  pressElement(screen.getByRole('tab', { name }));
