import { addressParser } from 'postal-mime';
import { cleanDisplayText } from './displayText';

export interface Mailbox {
  name: string;
  /** Lowercased; null when the entry holds no address. */
  address: string | null;
}

/** Parses an address header such as To or Cc. Groups give their members. */
export const parseAddressList = (headerValue: string): Mailbox[] =>
  addressParser(headerValue, { flatten: true }).map(({ name, address }) => ({
    name: cleanDisplayText(name),
    address: address?.toLowerCase() || null,
  }));
