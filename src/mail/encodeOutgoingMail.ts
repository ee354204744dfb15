import { toBase64, toBase64url } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { AppError } from '../types/failure';
import type { OutgoingMail } from '../types/mail';

const CRLF = '\r\n';

/** Printable ASCII within the line length limit of RFC 5322. */
const PLAIN_LINE = /^[ -~]{0,980}$/;

/** Nine code points keep a line of encoded words within 76 characters. */
const ENCODED_WORD_TEXT = /[\s\S]{1,9}/gu;

const encodeBase64 = (text: string): string =>
  toBase64(utf8fromStringLoose(text));

const encodeSubject = (subject: string): string =>
  PLAIN_LINE.test(subject)
    ? subject
    : [...subject.matchAll(ENCODED_WORD_TEXT)]
        .map(([text]) => `=?UTF-8?B?${encodeBase64(text)}?=`)
        .join(`${CRLF} `);

/**
 * Returns the base64url RFC 5322 message that messages.send takes. ASCII text
 * stays unencoded, because list servers match their commands literally.
 */
export const encodeOutgoingMail = ({
  from,
  to,
  subject = 'unsubscribe',
  body = '',
}: OutgoingMail & { from: string }): string => {
  if (/[\s,;]/.test(from + to)) {
    throw new AppError(
      'invalid_request',
      'from and to must each be a single address',
    );
  }
  const bodyLines = body.split(/\r\n|[\r\n]/);
  const bodyText = bodyLines.join(CRLF);
  const isPlainBody = bodyLines.every(line => PLAIN_LINE.test(line));
  const message = [
    `From: ${from}`,
    `To: ${to}`,
    `Subject: ${encodeSubject(subject)}`,
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=UTF-8',
    `Content-Transfer-Encoding: ${isPlainBody ? '7bit' : 'base64'}`,
    '',
    isPlainBody
      ? bodyText
      : encodeBase64(bodyText).replace(/.{76}/g, `$&${CRLF}`),
  ].join(CRLF);
  return toBase64url(utf8fromStringLoose(message));
};
