import { expect } from '@playwright/test';
import { renderNewsletter } from '../../dev/mailboxes/unusual/renderNewsletter';
import { test } from '../browser/fixtures';

const EMAIL = 'reader@example.com';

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

test('scrolling the body never deletes', async ({ google, page }) => {
  const masthead = page
    .getByTitle('Email body')
    .contentFrame()
    .getByText('THE TRAIL POST');
  const initialBox = (await masthead.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  for (const y of [560, 500, 440, 380, 320]) {
    await session.send('Input.dispatchTouchEvent', {
      type: y === 560 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 195, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await masthead.boundingBox())!.y)
    .toBeLessThan(initialBox.y - 200);
  expect(await google.countMessages(EMAIL, 'INBOX')).toBe(1);
});

test('dragging the cue bar up deletes', async ({ app, google, page }) => {
  await page.getByTitle('Email body').waitFor();

  await app.drag(page.getByText('Swipe this bar'), { y: -200 });

  await expect.poll(() => google.countMessages(EMAIL, 'TRASH')).toBe(1);
});
