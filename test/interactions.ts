import { fireEvent, screen } from '@testing-library/react-native';
import { advanceFakeTime } from './createJestClock';

/** Long enough for a card to leave, or for a sheet or a screen to open. */
const TRANSITION_DURATION_MS = 500;

export const finishTransition = () => advanceFakeTime(TRANSITION_DURATION_MS);

export const press = async (element: Parameters<typeof fireEvent.press>[0]) => {
  fireEvent.press(element);
  await finishTransition();
};

export const pressButton = (name: string | RegExp) =>
  press(screen.getByRole('button', { name }));

export const openTab = (name: string | RegExp) =>
  press(screen.getByRole('tab', { name }));
