import { Buffer } from 'node:buffer';
import { addressParser, decodeWords } from 'postal-mime';
import type { SentMail } from '../mailbox/types';

/** Reads a single-part message. PostalMime.parse is asynchronous only. */
export const parseSentMail = (raw: string): SentMail => {
  const [, headerBlock = raw, content = ''] =
    /^([^]*?)\r?\n\r?\n([^]*)$/.exec(raw) ?? [];
  const headerLines = headerBlock.split(/\r?\n(?![ \t])/);
  const getValues = (name: string): string[] =>
    headerLines
      .filter(line => line.toLowerCase().startsWith(`${name}:`))
      .map(line =>
        line
          .slice(name.length + 1)
          .replace(/\r?\n/g, '')
          .trim(),
      );

  const isBase64 = getValues('content-transfer-encoding').includes('base64');
  return {
    recipients: ['to', 'cc', 'bcc']
      .flatMap(getValues)
      .flatMap(value => addressParser(value, { flatten: true }))
      .flatMap(({ address }) => (address ? [address] : [])),
    subject: decodeWords(getValues('subject')[0] ?? ''),
    body: isBase64 ? Buffer.from(content, 'base64').toString() : content,
    raw,
  };
};
