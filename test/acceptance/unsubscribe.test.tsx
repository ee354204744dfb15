import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../interactions';
import { buildShopMail, SHOP, waitForIdleQueue } from '../queueHelpers';
import { renderApp } from '../renderApp';
import { openSenderSheet } from './gestures';

const unsubscribeFromShop = async (spec, beforeLaunch = undefined) => {
  const app = await renderApp({
    messages: [buildShopMail(12, spec)],
    beforeLaunch,
  });
  await openSenderSheet();
  await pressButton(/^(Aggressive Unsubscribe|Block and archive)$/);
  await waitForIdleQueue(app);
  return app;
};

const buildOneClickHeaders = (host, ...otherUris) => ({
  headers: {
    'List-Unsubscribe': [`https://${host}/leave`, ...otherUris]
      .map(uri => `<${uri}>`)
      .join(),
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  },
});

const fireBrowserEvent = async (app, ...event) => {
  fireEvent(screen.getByTestId('browser-view'), ...event);
  await app.advanceBy(500);
};

test('acceptance check 6: Aggressive Unsubscribe', async () => {
  const app = await unsubscribeFromShop({ unsubscribe: 'one-click' });
  expect(app.google.unsubscribeRequests).toMatchObject([
    { method: 'POST', body: 'List-Unsubscribe=One-Click' },
  ]);
  expect(app.mailbox.filters).toMatchObject([
    { criteria: { from: SHOP }, action: { removeLabelIds: ['INBOX'] } },
  ]);
  expect(Object.values(app.mailbox.getLabelsById())).toEqual(
    Array(12).fill([]),
  );
});

test.each([
  ['one-click', 'Unsubscribed · 12 archived'],
  ['mailto', 'Request sent · 12 archived'],
  [undefined, 'Blocked only · 12 archived'],
])(
  'History reports the method %s as "%s"',
  async (unsubscribe, expectedText) => {
    await unsubscribeFromShop({ unsubscribe });
    await openTab('History');
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('a web link opens in the in-app browser', async () => {
  await unsubscribeFromShop({ unsubscribe: 'web' });
  expect(screen.getByTestId('browser-view')).toHaveProp(
    'url',
    'https://shop.example/unsubscribe/news',
  );
});

test('History reports a web page as opened, not as unsubscribed', async () => {
  const app = await unsubscribeFromShop({ unsubscribe: 'web' });
  await fireBrowserEvent(app, 'load', 'https://shop.example/');
  await pressButton('Done');
  await openTab('History');
  expect(screen.getByText('Page opened · 12 archived')).toBeVisible();
});

test('each failed method offers the next, down to the mail', async () => {
  const app = await unsubscribeFromShop(
    buildOneClickHeaders('broken-deals.example', 'mailto:leave@shop.example'),
  );
  await pressButton('Open their page');
  await fireBrowserEvent(app, 'error');
  expect(app.mailbox.sentMail).toEqual([]);
  await pressButton('Send the email');
  expect(app.mailbox.sentMail).toMatchObject([
    { recipients: ['leave@shop.example'] },
  ]);
});

test.each([
  ['broken-deals.example', 'Unsubscribe failed · 12 archived'],
  ['slow-deals.example', 'Unsubscribe unanswered · 12 archived'],
])('the other steps finish when the site is %s', async (host, expectedText) => {
  const app = await unsubscribeFromShop(buildOneClickHeaders(host));
  expect(app.mailbox.filters).toHaveLength(1);
  await app.advanceBy(15_000);
  await pressButton('Not now');
  await openTab('History');
  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  ['a duplicate filter', [SHOP], 'Gmail already had this filter'],
  [
    'the filter limit',
    Array.from({ length: 1000 }, (_, index) => `list${index}@other.example`),
    'Not blocked: Gmail’s limit of 1,000 filters is reached',
  ],
])(
  'History reports %s while the other steps finish',
  async (_, addresses, expectedText) => {
    await unsubscribeFromShop({ unsubscribe: 'one-click' }, device =>
      addresses.forEach(from => device.mailbox.addFilter({ from })),
    );
    await openTab('History');
    expect(screen.getByText('Unsubscribed · 12 archived')).toBeVisible();
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('undo deletes the filter, restores the inbox and says that the unsubscribe stays', async () => {
  const app = await unsubscribeFromShop({ unsubscribe: 'one-click' });
  await openTab('History');
  await pressButton('Undo Shop');
  expect(app.mailbox.filters).toEqual([]);
  expect(app.mailbox.getInboxIds()).toHaveLength(12);
  expect(screen.getByText('The unsubscribe itself stays')).toBeVisible();
});
