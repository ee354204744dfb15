import { screen } from '@testing-library/react-native';
import { openTab, pressElement, pressButton } from '../interactions';
import { buildShopMail } from '../queueHelpers';
import { renderApp } from '../renderApp';
import { getTopCard, swipeCard } from './gestures';

const swipeLargeCard = async (messageCount = 300) => {
  const app = await renderApp({
    messages: [buildShopMail(messageCount)],
    points: 20_000,
  });
  await swipeCard('left');
  return app;
};

describe('the early archive offer', () => {
  test('is not made for less than a minute of work', async () => {
    await swipeLargeCard(200);
    expect(
      screen.queryByRole('button', { name: 'Clear my inbox now' }),
    ).toBeNull();
  });

  test('moves nothing early until it is accepted', async () => {
    expect((await swipeLargeCard()).mailbox.getInboxIds()).toHaveLength(300);
  });

  test('clears the queued mail when it is accepted', async () => {
    const app = await swipeLargeCard();
    await pressButton('Clear my inbox now');
    expect(app.mailbox.getInboxIds()).toEqual([]);
  });

  test('leaves the action undoable', async () => {
    const app = await swipeLargeCard();
    await pressButton('Clear my inbox now');
    await pressButton('Undo');
    expect(app.mailbox.getInboxIds()).toHaveLength(300);
  });

  test('shows the undo card of the swipe that opened it', async () => {
    await swipeLargeCard();
    await pressButton('Undo');
    expect(getTopCard()).toHaveAccessibleName(/^Shop, 300 emails/);
  });

  test('follows a level-up from the same swipe', async () => {
    await renderApp({ messages: [buildShopMail(300)], points: 249 });
    await swipeCard('left');
    await pressButton('Keep going');
    expect(screen.getByText('That’s a lot of mail')).toBeOnTheScreen();
  });

  test('is not repeated after a refusal', async () => {
    const app = await swipeLargeCard();
    await pressButton('Check each email first');
    await app.restart();
    expect(
      screen.queryByRole('button', { name: 'Clear my inbox now' }),
    ).toBeNull();
  });

  test('can be accepted later in Settings', async () => {
    const app = await swipeLargeCard();
    await pressButton('Check each email first');
    await openTab('Settings');
    await pressElement(
      screen.getByRole('switch', { name: 'Clear my inbox now' }),
    );
    expect(app.mailbox.getInboxIds()).toEqual([]);
  });
});

test('the status row says that mail archived early has left the inbox', async () => {
  await swipeLargeCard();
  await pressButton('Clear my inbox now');
  expect(screen.getByText('300 out · checking')).toBeVisible();
});

test.each(['Stats', 'Badges'])(
  '%s says that pending mail is not counted yet',
  async tabName => {
    await swipeLargeCard(200);
    await openTab(tabName);
    expect(
      screen.getByText('200 pending emails aren’t counted yet.'),
    ).toBeVisible();
  },
);

test('a reset asks again when mail that was archived early cannot be put back', async () => {
  const app = await swipeLargeCard();
  await pressButton('Clear my inbox now');
  await app.setOnline(false);
  await openTab('Settings');
  await pressButton('Reset game data');
  await pressButton('Reset my game');
  expect(
    screen.getByText(/If you continue, it stays in All Mail/),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue anyway' })).toBeVisible();
});

describe('the progress sheet', () => {
  const openAfterFirstChunk = async () => {
    const app = await swipeLargeCard(200);
    await app.advanceUntil(() => app.mailbox.getInboxIds().length < 200);
    await pressButton(/^Progress/);
    await app.advanceBy(3000);
    return app;
  };

  test('shows how far the inbox has shrunk', async () => {
    await openAfterFirstChunk();
    expect(
      screen.getByText('100 cleared since you started with 200'),
    ).toBeVisible();
  });

  test('shows the pending action and the time left', async () => {
    await openAfterFirstChunk();
    expect(screen.getByText(/^Archiving 1\d\d of 200$/)).toBeVisible();
    expect(screen.getByText(/^About \d+ s left$/)).toBeVisible();
  });

  test('undoes a pending action', async () => {
    const app = await openAfterFirstChunk();
    await pressButton('Undo Shop');
    expect(app.mailbox.getInboxIds()).toHaveLength(200);
  });
});

test('a background run finishes an action, which can then be undone', async () => {
  const app = await swipeLargeCard(60);
  await app.setForeground(false);
  await app.restart();
  await app.advanceUntilSettled(app.backgroundTasks.runTask());
  expect(app.mailbox.getInboxIds()).toEqual([]);

  await app.setForeground(true);
  await openTab('History');
  await pressButton('Undo Shop');
  expect(app.mailbox.getInboxIds()).toHaveLength(60);
});
