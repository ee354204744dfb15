import { screen } from '@testing-library/react-native';
import { pressElement, pressButton } from '../interactions';
import { buildShopMail, waitForIdleQueue } from '../queueHelpers';
import { renderApp } from '../renderApp';
import { getTopCard, swipeCard } from './gestures';

const chooseInDrawer = async name => {
  await pressButton('Open menu');
  await pressElement(screen.getByRole('radio', { name }));
};

const RECEIPT = { from: 'Bakery <till@bakery.example>', subject: 'Receipt' };

test('acceptance check 7: Mode fallback', async () => {
  await renderApp({ messages: [buildShopMail(12)] });
  await chooseInDrawer('SOLO');
  expect(
    screen.getByText('No emails in SOLO — switched to BULK'),
  ).toBeVisible();
  expect(getTopCard()).toHaveAccessibleName(/^Shop, 12 emails/);
});

test('choosing a mode lists the inbox again', async () => {
  const app = await renderApp({ messages: [buildShopMail(12)] });
  app.mailbox.deliverMail(RECEIPT);
  await chooseInDrawer('SOLO');
  expect(getTopCard()).toHaveAccessibleName(/^Bakery: Receipt/);
});

test('the next launch starts in the chosen mode', async () => {
  const app = await renderApp({ messages: [buildShopMail(12), RECEIPT] });
  await chooseInDrawer('SOLO');
  await app.restart();
  expect(getTopCard()).toHaveAccessibleName(/^Bakery: Receipt/);
});

describe('Show every email in SOLO', () => {
  const archiveOneOfTwelve = async () => {
    const app = await renderApp({ messages: [buildShopMail(12)] });
    await pressButton('Open menu');
    await pressElement(
      screen.getByRole('switch', { name: 'Show every email in SOLO' }),
    );
    await pressElement(screen.getByRole('radio', { name: 'SOLO' }));
    await app.restart();
    await swipeCard('left');
    return app;
  };

  test('gives a sender’s messages their own cards, also after a restart', async () => {
    expect((await archiveOneOfTwelve()).mailbox.getInboxIds()).toHaveLength(11);
  });

  test('allows undo of one such card', async () => {
    const app = await archiveOneOfTwelve();
    await pressButton('Undo');
    expect(app.mailbox.getInboxIds()).toHaveLength(12);
  });
});

describe.each([
  ['Promotions', { labelIds: ['INBOX', 'CATEGORY_PROMOTIONS'] }],
  ['Social', { labelIds: ['INBOX', 'CATEGORY_SOCIAL'] }],
  ['Unread', { labelIds: ['INBOX', 'UNREAD'] }],
  ['Older than a year', { date: '2025-06-01T00:00:00Z' }],
  ['Larger than 5 MB', { sizeBytes: 6_000_000 }],
])('the filter %s', (name, matchingSpec) => {
  const deleteFilteredCard = async () => {
    const app = await renderApp({
      messages: [
        buildShopMail(8),
        buildShopMail(3, { ...matchingSpec, subject: 'Matches' }),
      ],
    });
    await chooseInDrawer(name);
    await swipeCard('up');
    await waitForIdleQueue(app);
    return app;
  };

  test('limits a delete to the matching mail', async () => {
    const { mailbox } = await deleteFilteredCard();
    expect(
      mailbox.getTrashIds().map(id => mailbox.getMessage(id).subject),
    ).toEqual(Array(3).fill('Matches'));
  });

  test('shows the card again after undo', async () => {
    const app = await deleteFilteredCard();
    await pressButton('Undo');
    expect(app.mailbox.getInboxIds()).toHaveLength(11);
    expect(getTopCard()).toHaveAccessibleName(/^Shop, 3 emails/);
  });
});
