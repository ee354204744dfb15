import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';

test('empty history', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.openTab('History');
  await app.capture('history-empty', { hasSmallVariant: true });
});

test('history rows and filters', async ({ app, page, google }) => {
  const waitForDoneCount = (count: number) =>
    page
      .getByText(/· Done$/)
      .nth(count - 1)
      .waitFor({ state: 'attached' });

  await app.signIn(TEST_LOGINS.small);
  await app.openTab('History');
  await app.openTab('Swipe');
  await app.pressButton('More choices for this sender');
  await app.pressButton('Aggressive Unsubscribe');
  await waitForDoneCount(1);
  await app.pressButton('Keep all');
  await waitForDoneCount(2);
  await app.pressButton('Delete all');
  await waitForDoneCount(3);
  await google.addFault({
    kind: 'forbidden',
    method: 'messages.batchModify',
    count: 1,
  });
  await app.pressButton('Archive all');
  await app.openTab('History');
  await page.getByText(/· Failed$/).waitFor();
  await app.pressButton('Undo Pixel Weekly');
  await app.pressButton('Dismiss');
  await app.capture('history', { hasSmallVariant: true });

  await app.pressButton(/^Filter by type/);
  await app.capture('history-type-filter');

  await app.pressButton('Keep');
  await app.pressButton('Search by sender');
  await page.getByLabel('Sender name or address').fill('bakery');
  await app.capture('history-no-match', { hasSmallVariant: true });
});

test('a long queue', async ({ app }) => {
  await app.signIn(TEST_LOGINS.huge);
  await app.pressButton('Delete all');
  await app.capture('queue-early-archive-offer', { hasSmallVariant: true });

  await app.pressButton('Check each email first');
  await app.pressButton('Archive all');
  await app.pressButton('Keep going');
  await app.openTab('History');
  await app.capture('history-pending');

  await app.openTab('Swipe');
  await app.pressButton(/^Progress/);
  await app.capture('queue-sheet', { hasSmallVariant: true });
});
