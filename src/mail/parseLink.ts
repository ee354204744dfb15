import { parseMailto } from './parseMailto';
import { getUrlHost } from './url';

export interface MailLink {
  kind: 'web' | 'email' | 'phone';
  /** The host, address or number that the link leads to. */
  destination: string;
  url: string;
}

const PHONE_URL = /^tel:([\d+(). -]+)$/i;

/** Returns null for a link that the app does not open. */
export const parseLink = (url: string): MailLink | null => {
  const host = getUrlHost(url);
  if (host) {
    return { kind: 'web', destination: host, url };
  }
  const recipient = parseMailto(url)?.to;
  if (recipient) {
    return { kind: 'email', destination: recipient, url };
  }
  const phoneNumber = url.replaceAll('%20', ' ').match(PHONE_URL)?.[1];
  return phoneNumber ? { kind: 'phone', destination: phoneNumber, url } : null;
};
