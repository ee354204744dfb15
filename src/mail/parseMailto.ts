import type { OutgoingMail } from '../types/mail';

const MAILTO_URL = /^mailto:(?:\/\/)?([^?]*)\??([\s\S]*)$/i;

/** Excludes `?`, so that a local part cannot be an RFC 2047 encoded word. */
const RECIPIENT_ADDRESS =
  /^[\w.!#$%&'*+/=^`{|}~-]+@[\p{L}\p{N}_-]+(?:\.[\p{L}\p{N}_-]+)+$/u;

/** Decodes once, as UTF-8. `+` and malformed escapes stay as written. */
const decodePercentEscapes = (text: string): string =>
  text.replace(/(?:%[89a-f][0-9a-f])+|%[0-7][0-9a-f]/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });

const findField = (query: string, name: string): string => {
  const prefix = `${name}=`;
  const field = query
    .split('&')
    .find(candidate => candidate.toLowerCase().startsWith(prefix));
  return decodePercentEscapes(field?.slice(prefix.length) ?? '');
};

/**
 * Reads the first recipient, the subject and the body of an RFC 6068 URL and
 * ignores every other field. Returns null for an invalid recipient or a line
 * break in the subject.
 */
export const parseMailto = (url: string): OutgoingMail | null => {
  const [, path = '', query = ''] = url.match(MAILTO_URL) ?? [];
  const recipients = decodePercentEscapes(path) || findField(query, 'to');
  const [to = ''] = recipients.split(/[,;]/);
  const subject = findField(query, 'subject');
  const body = findField(query, 'body');
  if (!RECIPIENT_ADDRESS.test(to) || /[\r\n]/.test(subject)) {
    return null;
  }
  return { to, ...(subject && { subject }), ...(body && { body }) };
};
