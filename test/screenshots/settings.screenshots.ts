import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

test('settings', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.openTab('Settings');
  await app.capture('settings', 'Daily reminder', BOTH_SIZES);

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await app.capture('settings-reminder', 'Reminder time');

  await app.pressButton('Reset game data');
  await app.capture('settings-reset', 'Reset game data?', BOTH_SIZES);

  await app.pressButton('Cancel');
  await app.pressButton('Blocked senders');
  await app.capture('blocked-senders-empty', 'Nobody blocked');

  await app.pressButton('Back');
  await app.pressButton('How to revoke access');
  await app.capture('settings-revoke', 'In your Google Account', BOTH_SIZES);
});

test('accounts', async ({ app, page, google }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.pressButton('Open menu');
  await app.grantAccess('Add account', TEST_LOGINS.empty);
  await page.getByText(TEST_LOGINS.empty).waitFor();
  await google.revokeGrant(TEST_LOGINS.empty);
  await page.reload();
  await app.pressButton('Switch account');
  await app.capture(
    'accounts-sheet',
    page.getByRole('button', { name: 'Add account' }),
  );

  await app.pressButton(`Switch to ${TEST_LOGINS.small}`);
  await app.getTopCard().waitFor();
  await app.pressButton('Open menu');
  await app.capture(
    'drawer',
    page.getByRole('radio', { name: 'BULK' }),
    BOTH_SIZES,
  );

  await app.pressButton('Remove account');
  await app.capture('accounts', /^Added /, BOTH_SIZES);

  await app.pressButton(`Remove ${TEST_LOGINS.small}`);
  await app.capture(
    'accounts-remove',
    page.getByRole('alertdialog'),
    BOTH_SIZES,
  );
});

test('unsubscribe methods and blocked senders', async ({
  app,
  page,
  google,
}) => {
  await google.addAccount({
    email: TEST_LOGINS.small,
    messages: [
      {
        from: 'Daily Bargains <offers@broken-deals.example>',
        count: 4,
        unsubscribe: 'one-click',
      },
      {
        from: 'Forum Digest <digest@forum.example>',
        count: 3,
        unsubscribe: 'one-click',
      },
      { from: 'Corner Bakery <hello@bakery.example>', count: 2 },
    ],
  });
  await app.signIn(TEST_LOGINS.small);
  await app.pressButton('More choices for this sender');
  await app.pressButton('Aggressive Unsubscribe');
  await app.capture('unsubscribe-offer', page.getByRole('alertdialog'));

  await app.pressButton('Open their page');
  await app.capture('unsubscribe-page', 'Finish on this page', BOTH_SIZES);

  await app.pressButton('Done');
  await app.pressButton('More choices for this sender');
  await app.pressButton('Aggressive Unsubscribe');
  await app.openTab('History');
  await page.getByText('Unsubscribed · 3 archived').waitFor();
  await app.openTab('Settings');
  await app.pressButton('Blocked senders');
  await app.capture('blocked-senders', 'Unblock', BOTH_SIZES);
});

test('denied reminder', async ({ app, context, page }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.signIn(TEST_LOGINS.small);
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await app.capture(
    'settings-reminder-denied',
    'Notifications are off',
    BOTH_SIZES,
  );
});
