import { decodeHeaderText } from './displayText';
import { parseAddressList, type Mailbox } from './parseAddressList';

/** A `;` after the brackets ends a group, whose name is not the sender's. */
const NAME_AND_LAST_ANGLE_ADDRESS = /^([\s\S]*)(<[^<>]*>)[^<>;]*$/;

const unquoteName = (name: string): string =>
  name.replace(/\\([^\w\s])|"/g, '$1');

/**
 * Reads `name <address>` whatever the name contains. Mailers leave `@`, `:`,
 * parentheses and unpaired quotes in names, which RFC 5322 either rejects or
 * reads as syntax.
 */
const parseLenientMailbox = (header: string): Mailbox | undefined => {
  const [, name = '', angleAddress = ''] =
    header.match(NAME_AND_LAST_ANGLE_ADDRESS) ?? [];
  const address = parseAddressList(angleAddress)[0]?.address;
  return address
    ? { name: decodeHeaderText(unquoteName(name)), address }
    : undefined;
};

/** Parses a From header. Of several senders, it returns the first. */
export const parseSender = (fromHeader: string | null): Mailbox => {
  const entries = parseAddressList(fromHeader ?? '');
  const [firstMailbox, secondMailbox] = entries.filter(entry => entry.address);
  const lenientMailbox = parseLenientMailbox(fromHeader ?? '');
  if (!firstMailbox) {
    const name = entries.map(entry => entry.name).join(', ');
    return lenientMailbox ?? { name, address: null };
  }
  const hasLenientName =
    !secondMailbox &&
    lenientMailbox?.address === firstMailbox.address &&
    lenientMailbox.name !== '';
  return hasLenientName ? lenientMailbox : firstMailbox;
};
