import { buildSenderQuery } from './senderQuery';

test.each([
  'news@shop.example',
  "baker's.dozen@shop.example",
  'reply+case=4821@e-1.shop.example',
  'info@bücher.example',
])('quotes %s', address => {
  expect(buildSenderQuery(address)).toBe(`from:"${address}"`);
});

test.each([
  ['a quoted local part', '"a" OR "b"@shop.example'],
  ['a typographic quote', 'a”@shop.example'],
  ['a backslash', 'a\\@shop.example'],
  ['a wildcard', 'a*@shop.example'],
  ['braces', 'a{b}@shop.example'],
  ['a leading minus', '-news@shop.example'],
  ['no local part', '@shop.example'],
  ['over 254 characters', `${'a'.repeat(250)}@shop.example`],
])('builds no query for an address with %s', (_kind, address) => {
  expect(buildSenderQuery(address)).toBeNull();
});
