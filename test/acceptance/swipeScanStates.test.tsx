import { screen } from '@testing-library/react-native';
import type { Fault } from '../../dev/fakeGoogle/FaultInjector';
import { pressElement, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { getTopCard, queryTopCard, swipeCard } from './gestures';

const SHOP_MAIL = { from: 'Shop <news@shop.example>', count: 2 };
const LIBRARY_MAIL = { from: 'City Library <desk@library.example>' };
const SLOW_LIST: Fault = {
  kind: 'latency',
  method: 'messages.list',
  delayMs: 5000,
};

const renderWithFault = (fault: Fault) =>
  renderApp({
    messages: [SHOP_MAIL, LIBRARY_MAIL],
    beforeLaunch: device => device.google.faults.add(fault),
  });

const queryInboxZero = () =>
  screen.queryByRole('header', { name: 'Inbox zero!' });

test('a scan shows a skeleton, and no offer in its first 3 s', async () => {
  const app = await renderWithFault(SLOW_LIST);

  await app.advanceBy(2900);

  expect(screen.getByLabelText('Scanning your inbox')).toBeOnTheScreen();
  expect(screen.queryByText('Play SOLO instead')).toBeNull();
});

test('a mode without a card after 3 s offers the other mode', async () => {
  const app = await renderWithFault(SLOW_LIST);
  await app.advanceBy(3000);

  await pressButton('Play SOLO instead');
  await app.advanceUntil(queryTopCard);

  expect(getTopCard()).toHaveAccessibleName(/^City Library/);
});

test('a scan that waits for quota says so and resumes by itself', async () => {
  const app = await renderWithFault({ kind: 'quotaExceeded' });
  await app.advanceBy(16_000);
  expect(screen.getByText(/^Gmail limits how fast/)).toBeOnTheScreen();

  app.google.faults.clear();
  await app.advanceUntil(queryTopCard);

  expect(getTopCard()).toHaveAccessibleName(/^Shop/);
});

test('a failed scan names its cause and is not inbox zero', async () => {
  await renderWithFault({ kind: 'noMailbox', method: 'messages.list' });

  expect(
    screen.getByText('This Google account has no Gmail inbox.'),
  ).toBeOnTheScreen();
  expect(queryInboxZero()).toBeNull();
});

test('Retry repeats a failed scan', async () => {
  const app = await renderWithFault({ kind: 'forbidden' });

  app.google.faults.clear();
  await pressButton('Retry');

  expect(getTopCard()).toHaveAccessibleName(/^Shop/);
});

test('a scan that fails with cards on screen shows a banner above them', async () => {
  const app = await renderApp({ messages: [SHOP_MAIL] });
  await app.setForeground(false);

  app.google.faults.add({ kind: 'forbidden', method: 'messages.list' });
  await app.setForeground(true);

  expect(screen.getByText('The scan stopped')).toBeOnTheScreen();
  expect(getTopCard()).toBeEnabled();
});

test('emptying BULK switches to SOLO and says so', async () => {
  await renderApp({ messages: [SHOP_MAIL, LIBRARY_MAIL] });

  await swipeCard('left');

  expect(
    screen.getByText('No emails in BULK — switched to SOLO'),
  ).toBeOnTheScreen();
  expect(getTopCard()).toHaveAccessibleName(/^City Library/);
});

describe('while the mail of the last card is moving', () => {
  const swipeLastCard = async () => {
    const app = await renderApp({ messages: [{ ...SHOP_MAIL, count: 60 }] });
    await swipeCard('left');
    return app;
  };

  test('the deck says "All sorted" until inbox zero is true', async () => {
    const app = await swipeLastCard();
    expect(screen.getByText('All sorted')).toBeOnTheScreen();

    await app.advanceUntil(queryInboxZero);

    expect(app.mailbox.getInboxIds()).toEqual([]);
  });

  test('Swipe shows the progress and the time left', async () => {
    const app = await swipeLastCard();

    await app.advanceBy(5000);

    expect(screen.getByText(/^Moving \d+ of 60$/)).toBeOnTheScreen();
    expect(
      screen.getByText(/^About \d+ s left · keep the app open$/),
    ).toBeOnTheScreen();
  });
});

test('Rescan at inbox zero finds new mail', async () => {
  const app = await renderApp({ messages: [] });
  app.mailbox.deliverMail(SHOP_MAIL);

  await pressButton('Rescan');

  expect(getTopCard()).toHaveAccessibleName(/^Shop/);
});

describe('with a filter that matches nothing', () => {
  const renderEmptyFilter = async () => {
    await renderApp({ messages: [SHOP_MAIL] });
    await pressButton('Open menu');
    await pressElement(screen.getByRole('radio', { name: 'Social' }));
  };

  test('the deck names the filter and is not inbox zero', async () => {
    await renderEmptyFilter();

    expect(screen.getByText('No cards left in “Social”.')).toBeOnTheScreen();
    expect(queryInboxZero()).toBeNull();
  });

  test.each(['Show everything', 'Clear filter: Social'])(
    '"%s" brings the cards back',
    async buttonName => {
      await renderEmptyFilter();

      await pressButton(buttonName);

      expect(getTopCard()).toHaveAccessibleName(/^Shop/);
    },
  );
});
