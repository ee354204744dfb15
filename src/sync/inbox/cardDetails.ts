import type { InboxIndex } from './InboxIndex';
import {
  getSortedGroupMessages,
  isAttributed,
  type MessageRecord,
  type SenderRecord,
} from './inboxRecords';

/** The records behind one card. `messages` is newest first. */
export type CardSource =
  | {
      mode: 'bulk';
      key: string;
      sender: SenderRecord;
      messages: MessageRecord[];
    }
  | {
      mode: 'solo';
      key: string;
      sender: SenderRecord | null;
      messages: [MessageRecord];
    };

export const createBulkSource = (
  sender: SenderRecord,
  messages = getSortedGroupMessages(sender),
): CardSource => ({ mode: 'bulk', key: sender.address, sender, messages });

export const createSoloSource = (message: MessageRecord): CardSource => ({
  mode: 'solo',
  key: message.id,
  sender: message.sender,
  messages: [message],
});

/** Returns the newest and the oldest of `messages`, where no header is cached. */
export const findMissingHeaders = (
  messages: MessageRecord[],
): MessageRecord[] =>
  [...new Set([...messages.slice(0, 1), ...messages.slice(-1)])].filter(
    message => !message.summary,
  );

/** Returns the sender that must be searched before the card can show, if any. */
export const findMissingSearch = (
  { ranking, finishedListRevision }: InboxIndex,
  { mode, sender, messages }: CardSource,
): SenderRecord | null => {
  const isCountKnown =
    sender?.isCounted ||
    (mode === 'solo' && ranking.soloMessages.has(messages[0]));
  // A truncated list says nothing about the mail beyond its last page.
  const hasUnconfirmedMail = messages.some(
    message =>
      message.sender === sender &&
      message.listIndex === null &&
      message.revision < finishedListRevision,
  );
  if (!isCountKnown || hasUnconfirmedMail) {
    return sender;
  }
  // The search for a similar sender takes its mail out of this card's count.
  const similarSenders = mode === 'bulk' ? [...sender.similarSenders] : [];
  return (
    similarSenders.find(other => !other.isCounted && other.searchQuery) ?? null
  );
};

export const hasAllDetails = (index: InboxIndex, source: CardSource): boolean =>
  findMissingHeaders(source.messages).length === 0 &&
  findMissingSearch(index, source) === null;

/** The card waits for the scan to find or to count its sender. */
export const isDiscoveryRequired = (
  index: InboxIndex,
  source: CardSource,
): boolean =>
  (source.mode === 'solo' &&
    !isAttributed(source.messages[0]) &&
    !index.ranking.soloMessages.has(source.messages[0])) ||
  findMissingSearch(index, source) !== null;
