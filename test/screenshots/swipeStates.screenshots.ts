import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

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
  await app.capture('swipe-loading', page.getByLabel('Scanning your inbox'));
  await app.capture('swipe-mode-offer', 'Play SOLO instead', BOTH_SIZES);
});

test('exhausted quota', async ({ app, google }) => {
  await google.addFault({ kind: 'quotaExceeded', method: 'messages.get' });
  await app.signIn(TEST_LOGINS.small);
  await app.capture('swipe-waiting-for-quota', 'Short break');
});

test('failed scan', async ({ app, google }) => {
  await google.addFault({ kind: 'forbidden', method: 'messages.list' });
  await app.signIn(TEST_LOGINS.small);
  await app.capture('swipe-scan-failed', 'Scan failed', BOTH_SIZES);
});

test('offline with cards', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.getTopCard().waitFor();
  await app.setOnline(false);
  await app.capture('swipe-offline', 'You’re offline', BOTH_SIZES);
});

test('offline without cards', async ({ app }) => {
  await app.signIn(TEST_LOGINS.empty);
  await app.capture('swipe-empty-inbox', 'Nothing left to sort');
  await app.setOnline(false);
  await app.capture('swipe-offline-no-cards', 'No signal', BOTH_SIZES);
});

test('unreachable server', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.disconnectServer();
  await page.reload();
  await app.capture(
    'swipe-server-unreachable',
    'Can’t reach the server',
    BOTH_SIZES,
  );
});

test('revoked grant', async ({ app, google, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await google.revokeGrant(TEST_LOGINS.small);
  await page.reload();
  await app.capture('swipe-reconnect', 'Signed out', BOTH_SIZES);
});

test('failed action', async ({ app, google }) => {
  await app.signIn(TEST_LOGINS.small);
  await google.addFault({ kind: 'forbidden', method: 'messages.batchModify' });
  await app.pressButton('Archive all');
  await app.capture('swipe-action-failed', 'Couldn’t archive', BOTH_SIZES);
});

test('failed write', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.failStorageWrites();
  await app.pressButton('Archive all');
  await app.capture(
    'swipe-write-failed',
    'Couldn’t save your progress',
    BOTH_SIZES,
  );
});

test('emptied filter', async ({ app, google, page }) => {
  await google.addAccount(ONE_SENDER_ACCOUNT);
  await app.signIn(ONE_SENDER_ACCOUNT.email);
  await app.pressButton('Open menu');
  await page.getByLabel('Older than a year').click();
  await app.capture('swipe-filter-empty', 'Stage clear', BOTH_SIZES);
});

test('all sorted, then inbox zero', async ({ app, google }) => {
  await google.addAccount(ONE_SENDER_ACCOUNT);
  await app.signIn(ONE_SENDER_ACCOUNT.email);
  await app.pressButton('Archive all');
  await app.capture('swipe-all-sorted', 'keep the app open', {
    ...BOTH_SIZES,
    delayMs: 200,
  });
  await app.capture('swipe-inbox-zero', 'Rescan', {
    ...BOTH_SIZES,
    delayMs: 5500,
  });
});
