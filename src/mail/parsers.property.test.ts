import fc from 'fast-check';
import PostalMime from 'postal-mime';
import { convertTextToHtml } from './body/convertTextToHtml';
import { sanitizeHtml } from './body/sanitizeHtml';
import { cleanSnippet } from './displayText';
import { encodeOutgoingMail } from './encodeOutgoingMail';
import { parseMailto } from './parseMailto';
import { parseSender } from './parseSender';
import { parseUnsubscribeMethods } from './parseUnsubscribeMethods';
import { buildSenderQuery } from './senderQuery';
import { getUrlHost } from './url';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...'<>()[]"\'\\,;:@.?&=%#/- \t\r\n\0\u202ea1'),
  fc.constantFrom('a@b.example', '=?utf-8?Q?', '?=', 'mailto:', 'https://'),
  fc.constantFrom('%0D%0A', 'Bcc: ', '&bcc=', '&body=', '=0D=0A', '%E9'),
  fc.constantFrom('<style>', '</style>', '<!--', '-->', '<svg>', '<meta '),
  fc.constantFrom('<script>', '<img src=', '<a href=', ' onload=', 'width:'),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

const createTextArbitrary = (maxLength: number) =>
  fc
    .array(fragmentArbitrary, { minLength: 1, maxLength, size: 'max' })
    .map(fragments => fragments.join(''));

describe.each<[string, (input: string) => unknown]>([
  ['parseSender', parseSender],
  ['parseUnsubscribeMethods', text => parseUnsubscribeMethods(text, text)],
  ['parseMailto', text => parseMailto(`mailto:${text}`)],
  ['getUrlHost', text => getUrlHost(`https://${text}`)],
  ['cleanSnippet', cleanSnippet],
  ['convertTextToHtml', convertTextToHtml],
  ['sanitizeHtml', sanitizeHtml],
])('%s', (_name, parseInput) => {
  test('throws for no input', () => {
    fc.assert(
      fc.property(createTextArbitrary(30), text => {
        expect(() => parseInput(text)).not.toThrow();
      }),
    );
  });

  test('terminates on long repetitive input', () => {
    const textArbitrary = createTextArbitrary(2);

    fc.assert(
      fc.property(textArbitrary, textArbitrary, (prefix, unit) => {
        expect(parseInput(prefix.padEnd(100_000, unit))).toBeDefined();
      }),
      {
        numRuns: 25,
        interruptAfterTimeLimit: 30_000,
        markInterruptAsFailure: true,
      },
    );
  });
});

test('a sender query is one quoted term', () => {
  fc.assert(
    fc.property(createTextArbitrary(3), text => {
      const query = buildSenderQuery(`a${text}@shop.example`);
      fc.pre(query !== null);

      expect(query).toMatch(/^from:"[^\s"\\(){}*|:]+"$/);
    }),
  );
});

test('a mailto link adds no header and no recipient', async () => {
  await fc.assert(
    fc.asyncProperty(createTextArbitrary(12), async text => {
      const mail = parseMailto(`mailto:leave@shop.example?subject=${text}`);
      fc.pre(mail !== null);
      const raw = encodeOutgoingMail({ ...mail!, from: 'owner@example.com' });

      const sentMail = await PostalMime.parse(Buffer.from(raw, 'base64url'));

      expect(sentMail.to).toMatchObject([{ address: 'leave@shop.example' }]);
      expect(sentMail.headers.map(({ key }) => key).join()).toBe(
        'from,to,subject,mime-version,content-type,content-transfer-encoding',
      );
    }),
  );
});

test('getUrlHost names the host that a browser would contact', () => {
  fc.assert(
    fc.property(createTextArbitrary(4), text => {
      const url = `https://a.example${text}b.example/`;
      const host = getUrlHost(url);
      fc.pre(host !== null && URL.canParse(url));

      expect(new URL(`https://${host}`).hostname).toBe(
        new URL(url).hostname.replace(/\.$/, ''),
      );
    }),
  );
});

test('sanitized markup holds only allowed tags and attributes', () => {
  fc.assert(
    fc.property(createTextArbitrary(40), html => {
      const allowedTag = /<\/?(?:a|img|wbr)(?: (?:href|src)="[^"<>]*")*>/g;

      const text = sanitizeHtml(html).markup.replace(allowedTag, '');

      expect(text).not.toMatch(/[<>]/);
    }),
  );
});

test('a style block never closes its element early', () => {
  fc.assert(
    fc.property(createTextArbitrary(40), css => {
      expect(sanitizeHtml(`<style>${css}`).styles).toMatch(
        /^(?:<style>(?:(?!<\/)[\s\S])*<\/style>)+$/,
      );
    }),
  );
});
