import modelLabelledCases from './fixtures/listUnsubscribeHeaders.json';
import { parseUnsubscribeMethods } from './parseUnsubscribeMethods';

const ONE_CLICK = 'List-Unsubscribe=One-Click';
const WEB_URL = 'https://shop.example/leave?ids=1,2';
const MAILTO_URL = 'mailto:leave@shop.example';
const ALL_METHODS = [
  { method: 'one-click', url: WEB_URL },
  { method: 'web', url: WEB_URL },
  { method: 'mailto', to: 'leave@shop.example' },
];

test.each(modelLabelledCases)(
  'parses $id',
  ({ listUnsubscribe, listUnsubscribePost, expected }) => {
    const [bestMethod = { method: 'none' }] = parseUnsubscribeMethods(
      listUnsubscribe,
      listUnsubscribePost,
    );

    expect(bestMethod).toEqual(expected);
  },
);

test.each([
  ['the standard form', `<${MAILTO_URL}>, <${WEB_URL}>`],
  [
    'a folded line',
    `<${MAILTO_URL}>,\r\n\t<https://shop.\r\n example/leave?ids=1,2>`,
  ],
  ['comments', `(by mail) <${MAILTO_URL}> (slow (days)), <${WEB_URL}>`],
  [
    'a URL in a comment',
    `(<https://old.example/>) <${MAILTO_URL}>, <${WEB_URL}>`,
  ],
  ['no comma', `<${MAILTO_URL}><${WEB_URL}>`],
  ['a semicolon', `<${MAILTO_URL}>; <${WEB_URL}>`],
  ['no brackets', `${WEB_URL}, ${MAILTO_URL}`],
  ['no brackets or spaces', `${MAILTO_URL},${WEB_URL}`],
  ['no closing bracket', `<${MAILTO_URL}>, <${WEB_URL}`],
  ['no opening bracket', `${MAILTO_URL}>, <${WEB_URL}>`],
  ['doubled brackets', `<<${MAILTO_URL}>>, <<${WEB_URL}>>`],
  ['quotes', `"<${MAILTO_URL}>, <${WEB_URL}>"`],
  [
    'Q-encoded words',
    '=?us-ascii?Q?=3Cmailto=3Aleave=40shop=2Eexample=3E=2C_=3Chttps=3A=2F=2Fsh?=' +
      ' =?us-ascii?Q?op=2Eexample=2Fleave=3Fids=3D1=2C2=3E?=',
  ],
  ['a B-encoded word', `=?UTF-8?B?${btoa(`<${MAILTO_URL}>, <${WEB_URL}>`)}?=`],
])('lists all methods, best first, from a header with %s', (_kind, header) => {
  expect(parseUnsubscribeMethods(header, ONE_CLICK)).toEqual(ALL_METHODS);
});

test('ignores the case of schemes and of the one-click declaration', () => {
  const methods = parseUnsubscribeMethods(
    '<HTTPS://SHOP.EXAMPLE/Leave>, <MAILTO:leave@shop.example>',
    'list-unsubscribe=one-click',
  );

  expect(methods.map(({ method }) => method)).toEqual([
    'one-click',
    'web',
    'mailto',
  ]);
});

test.each(['One-Click', 'List-Unsubscribe=No', `${ONE_CLICK}-Not`])(
  'does not take %p for a one-click declaration',
  declaration => {
    expect(parseUnsubscribeMethods(`<${WEB_URL}>`, declaration)).toEqual([
      { method: 'web', url: WEB_URL },
    ]);
  },
);

test.each([
  'http://shop.example/leave',
  'https://user:secret@shop.example/leave',
  'https://192.0.2.1/leave',
  'https://printer.local/leave',
])('offers %s as a page, never as one-click', url => {
  expect(parseUnsubscribeMethods(`<${url}>`, ONE_CLICK)).toEqual([
    { method: 'web', url },
  ]);
});

test('prefers an https page to an http page', () => {
  expect(
    parseUnsubscribeMethods(`<http://old.example/>, <${WEB_URL}>`, null),
  ).toEqual([{ method: 'web', url: WEB_URL }]);
});

test('keeps a token that resembles an encoded word', () => {
  const url = 'https://shop.example/leave?token==?utf-8?Q?a?=';

  expect(parseUnsubscribeMethods(`<${url}>`, null)).toEqual([
    { method: 'web', url },
  ]);
});

test.each([
  null,
  '<javascript:open("https://shop.example/")>',
  '<file:///leave>',
  '<data:text/html,leave>',
  '<intent://shop.example/#Intent;end>',
  '<https://>',
  '<//shop.example/leave>',
  '<*|UNSUB|*>',
])('finds no method in %p', header => {
  expect(parseUnsubscribeMethods(header, ONE_CLICK)).toEqual([]);
});
