import { hasRemoteContent } from './mailDocument';
import { sanitizeHtml } from './sanitizeHtml';

test.each([
  '<img src=HTTP://shop.example/a.png>',
  '<img src="//shop.example/a.png">',
  '<td background="https://shop.example/a.png">',
  `<p style="background:url( 'https://shop.example/a.png' )">`,
  '<style>@import "https://shop.example/a.css";</style>',
])('finds remote content in %s', html => {
  expect(hasRemoteContent(sanitizeHtml(html))).toBe(true);
});

test.each([
  '<a href="https://shop.example/">https://shop.example/</a>',
  '<img src="cid:logo">',
  '<p style="background:url(data:image/png;base64,AA)">',
])('finds no remote content in %s', html => {
  expect(hasRemoteContent(sanitizeHtml(html))).toBe(false);
});
