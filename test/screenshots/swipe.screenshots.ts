import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

test('BULK card and sender sheet', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.capture('swipe-bulk', app.getTopCard(), BOTH_SIZES);
  await app.getTopCard().click({ delay: 700 });
  await app.capture('swipe-sender-sheet', 'They stay in All Mail', BOTH_SIZES);
  await app.pressButton('More');
  await app.capture('swipe-sender-sheet-more', 'Keep the newest');
});

test('SOLO card, drags and undo card', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.small, { player: 'veteran' });
  await app.pressButton('Open menu');
  await page.getByLabel(/^SOLO/).click();
  await app.capture('swipe-solo', 'Tap the card to read it', BOTH_SIZES);
  for (const [name, offset] of [
    ['keep', { x: 120 }],
    ['archive', { x: -120 }],
    ['delete', { y: -120 }],
  ] as const) {
    const endDrag = await app.startDrag(app.getTopCard(), offset);
    await app.capture(`swipe-drag-${name}`, app.getTopCard(), { delayMs: 100 });
    await endDrag();
  }
  await app.capture('swipe-undo-card', /^Undo$/, {
    ...BOTH_SIZES,
    delayMs: 300,
  });
});

test('scan of a large inbox', async ({ app }) => {
  await app.signIn(TEST_LOGINS.large);
  await app.capture('swipe-scan-progress', app.getTopCard(), BOTH_SIZES);
});

test('pending action', async ({ app, google }) => {
  const email = 'two-senders@example.com';
  await google.addAccount({
    email,
    messages: [
      { from: 'Job Alerts <alerts@jobs.example>', count: 220 },
      {
        from: 'FitClub <hello@fitclub.example>',
        subject: 'Your week in workouts',
        count: 9,
      },
    ],
  });
  await app.signIn(email);
  await app.pressButton('Archive all');
  await app.capture('swipe-queue-progress', 'keep the app open', BOTH_SIZES);
});

test('active filter', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.pressButton('Open menu');
  await page.getByLabel('Promotions').click();
  await app.capture('swipe-filter', 'emails in this filter', BOTH_SIZES);
});

for (const [mode, buttonName] of [
  ['BULK', 'Keep all'],
  ['SOLO', 'Keep'],
] as const) {
  test(`unusual ${mode} cards`, async ({ app, page }) => {
    await app.signIn(TEST_LOGINS.unusual, { player: 'veteran' });
    await app.pressButton('Open menu');
    await page.getByLabel(new RegExp(`^${mode}`)).click();
    for (const cardNumber of [1, 2, 3, 4]) {
      await app.capture(
        `swipe-unusual-${mode.toLowerCase()}-${cardNumber}`,
        app.getTopCard(),
        // Outlasts the floating points, which overlap the score.
        { ...BOTH_SIZES, delayMs: 1200 },
      );
      await app.pressButton(buttonName);
    }
  });
}
