import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { getTopCard, swipeCard } from './gestures';

const renderSoloDeck = () =>
  renderApp({
    settings: { mode: 'solo' },
    messages: [
      { id: 'receipt', from: 'Corner Bakery <orders@bakery.example>' },
      { from: 'alerts@jobs.example' },
    ],
  });

const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

test('acceptance check 3: Swipe up', async () => {
  const app = await renderSoloDeck();
  const swipeTimeMs = app.clock.now();

  await swipeCard('up');

  expect(app.mailbox.getTrashIds()).toEqual(['receipt']);
  await app.advanceBy(swipeTimeMs + 4999 - app.clock.now());
  expect(queryUndoButton()).toBeOnTheScreen();
  await app.advanceBy(1);
  expect(queryUndoButton()).toBeNull();
});

test.each(['left', 'up', 'right'] as const)(
  'Undo after a swipe %s restores the message and its card',
  async direction => {
    const app = await renderSoloDeck();
    await swipeCard(direction);

    await pressButton('Undo');

    expect(app.mailbox.getLabels('receipt')).toEqual(['INBOX']);
    expect(getTopCard()).toHaveAccessibleName(/^Corner Bakery/);
  },
);

test('a restored card can be swiped again', async () => {
  const app = await renderSoloDeck();
  await swipeCard('left');
  await pressButton('Undo');

  await swipeCard('up');

  expect(app.mailbox.getTrashIds()).toEqual(['receipt']);
});

test('a second swipe restarts the 5 s', async () => {
  const app = await renderSoloDeck();
  await swipeCard('left');
  await app.advanceBy(3000);

  await swipeCard('left');
  await app.advanceBy(3000);

  expect(queryUndoButton()).toBeOnTheScreen();
});

test('the undo card is announced', async () => {
  await renderSoloDeck();

  await swipeCard('left');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Archived, Corner Bakery. 2 points. Undo is available.',
  );
});

test('Undo cancels a pending bulk action', async () => {
  const app = await renderApp({
    messages: [{ from: 'news@shop.example', count: 60 }],
  });
  await swipeCard('up');

  await pressButton('Undo');
  await app.advanceBy(20_000);

  expect(app.mailbox.getInboxIds()).toHaveLength(60);
  expect(getTopCard()).toHaveAccessibleName(/60 emails/);
});

test('Undo says how many messages Gmail has purged', async () => {
  const app = await renderSoloDeck();
  await swipeCard('up');
  app.mailbox.purgeMessages(['receipt']);

  await pressButton('Undo');

  expect(screen.getByText('1 email couldn’t be restored.')).toBeOnTheScreen();
});
