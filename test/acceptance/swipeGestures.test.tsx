import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import {
  dragCard,
  getTopCard,
  performScreenReaderAction,
  swipeCard,
} from './gestures';

const renderSoloDeck = (settings = {}) =>
  renderApp({
    settings: { mode: 'solo', ...settings },
    messages: [
      { id: 'first', from: 'City Library <desk@library.example>' },
      { id: 'second', from: 'Skyline Air <trips@skyline.example>' },
    ],
  });

describe.each([
  { label: 'Archive', direction: 'left', expectedLabels: [] },
  { label: 'Delete', direction: 'up', expectedLabels: ['TRASH'] },
  { label: 'Keep', direction: 'right', expectedLabels: ['INBOX'] },
] as const)('$label', ({ label, direction, expectedLabels }) => {
  test.each([
    ['swipe', () => swipeCard(direction)],
    ['button', () => pressButton(label)],
    ['screen reader action', () => performScreenReaderAction(label)],
  ])(
    'its %s acts on the top card and shows the next',
    async (_input, performInput) => {
      const app = await renderSoloDeck();

      await performInput();

      expect(app.mailbox.getLabelsById()).toEqual({
        first: expectedLabels,
        second: ['INBOX'],
      });
      expect(getTopCard()).toHaveAccessibleName(/^Skyline Air/);
    },
  );
});

test('a light touch upward deletes nothing', async () => {
  const app = await renderSoloDeck();

  await dragCard({ translationY: -40, velocityY: -2000 });

  expect(app.mailbox.getTrashIds()).toEqual([]);
  expect(getTopCard()).toHaveAccessibleName(/^City Library/);
});

test('a double tap acts once on a card', async () => {
  const app = await renderSoloDeck();
  const button = screen.getByRole('button', { name: 'Delete' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await openTab('History');

  expect(app.mailbox.getTrashIds()).toEqual(['first']);
  expect(screen.getAllByText('City Library')).toHaveLength(1);
});

test('a swipe shows its points', async () => {
  await renderSoloDeck();

  await swipeCard('left');

  expect(screen.getByText('+2')).toBeOnTheScreen();
});

test('crossing the threshold plays one haptic tick', async () => {
  const app = await renderSoloDeck();

  await swipeCard('right');

  expect(app.haptics.effects.filter(effect => effect === 'tick')).toHaveLength(
    1,
  );
});

test('a swipe plays no haptic effect while haptics are off', async () => {
  const app = await renderSoloDeck({ isHapticsEnabled: false });

  await swipeCard('right');

  expect(app.haptics.effects).toEqual([]);
});
