import { parseUnsubscribeMethods } from '../../mail/parseUnsubscribeMethods';
import type { MessageCard, SenderGroup } from '../../types/deck';
import type { MessageSummary, UnsubscribeMethod } from '../../types/mail';
import type { MessageRecord } from './inboxRecords';

const PREVIEW_COUNT = 3;

const chooseGroupName = (
  address: string,
  summaries: MessageSummary[],
): string | undefined => {
  const names = summaries
    .map(({ fromName }) => fromName)
    .filter(name => name !== '' && name.toLowerCase() !== address);
  const nameCount = new Set(names.map(name => name.toLowerCase())).size;
  return nameCount > 1 ? address.slice(address.lastIndexOf('@') + 1) : names[0];
};

const findUnsubscribeMethods = (
  summaries: MessageSummary[],
): UnsubscribeMethod[] => {
  for (const { listUnsubscribe, listUnsubscribePost } of summaries) {
    const methods = parseUnsubscribeMethods(
      listUnsubscribe,
      listUnsubscribePost,
    );
    if (methods.length > 0) {
      return methods;
    }
  }
  return [];
};

/**
 * Builds the card for `messages`. `inboxMessages` also holds the sender's
 * starred and kept mail. Returns null until a header from `address` is cached.
 */
export const buildSenderGroup = (
  accountId: string,
  address: string,
  messages: MessageRecord[],
  inboxMessages: MessageRecord[],
): SenderGroup | null => {
  const summaries = messages
    .flatMap(({ summary }) => (summary?.fromAddress === address ? summary : []))
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  const newest = summaries[0];
  const oldest = summaries[summaries.length - 1];
  if (!newest || !oldest) {
    return null;
  }
  const excludedMessages = inboxMessages.filter(
    message => message.isStarred || message.isKept,
  );
  const starredCount = excludedMessages.filter(
    message => message.isStarred,
  ).length;
  return {
    mode: 'bulk',
    key: address,
    accountId,
    messageIds: messages.map(({ id }) => id),
    fromName: chooseGroupName(address, summaries) ?? newest.fromName,
    fromAddress: address,
    oldest: oldest.date,
    newest: newest.date,
    previews: summaries
      .slice(0, PREVIEW_COUNT)
      .map(({ id, subject, date }) => ({ id, subject, date })),
    starredCount,
    keptCount: excludedMessages.length - starredCount,
    unsubscribeMethods: findUnsubscribeMethods(summaries),
  };
};

/** Returns null until the header of `message` is cached. */
export const buildMessageCard = (
  accountId: string,
  { id, summary, hasAttachment, isStarred }: MessageRecord,
  threadSiblingCount: number,
): MessageCard | null =>
  summary && {
    mode: 'solo',
    key: id,
    accountId,
    messageIds: [id],
    fromName: summary.fromName,
    fromAddress: summary.fromAddress,
    subject: summary.subject,
    snippet: summary.snippet,
    date: summary.date,
    hasAttachment,
    isStarred,
    threadSiblingCount,
  };
