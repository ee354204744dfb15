import type { Page } from '@playwright/test';
import type { MessageSpec } from '../../dev/fakeGoogle/mailbox/types';
import { TEST_LOGINS } from '../../dev/mailboxes/testLogins';
import { renderNewsletter } from '../../dev/mailboxes/unusual/renderNewsletter';
import { UNUSUAL_HEADERS } from '../../dev/mailboxes/unusual/unusualHeaders';
import { test as previewTest } from '../browser/fixtures';
import { BOTH_SIZES } from '../browser/PreviewApp';

const EMAIL = 'reader@example.com';

const NEWSLETTER: MessageSpec = {
  from: 'The Trail Post <letters@trailpost.example>',
  subject: 'Short days, long views',
  html: renderNewsletter(2),
  headers: { 'Reply-To': 'Reader Desk <desk@trailpost.example>' },
  attachments: [{ filename: 'winter-walks.pdf', sizeBytes: 86_000 }],
};

const test = previewTest.extend<{
  showCard: (message: MessageSpec) => Promise<void>;
}>({
  showCard: ({ app, google, page }, provideFixture) =>
    provideFixture(async message => {
      await google.addAccount({ email: EMAIL, messages: [message] });
      await app.signIn(EMAIL);
      await app.getTopCard().waitFor();
      await page.getByText('switched to SOLO').waitFor({ state: 'hidden' });
    }),
});

const getBody = (page: Page) => page.getByTitle('Email body').contentFrame();

test('newsletter', async ({ app, page, showCard }) => {
  await showCard(NEWSLETTER);
  await app.pressButton('Read');
  const link = getBody(page).getByRole('link', { name: 'Find a walk' });
  await link.waitFor();
  await app.capture('detail-newsletter', 'Images are off', BOTH_SIZES);

  await page.getByText('To me').click();
  await app.capture('detail-headers', 'Reply to', BOTH_SIZES);
  await page.getByText('To me').click();

  await link.click();
  await app.capture('detail-link', 'Open this link?', BOTH_SIZES);
  await app.pressButton('Cancel');

  await app.startDrag(page.getByText('Swipe this bar'), { x: -150 });
  await app.capture('detail-drag', 'Images are off');
});

test('plain text with long headers', async ({ app, page, showCard }) => {
  await showCard(UNUSUAL_HEADERS[0]!);
  await app.pressButton('Read');
  await getBody(page).getByText('Dear customer').waitFor();
  await app.capture('detail-plain-text', 'Swipe this bar', BOTH_SIZES);
});

test('sender', async ({ app, page }) => {
  await app.signIn(TEST_LOGINS.small);
  await app.getTopCard().click();
  await app.capture('detail-sender', page.getByTitle('Email body'), BOTH_SIZES);

  await page.getByRole('checkbox', { name: 'Only this email' }).click();
  await app.pressButton('Archive');
  await app.capture('detail-only-this-email', page.getByTitle('Email body'));
});

test('empty body', async ({ app, showCard }) => {
  await showCard({ ...NEWSLETTER, html: undefined, text: '' });
  await app.pressButton('Read');
  await app.capture('detail-empty', 'Nothing inside');
});

test('body past the limit', async ({ app, showCard }) => {
  await showCard({ ...NEWSLETTER, html: renderNewsletter(2500) });
  await app.pressButton('Read');
  await app.capture('detail-too-large', 'Too big to show', BOTH_SIZES);
});

test('loading, offline and error', async ({ app, google, page, showCard }) => {
  await showCard(NEWSLETTER);
  await google.addFault({ kind: 'latency', delayMs: 14_000 });
  await app.pressButton('Read');
  await app.capture('detail-loading', page.getByLabel('Loading the email'));

  await app.setOnline(false);
  await app.capture('detail-offline', 'This email will open', BOTH_SIZES);

  await google.clearFaults();
  await google.addFault({ kind: 'connectionDropped', method: 'messages.get' });
  await app.setOnline(true);
  await app.capture('detail-error', 'Can’t open it');
});

test('message gone', async ({ app, page, showCard }) => {
  await showCard(NEWSLETTER);
  await page.route(/format=full/, route => route.fulfill({ status: 404 }));
  await app.pressButton('Read');
  await app.capture('detail-gone', 'Already gone');
});
