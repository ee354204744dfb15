import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

test('onboarding panes', async ({ app }) => {
  await app.open();
  await app.capture('onboarding-privacy', 'No ads', BOTH_SIZES);
  await app.pressButton('Next');
  await app.capture('onboarding-moves', 'Three moves', BOTH_SIZES);
  await app.pressButton('Next');
  await app.capture('onboarding-game', 'Connect Gmail', BOTH_SIZES);
});

test('cancelled sign-in', async ({ app }) => {
  await app.open();
  await app.pressButton('Next');
  await app.pressButton('Next');
  const consentPage = await app.openConsentPage('Connect Gmail');
  await app.capture('onboarding-connecting', 'Connecting…');
  await consentPage.getByRole('button', { name: 'Cancel' }).click();
  await app.capture(
    'onboarding-access-denied',
    'Mail access is needed',
    BOTH_SIZES,
  );
});

test('unreadable storage at start-up', async ({ app }) => {
  await app.open();
  await app.failStorageReads();
  await app.capture('startup-failed', 'Can’t load');
});
