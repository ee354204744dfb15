import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';
import { SMALL_PHONE_VIEWPORT } from '../browser/settings';

test('stats of a new player', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.openTab('Stats');
  await app.capture('stats-new-player', 'Emails cleaned', BOTH_SIZES);
});

test('stats of a top-level player', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.small, { player: 'veteran' });
  await app.openTab('Stats');
  await app.capture('stats-top-level', 'Emails cleaned', BOTH_SIZES);

  await page.getByRole('slider', { name: /^Chart/ }).click();
  await app.capture('stats-selected-day', 'Last 30 days');

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.getByText('moved to Trash').scrollIntoViewIfNeeded();
  await app.capture('stats-selected-day.small', 'Last 30 days');
});
