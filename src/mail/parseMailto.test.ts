import { parseMailto } from './parseMailto';

const to = 'leave@shop.example';

test.each([
  ['a to field', `mailto:?to=${to}`],
  ['several recipients', `mailto:${to},other@shop.example`],
  ['an encoded comma', `mailto:${to}%2Cother@shop.example`],
  ['a second recipient in a field', `mailto:${to}?to=other@shop.example`],
  ['cc and bcc', `mailto:${to}?cc=a@other.example&bcc=b@other.example`],
  ['other headers', `mailto:${to}?from=a@other.example&In-Reply-To=1`],
  ['empty fields', `mailto:${to}?subject=&body=`],
  ['slashes after the scheme', `mailto://${to}`],
])('reads only the first recipient from a URL with %s', (_kind, url) => {
  expect(parseMailto(url)).toStrictEqual({ to });
});

test('keeps the case of a token in the recipient', () => {
  expect(parseMailto('mailto:u+Zk3=@shop.example')?.to).toBe(
    'u+Zk3=@shop.example',
  );
});

test('ignores the case of field names', () => {
  expect(parseMailto(`MAILTO:${to}?Subject=Stop&BODY=Now`)).toEqual({
    to,
    subject: 'Stop',
    body: 'Now',
  });
});

test.each([
  ['D%C3%A9sabonner', 'Désabonner'],
  ['a%2520b', 'a%20b'],
  ['id=a==', 'id=a=='],
  ['50%%20off', '50% off'],
  ['caf%E9%20news', 'caf%E9 news'],
])('decodes the subject %s as %s', (encodedSubject, subject) => {
  expect(parseMailto(`mailto:${to}?subject=${encodedSubject}`)).toEqual({
    to,
    subject,
  });
});

test.each([
  'mailto:',
  'mailto:?subject=stop',
  'mailto:leave',
  'mailto:leave@localhost',
  `mailto:${to}%0D%0ABcc:a@other.example`,
  `mailto:${to}%0A`,
  `mailto:${to}?subject=stop%0D%0ABcc:a@other.example`,
  'mailto:=%3Futf-8%3Fq%3Fa=40other.example=2C%3F=@shop.example',
])('rejects %s', url => {
  expect(parseMailto(url)).toBeNull();
});
