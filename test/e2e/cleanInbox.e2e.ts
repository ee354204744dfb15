import { expect } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { test } from '../browser/fixtures';

const EMAIL = 'owner@example.com';

const MESSAGES = [
  { from: 'Shop <news@shop.example>', count: 5 },
  { from: 'Forum <digest@forum.example>', count: 2 },
];

test('sign-in shows a card from the inbox of the chosen login', async ({
  app,
  google,
}) => {
  await app.signIn(TEST_LOGINS.large);

  const address = await app
    .getTopCard()
    .getByText(/@.+\.example$/)
    .innerText();
  expect(await google.getSenders(TEST_LOGINS.large, 'INBOX')).toContain(
    address,
  );
});

test.describe('with two senders in the inbox', () => {
  test.beforeEach(async ({ app, google }) => {
    await google.addAccount({ email: EMAIL, messages: MESSAGES });
    await app.signIn(EMAIL);
    await expect(app.getTopCard()).toContainText('news@shop.example');
  });

  test('a drag to the left archives the mail of the top card', async ({
    app,
    google,
  }) => {
    await app.drag(app.getTopCard(), { x: -180 });

    await expect
      .poll(() => google.getSenders(EMAIL, 'INBOX'))
      .toEqual(['digest@forum.example']);
  });

  test('undo brings deleted mail back to the inbox', async ({
    app,
    google,
  }) => {
    const initialMailbox = await google.getMailbox(EMAIL);
    await app.pressButton('Delete all');
    await expect
      .poll(() => google.getSenders(EMAIL, 'TRASH'))
      .toEqual(['news@shop.example']);

    await app.openTab('History');
    await app.pressButton(/^Undo.*Shop/);

    await expect.poll(() => google.getMailbox(EMAIL)).toEqual(initialMailbox);
  });
});
