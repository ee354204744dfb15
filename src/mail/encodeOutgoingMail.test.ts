import PostalMime from 'postal-mime';
import type { OutgoingMail } from '../types/mail';
import { encodeOutgoingMail } from './encodeOutgoingMail';

const buildRawMail = (mail: Partial<OutgoingMail>) =>
  Buffer.from(
    encodeOutgoingMail({
      from: 'owner@example.com',
      to: 'leave@shop.example',
      ...mail,
    }),
    'base64url',
  ).toString();

test('writes an ASCII subject and body unchanged', () => {
  const rawMail = buildRawMail({ subject: 'stop 7f+3a', body: 'leave\r\nend' });

  expect(rawMail).toContain('\r\nSubject: stop 7f+3a\r\n');
  expect(rawMail).toMatch(/\r\n\r\nleave\r\nend$/);
});

test('uses "unsubscribe" when the link gives no subject', () => {
  expect(buildRawMail({})).toContain('\r\nSubject: unsubscribe\r\n');
});

describe.each([
  ['non-ASCII', '配信停止 🎉 désabonner'.repeat(9)],
  ['very long', 'a'.repeat(2000)],
])('%s text', (_kind, text) => {
  test('arrives unchanged', async () => {
    const mail = await PostalMime.parse(
      buildRawMail({ subject: text, body: text }),
    );

    expect(mail).toMatchObject({ subject: text, text });
  });

  test('is sent in short ASCII lines', () => {
    expect(buildRawMail({ subject: text, body: text })).toMatch(
      /^(?:[ -~]{0,76}\r\n)+[ -~]{0,76}$/,
    );
  });
});

test('rejects a recipient that would add a header', () => {
  expect(() =>
    buildRawMail({ to: 'a@shop.example\r\nBcc:b@shop.example' }),
  ).toThrow('single address');
});
