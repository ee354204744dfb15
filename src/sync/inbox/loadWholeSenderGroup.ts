import type { SenderGroup } from '../../types/deck';
import { buildSenderGroup } from './buildCards';
import { findMissingHeaders } from './cardDetails';
import type { MessageRecord } from './inboxRecords';
import type { ScanContext } from './scanContext';
import { readHeader, searchSender } from './senderDiscovery';

/** Widens `group` to its sender's unreviewed, unstarred mail in the whole inbox. */
export const loadWholeSenderGroup = async (
  { index, mailApi }: Omit<ScanContext, 'query'>,
  group: SenderGroup,
): Promise<SenderGroup> => {
  const context: ScanContext = { index, mailApi, query: 'everything' };
  const sender = index.getOrCreateSender(group.fromAddress);
  const results = await searchSender(context, sender);
  const getOwnMessages = (): MessageRecord[] =>
    results.filter(
      message =>
        message.sender === sender &&
        message.isInInbox &&
        message.claimCount === 0,
    );
  const getGroupMessages = (): MessageRecord[] =>
    getOwnMessages().filter(({ isStarred, isKept }) => !isStarred && !isKept);

  await Promise.all(
    findMissingHeaders(getGroupMessages()).map(message =>
      readHeader(context, message),
    ),
  );
  return (
    buildSenderGroup(
      group.accountId,
      sender.address,
      getGroupMessages(),
      getOwnMessages(),
    ) ?? group
  );
};
