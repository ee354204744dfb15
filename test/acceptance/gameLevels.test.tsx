import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { swipeCard } from './gestures';

const messages = [
  { from: 'desk@library.example' },
  { from: 'trips@skyline.example' },
];

const getScoreBar = () => screen.getByRole('button', { name: /^Level \d/ });

const reachLevelTwo = async (options: Parameters<typeof renderApp>[0] = {}) => {
  const app = await renderApp({ messages, points: 249, ...options });
  await swipeCard('left');
  return app;
};

test('acceptance check 12: Level up', async () => {
  await reachLevelTwo();

  expect(screen.getByRole('header', { name: 'Level up!' })).toBeOnTheScreen();
  expect(screen.getByText('Level 2')).toBeOnTheScreen();
  expect(screen.getByText('Sweeper')).toBeOnTheScreen();
});

test('a level-up covers the tab bar', async () => {
  await reachLevelTwo();

  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a swipe below the threshold raises the score without a level-up', async () => {
  await renderApp({ messages, points: 247 });

  await swipeCard('left');

  expect(getScoreBar()).toHaveAccessibleName(/Rookie\. Points: 249\./);
  expect(screen.queryByText('Level up!')).toBeNull();
});

test('"Keep going" returns to the cards at the new level', async () => {
  await reachLevelTwo();

  await pressButton('Keep going');

  expect(screen.queryByText('Level up!')).toBeNull();
  expect(getScoreBar()).toHaveAccessibleName(/^Level 2, Sweeper/);
});

test('the action buttons stay covered for the second tap of a double tap', async () => {
  const app = await reachLevelTwo();

  fireEvent.press(screen.getByRole('button', { name: 'Keep going' }));
  await app.advanceBy(250);

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('Undo on the level-up closes it and lowers the level', async () => {
  await reachLevelTwo();

  await pressButton(/^Undo/);

  expect(screen.queryByText('Level up!')).toBeNull();
  expect(getScoreBar()).toHaveAccessibleName(/Rookie\. Points: 249\./);
});

test('a dismissed level-up does not return after a restart', async () => {
  const app = await reachLevelTwo();
  await pressButton('Keep going');

  await app.restart();

  expect(getScoreBar()).toHaveAccessibleName(/^Level 2/);
  expect(screen.queryByText('Level up!')).toBeNull();
});

test('the last level-up names no next level', async () => {
  await renderApp({ messages, points: 19999 });

  await swipeCard('left');

  expect(screen.getByText('Inbox God')).toBeOnTheScreen();
  expect(screen.queryByText(/^Next up/)).toBeNull();
});

test('a level-up is announced to the screen reader', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await reachLevelTwo();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Level up! You are now level 2, Sweeper.',
  );
});

test('a level-up plays the success haptic', async () => {
  const app = await reachLevelTwo();

  expect(app.haptics.effects).toContain('success');
});

test('a level-up plays no haptic while haptics are off', async () => {
  const app = await reachLevelTwo({ settings: { isHapticsEnabled: false } });

  expect(app.haptics.effects).toEqual([]);
});

test('a badge banner waits until the level-up is dismissed', async () => {
  const app = await reachLevelTwo();
  await app.advanceBy(10000);

  await pressButton('Keep going');

  expect(screen.getByText('First Sweep')).toBeOnTheScreen();
});
