import type { MessageReference } from '../../api/MailApi';
import { listAllMessages } from '../../api/quota/listAllMessages';
import { PageReader } from '../../api/quota/PageReader';
import { isUnreviewed, type MessageRecord } from './inboxRecords';
import { buildInboxRequest, type ScanContext } from './scanContext';

/** The unreviewed messages that one scan lists. */
export const SCAN_MESSAGE_LIMIT = 2000;

const PAGE_SIZE = 100;

const recordStarredMessages = (
  { index }: ScanContext,
  references: MessageReference[],
  revision: number,
): void => {
  const starredMessages = new Set(
    references.map(({ id }) => index.getOrCreateMessage(id)),
  );
  index.messageById.forEach(message => {
    const isStarred =
      starredMessages.has(message) ||
      (message.isStarred && message.revision > revision);
    if (isStarred !== message.isStarred) {
      index.updateMessage(message, { isStarred });
    }
  });
};

const recordAttachments = (
  { index }: ScanContext,
  references: MessageReference[],
): void =>
  references.forEach(({ id }) =>
    index.updateMessage(index.getOrCreateMessage(id), { hasAttachment: true }),
  );

/**
 * A message that a whole list lacks is gone. One that a truncated list lacks
 * may be on a later page; a search settles that before its card shows.
 */
const recordUnlistedMessages = (
  { index, query }: ScanContext,
  listedMessages: Set<MessageRecord>,
  isTruncated: boolean,
): void => {
  index.messageById.forEach(message => {
    if (!message.isInInbox || listedMessages.has(message)) {
      return;
    }
    const isOutdated = message.revision < index.listRevision;
    if (isTruncated && message.listIndex !== null) {
      index.updateMessage(message, { listIndex: null });
    } else if (!isTruncated && isOutdated) {
      index.updateMessage(message, {
        listIndex: null,
        isQueryMatch: false,
        isInInbox: query !== 'everything',
      });
    }
  });
  index.finishedListRevision = index.listRevision;
};

/**
 * Lists the inbox ids into the index, up to `SCAN_MESSAGE_LIMIT` unreviewed
 * ones. Resolves to whether the inbox has more pages.
 */
export const listInbox = async (
  context: ScanContext,
  onPage: () => void,
): Promise<boolean> => {
  const { index, mailApi, query } = context;
  const revision = index.createRevision();
  index.listRevision = revision;
  const inboxPages = new PageReader(
    mailApi,
    buildInboxRequest(query),
    PAGE_SIZE,
  );
  const attachmentPages = new PageReader(
    mailApi,
    buildInboxRequest(query, 'has:attachment'),
  );
  const listedMessages = new Set<MessageRecord>();
  let unreviewedCount = 0;

  const recordPage = (references: MessageReference[]): void => {
    const messages = index.recordReferences(references, revision, offset => ({
      isQueryMatch: true,
      listIndex: listedMessages.size + offset,
    }));
    for (const message of messages) {
      listedMessages.add(message);
      unreviewedCount += Number(isUnreviewed(message));
    }
    onPage();
  };

  // No id may reach a card before its star and its attachment are known.
  const [firstPage, starredReferences, firstAttachmentPage] = await Promise.all(
    [
      inboxPages.readNextPage(),
      listAllMessages(mailApi, { labelIds: ['INBOX', 'STARRED'] }),
      attachmentPages.readNextPage(),
    ],
  );
  recordStarredMessages(context, starredReferences, revision);
  recordAttachments(context, firstAttachmentPage);
  recordPage(firstPage);
  while (inboxPages.hasNextPage && unreviewedCount < SCAN_MESSAGE_LIMIT) {
    const nextListedCount = inboxPages.readCount + PAGE_SIZE;
    if (
      attachmentPages.hasNextPage &&
      attachmentPages.readCount < nextListedCount
    ) {
      recordAttachments(context, await attachmentPages.readNextPage());
    }
    recordPage(await inboxPages.readNextPage());
  }
  recordUnlistedMessages(context, listedMessages, inboxPages.hasNextPage);
  return inboxPages.hasNextPage;
};
