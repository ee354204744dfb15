import { test } from '../browser/fixtures';

const BOTH_SIZES = { hasSmallVariant: true };

test('onboarding panes', async ({ app, page }) => {
  await app.open();
  await page.getByText('No ads').waitFor();
  await app.capture('onboarding-privacy', BOTH_SIZES);
  await app.pressButton('Next');
  await app.capture('onboarding-moves', BOTH_SIZES);
  await app.pressButton('Next');
  await app.capture('onboarding-game', BOTH_SIZES);
});

test('cancelled sign-in', async ({ app }) => {
  await app.open();
  await app.pressButton('Next');
  await app.pressButton('Next');
  const consentPage = await app.openConsentPage('Connect Gmail');
  await app.capture('onboarding-connecting');
  await consentPage.getByRole('button', { name: 'Cancel' }).click();
  await app.capture('onboarding-access-denied', BOTH_SIZES);
});

test('unreadable storage at start-up', async ({ app, page }) => {
  await app.open();
  await app.failStorageReads();
  await page.getByText('Can’t load').waitFor();
  await app.capture('startup-failed');
});
