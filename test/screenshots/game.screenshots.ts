import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { addCalendarDays, formatLocalDate } from '../../src/game/calendar';
import { INITIAL_GAME_STATE, type GameState } from '../../src/game/gameState';
import { test } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../browser/settings';

const STATE_KEY = 'storage/persist:root';

const restartWithGame = async (page: Page, fields: Partial<GameState>) => {
  await page.evaluate(
    ({ key, game }) => {
      const slices = JSON.parse(localStorage.getItem(key)!);
      localStorage.setItem(key, JSON.stringify({ ...slices, game }));
    },
    {
      key: STATE_KEY,
      game: JSON.stringify({ ...INITIAL_GAME_STATE, ...fields }),
    },
  );
  await page.reload();
};

for (const [name, points] of [
  ['level-up', 249],
  ['level-up-top-level', 19999],
] as const) {
  test(`level-up from ${points} points`, async ({ app, page }) => {
    await app.signIn(TEST_LOGINS.small);
    await restartWithGame(page, {
      totals: { ...INITIAL_GAME_STATE.totals, points },
    });
    await app.pressButton(/^Archive all/);
    await app.capture(name, 'Level up!', { ...BOTH_SIZES, delayMs: 1300 });
  });
}

// The banner can time out during a resize, so each size has its own test.
for (const [name, viewport] of [
  ['swipe-badge-banner', PHONE_VIEWPORT],
  ['swipe-badge-banner.small', SMALL_PHONE_VIEWPORT],
] as const) {
  test(`badge banner at width ${viewport.width}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.signIn(TEST_LOGINS.small);
    await app.pressButton(/^Archive all/);
    await app.capture(name, 'badges earned');
  });
}

test('shield banner', async ({ app, page }) => {
  const lastActiveDate = addCalendarDays(formatLocalDate(Date.now()), -2);
  await app.signIn(TEST_LOGINS.small);
  await restartWithGame(page, {
    totals: { ...INITIAL_GAME_STATE.totals, points: 14250 },
    streak: {
      currentStreak: 120,
      longestStreak: 120,
      shields: 3,
      lastActiveDate,
    },
  });
  await app.pressButton(/^Keep all/);
  await app.capture('swipe-shield-banner', 'Shield used');
});

test('six-digit score', async ({ app }) => {
  await app.signIn(TEST_LOGINS.small, { player: 'veteran' });
  await app.capture('swipe-top-level', app.getTopCard(), BOTH_SIZES);
});
