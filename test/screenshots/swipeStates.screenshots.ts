import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';

const BOTH_SIZES = { hasSmallVariant: true };

const ONE_SENDER_ACCOUNT = {
  email: 'one-sender@example.com',
  messages: [{ from: 'MegaMart Deals <deals@megamart.example>', count: 36 }],
};

test('slow scan', async ({ app, google, page }) => {
  await google.addFault({
    kind: 'latency',
    method: 'messages.get',
    delayMs: 12000,
  });
  await app.signIn(TEST_LOGINS.small);
  await app.capture('swipe-loading');
  await page.getByText('Play SOLO instead').waitFor();
  await app.capture('swipe-mode-offer', BOTH_SIZES);
});

test('exhausted quota', async ({ app, google, page }) => {
  await google.addFault({ kind: 'quotaExceeded', method: 'messages.get' });
  await app.signIn(TEST_LOGINS.small);
  await page.getByText('Short break').waitFor();
  await app.capture('swipe-waiting-for-quota');
});

test('failed scan', async ({ app, google, page }) => {
  await google.addFault({ kind: 'forbidden', method: 'messages.list' });
  await app.signIn(TEST_LOGINS.small);
  await page.getByText('Scan failed').waitFor();
  await app.capture('swipe-scan-failed', BOTH_SIZES);
});

test('offline with cards', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.getTopCard().waitFor();
  await app.setOnline(false);
  await app.capture('swipe-offline', BOTH_SIZES);
});

test('offline without cards', async ({ app }) => {
  await app.signIn(TEST_LOGINS.empty);
  await app.capture('swipe-empty-inbox');
  await app.setOnline(false);
  await app.capture('swipe-offline-no-cards', BOTH_SIZES);
});

test('unreachable server', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.disconnectServer();
  await page.reload();
  await page.getByText('Can’t reach the server').waitFor();
  await app.capture('swipe-server-unreachable', BOTH_SIZES);
});

test('revoked grant', async ({ app, google, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await google.revokeGrant(TEST_LOGINS.small);
  await page.reload();
  await page.getByText('Signed out').waitFor();
  await app.capture('swipe-reconnect', BOTH_SIZES);
});

test('failed action', async ({ app, google, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await google.addFault({ kind: 'forbidden', method: 'messages.batchModify' });
  await app.pressButton('Archive all');
  await page.getByText('Couldn’t archive').waitFor();
  await app.capture('swipe-action-failed', BOTH_SIZES);
});

test('failed write', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.failStorageWrites();
  await app.pressButton('Archive all');
  await app.capture('swipe-write-failed', BOTH_SIZES);
});

test('emptied filter', async ({ app, google, page }) => {
  await google.addAccount(ONE_SENDER_ACCOUNT);
  await app.signIn(ONE_SENDER_ACCOUNT.email);
  await app.pressButton('Open menu');
  await page.getByLabel('Older than a year').click();
  await app.capture('swipe-filter-empty', BOTH_SIZES);
});

test('all sorted, then inbox zero', async ({ app, google, page }) => {
  await google.addAccount(ONE_SENDER_ACCOUNT);
  await app.signIn(ONE_SENDER_ACCOUNT.email);
  await app.pressButton('Archive all');
  await page.getByText('keep the app open').waitFor();
  await app.capture('swipe-all-sorted', { ...BOTH_SIZES, delayMs: 200 });
  await page.getByText('Rescan').waitFor();
  await app.capture('swipe-inbox-zero', { ...BOTH_SIZES, delayMs: 5500 });
});
