import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';

test.beforeEach(({ app }) => app.signIn(TEST_LOGINS.small));

test('a card released below the threshold springs back', async ({ app }) => {
  const card = app.getTopCard();
  await card.hover();
  const restingBox = await card.boundingBox();

  await app.drag(card, { x: -50 });

  await expect.poll(() => card.boundingBox()).toEqual(restingBox);
});

test('an undone card flies back to its position', async ({ app }) => {
  const card = app.getTopCard();
  await card.hover();
  const restingBox = await card.boundingBox();
  const testId = (await card.getAttribute('data-testid'))!;
  await app.drag(card, { x: 160 });

  await app.pressButton('Undo');

  await expect(card).toHaveAttribute('data-testid', testId);
  await expect.poll(() => card.boundingBox()).toEqual(restingBox);
});
