import { listAllMessages } from '../../api/quota/listAllMessages';
import { getFailureKind } from '../../types/failure';
import type { MessageRecord, SenderRecord } from './inboxRecords';
import { buildInboxRequest, type ScanContext } from './scanContext';

/** Reads the headers and labels of `message` into the index. */
export const readHeader = async (
  { index, mailApi }: ScanContext,
  message: MessageRecord,
): Promise<void> => {
  const revision = index.createRevision();
  try {
    const summary = await mailApi.getMessageSummary(message.id);
    index.recordSummary(summary);
    if (revision > message.revision) {
      index.updateMessage(message, {
        isInInbox: summary.labelIds.includes('INBOX'),
        isStarred: summary.labelIds.includes('STARRED'),
        revision,
      });
    }
  } catch (error) {
    if (getFailureKind(error) !== 'not_found') {
      throw error;
    }
    // The message is purged, so no later list may bring it back.
    index.updateMessage(message, { isInInbox: false, revision: Infinity });
  }
};

/**
 * Gives `sender` those of its search results that have no better owner.
 * `from:news@` also finds `payments-news@`. Such a similar sender shows itself by
 * a header among the results or by its address, and keeps the ids that its own
 * search found.
 */
const attributeResults = (
  { index }: ScanContext,
  sender: SenderRecord,
  results: MessageRecord[],
): void => {
  const { similarSenders } = sender;
  for (const { sender: owner, summary } of results) {
    if (owner && owner !== sender) {
      if (summary || owner.address.includes(sender.address)) {
        similarSenders.add(owner);
      }
    }
  }
  index.updateMessages(results, (message, searchIndex) => {
    const isOwnMessage = message.summary
      ? message.sender === sender
      : !(message.sender && similarSenders.has(message.sender));
    return isOwnMessage ? { sender, searchIndex } : {};
  });
  similarSenders.forEach(other => index.expireOutdatedCount(other));
};

/** Lists the inbox mail that Gmail finds for `sender`, and attributes it. */
export const searchSender = async (
  context: ScanContext,
  sender: SenderRecord,
): Promise<MessageRecord[]> => {
  const { index, mailApi, query } = context;
  if (sender.searchQuery === null) {
    return [];
  }
  const revision = index.createRevision();
  const references = await listAllMessages(
    mailApi,
    buildInboxRequest(query, sender.searchQuery),
  );
  const results = index.recordReferences(references, revision);
  attributeResults(context, sender, results);
  return results;
};

/** Finds all mail of `sender` under the query, also beyond the listed pages. */
export const countSender = async (
  context: ScanContext,
  sender: SenderRecord,
): Promise<void> => {
  const { index } = context;
  const searchRevision = index.createRevision();
  const results = await searchSender(context, sender);
  index.updateMessages(
    results.filter(message => !message.isQueryMatch),
    () => ({ isQueryMatch: true }),
  );
  for (const message of sender.messages) {
    const isUnconfirmed =
      message.listIndex === null && message.revision < searchRevision;
    if (message.isInInbox && isUnconfirmed) {
      index.updateMessage(message, { isQueryMatch: false });
    }
  }
  index.updateSender(sender, { isCounted: true, searchRevision });
};
