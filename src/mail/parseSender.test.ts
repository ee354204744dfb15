import modelLabelledCases from './fixtures/fromHeaders.json';
import { parseSender } from './parseSender';

const ADDRESS = 'news@shop.example';

test.each(modelLabelledCases)('parses $id', ({ header, expected }) => {
  expect(parseSender(header)).toEqual(expected);
});

test.each([
  ['an unquoted comma', 'Shop, Inc.', 'Shop, Inc.'],
  ['an unquoted colon', 'Alert: Shop', 'Alert: Shop'],
  ['an unquoted semicolon', 'Shop; Billing', 'Shop; Billing'],
  ['unquoted parentheses', 'Shop (Billing)', 'Shop (Billing)'],
  ['an unclosed parenthesis', 'Sold out :(', 'Sold out :('],
  ['an unclosed angle bracket', 'We <3 Deals', 'We <3 Deals'],
  ['an unclosed quote', '"Shop', 'Shop'],
  ['an unopened quote', 'Shop"', 'Shop'],
  ['doubled quotes', '""Shop""', 'Shop'],
  ['its own address', ADDRESS, ADDRESS],
  ['another address', 'desk@bank.example', 'desk@bank.example'],
  ['a bracketed address', 'Bank <a@bank.example>', 'Bank <a@bank.example>'],
  ['an encoded comma', '=?UTF-8?Q?Shop=2C_Inc?=', 'Shop, Inc'],
  ['a raw comma in an encoded word', '=?UTF-8?Q?Shop,_Inc?=', 'Shop, Inc'],
  ['encoded brackets', '=?UTF-8?Q?=3Ca=40b.example=3E=2C?=', '<a@b.example>,'],
  ['encoded quotes', '=?UTF-8?Q?The_=22Shop=22?=', 'The "Shop"'],
  ['a quoted encoded word', '"=?UTF-8?Q?Caf=C3=A9?="', 'Café'],
  ['ISO-2022-JP', '=?ISO-2022-JP?B?GyRCRnxLXBsoQg==?=', '日本'],
  ['an unknown charset', '=?x-unknown?Q?Shop?=', 'Shop'],
  ['a folded line', 'Garden\r\n\tShop\r\n', 'Garden Shop'],
  ['a bare line feed', '"Garden\nShop"', 'Garden Shop'],
  ['control characters', 'Sh\u0000op\u001b', 'Shop'],
  ['bidi controls', '\u202eShop\u202c\u200f', 'Shop'],
  ['a joined emoji', '👩\u200d🍳 Shop', '👩\u200d🍳 Shop'],
])('reads a name with %s', (_kind, rawName, name) => {
  expect(parseSender(`${rawName} <${ADDRESS}>`)).toEqual({
    name,
    address: ADDRESS,
  });
});

test.each([
  ['a comment as the name', `${ADDRESS} (Shop)`, 'Shop'],
  ['a comment after bare brackets', `<${ADDRESS}> (Shop)`, 'Shop'],
  ['a comment after a full mailbox', `Shop <${ADDRESS}> (relay)`, 'Shop'],
  ['an address in a comment', `${ADDRESS} (<a@b.example>)`, '<a@b.example>'],
  ['text after the brackets', `Shop <${ADDRESS}> via Relay`, 'Shop'],
  ['no brackets', `Shop ${ADDRESS}`, 'Shop'],
  ['no closing bracket', `Shop <${ADDRESS}`, 'Shop'],
  ['doubled brackets', `Shop <<${ADDRESS}>>`, 'Shop'],
  ['quotes around everything', `"Shop <${ADDRESS}>"`, 'Shop'],
  ['a trailing semicolon', `Shop <${ADDRESS}>;`, 'Shop'],
  ['a trailing dot in the domain', `Shop <${ADDRESS}.>`, 'Shop'],
  ['a source route', `Shop <@relay.example:${ADDRESS}>`, 'Shop'],
  ['a group', `Team: Shop <${ADDRESS}>;`, 'Shop'],
  ['several mailboxes', `Shop <${ADDRESS}>, Bank <a@bank.example>`, 'Shop'],
  ['one mailbox twice', `Shop <${ADDRESS}>, Shop <${ADDRESS}>`, 'Shop'],
  ['a needlessly quoted local part', '"news"@shop.example', ''],
])('reads a header with %s', (_kind, header, name) => {
  expect(parseSender(header)).toEqual({ name, address: ADDRESS });
});

test.each([
  ['Shop <"Front Desk"@shop.example>', '"front desk"@shop.example'],
  ['Shop <Info@BÜCHER.example>', 'info@bücher.example'],
  ['Shop <info@xn--bcher-kva.example>', 'info@xn--bcher-kva.example'],
  ['Cron <root@localhost>', 'root@localhost'],
])('lowercases the address of %s and keeps its form', (header, address) => {
  expect(parseSender(header).address).toBe(address);
});

test.each([
  null,
  'undisclosed-senders:;',
  'MAILER-DAEMON <>',
  'Shop <news@>',
  '"Bank <a@bank.example>" <>',
  '=?UTF-8?Q?Bank_=3Ca=40bank.example=3E?=',
])('finds no address in %p', header => {
  expect(parseSender(header).address).toBeNull();
});
