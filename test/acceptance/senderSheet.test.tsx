import { screen } from '@testing-library/react-native';
import type { MessageSpec } from '../../dev/fakeGoogle/mailbox/types';
import { pressElement, pressButton } from '../interactions';
import { renderApp, type RenderedApp } from '../renderApp';
import { getTopCard, openSenderSheet, queryTopCard } from './gestures';

const VERIFICATION_DURATION_MS = 3500;
const from = 'Shop <news@shop.example>';

const renderSheet = async (unsubscribe?: MessageSpec['unsubscribe']) => {
  const app = await renderApp({
    messages: [
      { from, unsubscribe, id: 'newest', subject: 'Last chance' },
      { from, unsubscribe, count: 11 },
    ],
  });
  await openSenderSheet();
  return app;
};

const chooseAction = async (app: RenderedApp, name: string) => {
  await pressButton(name);
  await app.advanceBy(VERIFICATION_DURATION_MS);
};

test('acceptance check 5: Bulk archive', async () => {
  const app = await renderSheet();

  await chooseAction(app, 'Archive all');

  expect(Object.values(app.mailbox.getLabelsById())).toEqual(
    Array(12).fill([]),
  );
  expect(screen.getByLabelText(/Points: 24\./)).toBeOnTheScreen();
});

test('Delete all moves the sender’s mail to Trash', async () => {
  const app = await renderSheet();

  await chooseAction(app, 'Delete all');

  expect(app.mailbox.getTrashIds()).toHaveLength(12);
});

test('Keep all hides the card and changes no mail', async () => {
  const app = await renderSheet();

  await chooseAction(app, 'Keep all');

  expect(queryTopCard()).toBeNull();
  expect(app.mailbox.getInboxIds()).toHaveLength(12);
});

test('Review one by one shows the sender’s mail in SOLO', async () => {
  await renderSheet();

  await pressButton('Review one by one');

  expect(getTopCard()).toHaveAccessibleName(/^Shop: Last chance/);
  expect(screen.getByText('12 emails left')).toBeOnTheScreen();
});

test('the card’s More button opens the sheet without a gesture', async () => {
  await renderApp({ messages: [{ from, count: 2 }] });

  await pressButton('More choices for this sender');

  expect(screen.getByText('Review one by one')).toBeOnTheScreen();
});

test('screen readers reach the deck again only after the sheet closes', async () => {
  await renderSheet();
  expect(queryTopCard()).toBeNull();

  await pressButton('Close');

  expect(getTopCard()).toHaveAccessibleName(/^Shop, 12 emails/);
});

test('the sheet closes when the connection is lost', async () => {
  const app = await renderSheet();

  await app.setOnline(false);

  expect(screen.queryByText('Review one by one')).toBeNull();
});

test.each([
  ['one-click', 'One-click request to shop.example'],
  ['web', 'Opens a page on shop.example'],
  ['mailto', 'Sends an email to unsubscribe@shop.example'],
] as const)(
  'the sheet names the %s method and its target',
  async (method, expectedText) => {
    await renderSheet(method);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a sender without a method is offered "Block and archive"', async () => {
  const app = await renderSheet();

  await chooseAction(app, 'Block and archive');

  expect(app.mailbox.filters).toHaveLength(1);
  expect(app.mailbox.getInboxIds()).toEqual([]);
});

describe('under More', () => {
  const chooseMoreAction = async (name: string) => {
    const app = await renderSheet('one-click');
    await pressButton('More');
    await chooseAction(app, name);
    return app;
  };

  test('"Keep the newest, archive the rest" leaves only the newest', async () => {
    const app = await chooseMoreAction('Keep the newest, archive the rest');

    expect(app.mailbox.getInboxIds()).toEqual(['newest']);
  });

  test('"Unsubscribe and delete" unsubscribes and moves the mail to Trash', async () => {
    const app = await chooseMoreAction('Unsubscribe and delete');

    expect(app.google.unsubscribeRequests).toHaveLength(1);
    expect(app.mailbox.getTrashIds()).toHaveLength(12);
  });

  test.each(['Keep the newest, archive the rest', 'Unsubscribe and delete'])(
    'one Undo reverses "%s"',
    async name => {
      const app = await chooseMoreAction(name);

      await pressButton('Undo');

      expect(app.mailbox.getInboxIds()).toHaveLength(12);
      expect(getTopCard()).toHaveAccessibleName(/^Shop, 12 emails/);
    },
  );
});

describe('with a filter active', () => {
  const renderFilteredCard = async () => {
    const app = await renderApp({
      messages: [
        { from, count: 2, labelIds: ['INBOX', 'UNREAD'] },
        { from, count: 10 },
      ],
    });
    await pressButton('Open menu');
    await pressElement(screen.getByRole('radio', { name: 'Unread' }));
    return app;
  };

  test('the sheet shows how much mail an unsubscribe covers', async () => {
    await renderFilteredCard();

    await openSenderSheet();

    expect(screen.getByText(/^Covers all 12 emails/)).toBeOnTheScreen();
  });

  test('a failed count withholds the unsubscribe until Retry succeeds', async () => {
    const app = await renderFilteredCard();
    app.google.faults.add({ kind: 'forbidden', method: 'messages.list' });
    await openSenderSheet();
    expect(screen.queryByText('Block and archive')).toBeNull();

    app.google.faults.clear();
    await pressButton('Retry');

    expect(screen.getByText('Block and archive')).toBeOnTheScreen();
  });
});
