import { expect } from '@playwright/test';
import { renderNewsletter } from '../../dev/mailboxes/unusual/renderNewsletter';
import { test } from '../browser/fixtures';

const EMAIL = 'reader@example.com';
const UPWARD_DRAG = { y: -200 };

test.beforeEach(async ({ app, google }) => {
  await google.addAccount({
    email: EMAIL,
    messages: [
      { from: 'letters@trailpost.example', html: renderNewsletter(4) },
    ],
  });
  await app.signIn(EMAIL);
  await app.pressButton('Read');
});

test('scrolling the body never deletes', async ({ app, google, page }) => {
  const body = page.getByTitle('Email body');

  await app.drag(body, UPWARD_DRAG);
  await body.hover();
  await page.mouse.wheel(0, 5000);

  await expect(
    body.contentFrame().getByText('You subscribed'),
  ).toBeInViewport();
  expect(await google.countMessages(EMAIL, 'INBOX')).toBe(1);
});

test('dragging the cue bar up deletes', async ({ app, google, page }) => {
  await page.getByTitle('Email body').waitFor();

  await app.drag(page.getByText('Swipe this bar'), UPWARD_DRAG);

  await expect.poll(() => google.countMessages(EMAIL, 'TRASH')).toBe(1);
});
