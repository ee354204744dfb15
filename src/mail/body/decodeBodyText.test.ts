import { decodeBodyText } from './decodeBodyText';

test.each(['windows-1252', 'ISO-2022-JP', 'x-unknown', null])(
  'reads UTF-8 that is labelled %s',
  charset => {
    const data = Buffer.from('Café 日本').toString('base64url');

    expect(decodeBodyText(data, charset)).toBe('Café 日本');
  },
);

test.each([
  ['iso-8859-1', '436166e9', 'Café'],
  ['koi8-r', 'f3c1c4', 'Сад'],
  ['Shift_JIS', '93fa967b', '日本'],
  ['ISO-2022-JP', '1b2442467c4b5c1b2842', '日本'],
  ['x-unknown', '436166e9', 'Caf\ufffd'],
])('reads bytes that Gmail left in %s', (charset, hex, expected) => {
  const data = Buffer.from(hex, 'hex').toString('base64url');

  expect(decodeBodyText(data, charset)).toBe(expected);
});

test('accepts padded data', () => {
  expect(decodeBodyText('SGk=', null)).toBe('Hi');
});
