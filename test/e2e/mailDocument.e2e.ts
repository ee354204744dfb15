import { expect, test, type Page } from '@playwright/test';
import { renderNewsletter } from '../../dev/mailboxes/unusual/renderNewsletter';
import { buildMailDocument } from '../../src/mail/body/mailDocument';
import { sanitizeHtml } from '../../src/mail/body/sanitizeHtml';
import type { SanitizedHtml } from '../../src/types/messageContent';

const TRACKER_URL = 'https://tracker.example';

const TRACKING_HTML = `
  <style>
    @import "${TRACKER_URL}/import";
    @font-face { font-family: Remote; src: url(${TRACKER_URL}/font); }
    p { font-family: Remote; background: u\\72l(${TRACKER_URL}/rule); }
  </style>
  <link rel="prefetch" href="${TRACKER_URL}/prefetch">
  <script src="${TRACKER_URL}/script"></script>
  <p>Hello</p>
  <div style="background: url('${TRACKER_URL}/inline')">Sale</div>
  <table background="${TRACKER_URL}/background"><tr><td>Now</td></tr></table>
  <img src="http://tracker.example/image">
  <iframe src="${TRACKER_URL}/frame"></iframe>
  <video poster="${TRACKER_URL}/poster"></video>`;

/** The body's width on the smallest supported phone. */
const VIEWPORT = { width: 288, height: 400 };

test.use({ viewport: VIEWPORT, javaScriptEnabled: false, colorScheme: 'dark' });

/** Returns the URLs that the document requested. None reaches the network. */
const openDocument = async (
  page: Page,
  html: SanitizedHtml,
  isRemoteAllowed = false,
) => {
  const documentUrl = 'https://document.example/';
  const requestedUrls: string[] = [];
  await page.route('**/*', route => {
    requestedUrls.push(route.request().url());
    return route.fulfill({ status: 204 });
  });
  await page.route(documentUrl, route =>
    route.fulfill({
      contentType: 'text/html',
      body: buildMailDocument(html, { isRemoteAllowed }),
    }),
  );
  await page.goto(documentUrl, { waitUntil: 'networkidle' });
  return requestedUrls.sort();
};

test('a mail loads nothing remote by default', async ({ page }) => {
  expect(await openDocument(page, sanitizeHtml(TRACKING_HTML))).toEqual([]);
});

test('the policy blocks remote loads without the sanitizer', async ({
  page,
}) => {
  const html = { styles: '', markup: TRACKING_HTML };

  expect(await openDocument(page, html)).toEqual([]);
});

test('"Show" loads only images, fonts and styles, over https', async ({
  page,
}) => {
  const paths = ['background', 'font', 'image', 'import', 'inline', 'rule'];

  expect(await openDocument(page, sanitizeHtml(TRACKING_HTML), true)).toEqual(
    paths.map(path => `${TRACKER_URL}/${path}`),
  );
});

test('a newsletter keeps the colours of its style block', async ({ page }) => {
  await openDocument(page, sanitizeHtml(renderNewsletter(1)));

  await expect(page.getByRole('link', { name: 'Find a walk' })).toHaveCSS(
    'background-color',
    'rgb(240, 184, 73)',
  );
});

test('dark-mode rules do not apply to the white page', async ({ page }) => {
  const html = `<style>
    p { color: #000; }
    @media (prefers-color-scheme: dark) { p { color: #fff; } }
  </style><p>Hello</p>`;

  await openDocument(page, sanitizeHtml(html));

  await expect(page.getByText('Hello')).toHaveCSS('color', 'rgb(0, 0, 0)');
});

const WIDE_LAYOUTS = {
  'a fixed-width newsletter': renderNewsletter(1),
  'widths from a style block':
    '<style>.page { width: 640px !important; min-width: 640px }</style><table class="page"><td><div class="page" style="padding: 20px">Hi</div></table>',
  'a cell with a minimum width':
    '<table style="table-layout: fixed; width: 100%"><td style="width: 600px; min-width: 600px">Hi</table>',
  'three columns of images': `<table width="600">${'<td><table width="190"><td><img width="190" height="90" alt="Item" src="cid:a"></table>'.repeat(
    3,
  )}</table>`,
  'a long URL in a table': `<table><td>https://shop.example/${'a1'.repeat(
    99,
  )}</table>`,
  'preformatted text': `<pre>${'column '.repeat(40)}</pre>`,
};

for (const [layout, html] of Object.entries(WIDE_LAYOUTS)) {
  test(`a mail with ${layout} fits the phone`, async ({ page }) => {
    await openDocument(page, sanitizeHtml(html));

    await expect(page.locator('html')).toHaveJSProperty(
      'scrollWidth',
      VIEWPORT.width,
    );
  });
}

test.describe('on a mobile viewport', () => {
  test.use({ isMobile: true });

  test('a table that cannot wrap is zoomed out to fit', async ({ page }) => {
    const html = `<table width="600">${'<td>Departure'.repeat(6)}</table>`;

    await openDocument(page, sanitizeHtml(html));

    const overflowWidth = await page.evaluate(
      () => document.documentElement.scrollWidth - visualViewport!.width,
    );
    expect(overflowWidth).toBeLessThan(1);
  });
});
