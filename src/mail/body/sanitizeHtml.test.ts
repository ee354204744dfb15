import { sanitizeHtml } from './sanitizeHtml';

test.each([
  '<body bgcolor="#eee" style="margin:0"><center>Hi</center></body>',
  '<table cellpadding="0" width="100%"><tr><td class="a" valign="top">',
  '<font face="Georgia" color="red">Caf&eacute; &amp; more</font>',
  '<a href="https://shop.example/?a=1&amp;b=2" style="color:#fff">Shop</a>',
  '<img src="cid:logo@shop" alt="Logo">',
  '<p dir="rtl" style="background:url(https://shop.example/a.png)">',
])('keeps %s', html => {
  expect(sanitizeHtml(html).markup).toBe(html);
});

test.each([
  '<script>document.write("<b>")</script>',
  '<SCRIPT src="https://shop.example/a.js"></SCRIPT >',
  '<title>Newsletter</title>',
  '<title/>',
  '<!DOCTYPE html><?xml version="1.0"?>',
  '<meta http-equiv="refresh" content="0;url=https://shop.example/">',
  '<link rel="dns-prefetch" href="https://shop.example/">',
  '<base href="https://shop.example/">',
  '<form action="https://shop.example/"><input name="password"></form>',
  '<iframe src="https://shop.example/"></iframe>',
  '<object data="https://shop.example/"><embed src="a"></object>',
  '<svg><image href="https://shop.example/a.png"/></svg>',
  '<video poster="https://shop.example/a.png"></video>',
  '<!--[if mso]><style>p{color:red}</style><table><![endif]-->',
])('removes %s', html => {
  expect(sanitizeHtml(`${html}Hi`)).toEqual({ styles: '', markup: 'Hi' });
});

test.each([
  'onclick="run()"',
  'href="javascript:run()"',
  'href=" jav&#x09;ascript:run()"',
  'href="data:text/html,Hi"',
  'target="_self"',
  'ping="https://shop.example/"',
  'src="file:///a.png"',
])('removes the attribute %s', attribute => {
  expect(sanitizeHtml(`<a ${attribute}>`).markup).toBe('<a>');
});

test('reads attributes in any case and quoting', () => {
  expect(sanitizeHtml(`<TD\nALIGN=left title = 'a "b" > c'>`).markup).toBe(
    '<td align="left" title="a &quot;b&quot; &gt; c">',
  );
});

test('keeps a query parameter that resembles an entity', () => {
  expect(sanitizeHtml('<a href="https://a.example/?a&copy=1">').markup).toBe(
    '<a href="https://a.example/?a&amp;copy=1">',
  );
});

test('keeps the text after a less-than sign', () => {
  expect(sanitizeHtml('We <3 prices < 5 or > 9').markup).toBe(
    'We &lt;3 prices &lt; 5 or &gt; 9',
  );
});

test('keeps content that is hidden only from Outlook', () => {
  expect(sanitizeHtml('<!--[if !mso]><!-->Hi<!--<![endif]-->').markup).toBe(
    'Hi',
  );
});

test.each([
  '<style>td > p { color: red }</style>',
  '<style><!-- p { margin: 0 } --></style>',
  '<style media="print">p { display: none }</style>',
  '<style>@media ( max-width: 600px ) { td { display: block } }</style>',
])('keeps the style block %s', html => {
  expect(sanitizeHtml(html).styles).toBe(html);
});
