import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

/** Any first card is large enough to open the early archive offer. */
const LARGE_SENDERS_ACCOUNT = {
  email: 'backlog@example.com',
  messages: [
    {
      from: 'MegaMart Deals <deals@megamart.example>',
      subject: 'Your weekend picks are here',
      count: 1240,
    },
    {
      from: 'Job Alerts <alerts@jobs.example>',
      subject: 'New jobs near you',
      count: 860,
    },
    {
      from: 'FitClub <hello@fitclub.example>',
      subject: 'Your week in workouts',
      count: 415,
    },
  ],
};

test('empty history', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.openTab('History');
  await app.capture('history-empty', 'Insert coin', BOTH_SIZES);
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
  await app.capture('history', 'Undone', BOTH_SIZES);

  await app.pressButton(/^Filter by type/);
  await app.capture('history-type-filter', 'Filter by type');

  await app.pressButton('Keep');
  await app.pressButton('Search by sender');
  await page.getByLabel('Sender name or address').fill('bakery');
  await app.capture('history-no-match', 'No match', BOTH_SIZES);
});

test('a long queue', async ({ app, google }) => {
  await google.addAccount(LARGE_SENDERS_ACCOUNT);
  await app.signIn(LARGE_SENDERS_ACCOUNT.email);
  await app.pressButton('Delete all');
  await app.capture(
    'queue-early-archive-offer',
    'That’s a lot of mail',
    BOTH_SIZES,
  );

  await app.pressButton('Check each email first');
  await app.pressButton('Archive all');
  await app.pressButton('Keep going');
  await app.openTab('History');
  await app.capture('history-pending', /· Pending$/);

  await app.openTab('Swipe');
  await app.pressButton(/^Progress/);
  await app.capture('queue-sheet', 'Still moving', BOTH_SIZES);
});

test('early archive', async ({ app, google }) => {
  await google.addAccount(LARGE_SENDERS_ACCOUNT);
  await app.signIn(LARGE_SENDERS_ACCOUNT.email);
  await app.pressButton('Archive all');
  await app.pressButton('Clear my inbox now');
  await app.capture('swipe-archived-early', 'out · checking', BOTH_SIZES);

  await app.openTab('History');
  await app.capture('history-archived-early', 'Already out of your inbox');

  await app.openTab('Stats');
  await app.capture('stats-pending', 'aren’t counted yet');
});
