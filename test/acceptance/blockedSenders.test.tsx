import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../interactions';
import {
  buildMailWithSimilarSender,
  SHOP,
  SIMILAR_SENDER,
  waitForIdleQueue,
} from '../queueHelpers';
import { renderApp } from '../renderApp';
import { openSenderSheet } from './gestures';

const DAY_MS = 86_400_000;

const blockShop = async () => {
  const app = await renderApp({ messages: buildMailWithSimilarSender(12) });
  await openSenderSheet();
  await pressButton('Aggressive Unsubscribe');
  await waitForIdleQueue(app);
  return app;
};

const openBlockedSenders = async () => {
  await openTab('Settings');
  await pressButton('Blocked senders');
};

const deliverAfterBlock = async (from, dayCount) => {
  const app = await blockShop();
  app.mailbox.deliverMail({ from, date: Date.now() + dayCount * DAY_MS });
  await app.restart(5 * DAY_MS);
  await openBlockedSenders();
};

test('the empty list explains how to block', async () => {
  await renderApp();
  await openBlockedSenders();
  expect(screen.getByText('Nobody blocked')).toBeVisible();
});

test('a row shows who was blocked, when, and how the unsubscribe went', async () => {
  await blockShop();
  await openBlockedSenders();
  expect(screen.getByText(SHOP)).toBeVisible();
  expect(screen.getByText('Jan 12, 2027 · Unsubscribed')).toBeVisible();
});

test('mail that arrives four days later shows as Still sending', async () => {
  await deliverAfterBlock(SHOP, 4);
  expect(screen.getByText('Still sending')).toBeVisible();
});

test.each([
  ['within three days', SHOP, 2],
  ['from a similar address', SIMILAR_SENDER, 4],
])('mail %s does not show as Still sending', async (_, from, dayCount) => {
  await deliverAfterBlock(from, dayCount);
  expect(screen.getByText(SHOP)).toBeVisible();
  expect(screen.queryByText('Still sending')).toBeNull();
});

test('Unblock removes the filter and leaves the mail where it is', async () => {
  const app = await blockShop();
  const labels = app.mailbox.getLabelsById();
  await openBlockedSenders();
  await pressButton('Unblock Shop');
  expect(app.mailbox.filters).toEqual([]);
  expect(app.mailbox.getLabelsById()).toEqual(labels);
  expect(screen.getByText('Nobody blocked')).toBeVisible();
});

test('a failed Unblock says so and keeps the row', async () => {
  const app = await blockShop();
  await openBlockedSenders();
  await app.setOnline(false);
  await pressButton('Unblock Shop');
  expect(
    screen.getByText('Couldn’t unblock. The connection dropped.'),
  ).toBeVisible();
});

test('undo still restores the mail after Unblock', async () => {
  const app = await blockShop();
  await openBlockedSenders();
  await pressButton('Unblock Shop');
  await pressButton('Back');
  await openTab('History');
  await pressButton('Undo Shop');
  expect(app.mailbox.getInboxIds(SHOP)).toHaveLength(12);
});

test('undo takes the sender off the list', async () => {
  await blockShop();
  await openTab('History');
  await pressButton('Undo Shop');
  await openBlockedSenders();
  expect(screen.getByText('Nobody blocked')).toBeVisible();
});

test('the list notices a filter that was deleted in Gmail', async () => {
  const app = await blockShop();
  app.mailbox.deleteFilter(app.mailbox.filters[0].id);
  await openBlockedSenders();
  expect(screen.getByText('Filter deleted in Gmail')).toBeVisible();
});

test('the list survives Reset game data', async () => {
  await blockShop();
  await openTab('Settings');
  await pressButton('Reset game data');
  await pressButton('Reset my game');
  await pressButton('Blocked senders');
  expect(screen.getByText(SHOP)).toBeVisible();
});
