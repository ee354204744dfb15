import type { ListRequest, MailApi } from '../../api/MailApi';
import type { InboxQuery } from '../../types/deck';
import type { InboxIndex } from './InboxIndex';

/** What each step of a scan needs. */
export interface ScanContext {
  index: InboxIndex;
  mailApi: Pick<MailApi, 'listMessages' | 'getMessageSummary'>;
  query: InboxQuery;
}

const SEARCH_TERM_BY_QUERY: Record<InboxQuery, string> = {
  everything: '',
  promotions: 'category:promotions',
  social: 'category:social',
  unread: 'is:unread',
  olderThanYear: 'older_than:1y',
  largerThan5Mb: 'larger:5M',
};

/** Builds the request for the inbox mail that matches `query` and `searchTerm`. */
export const buildInboxRequest = (
  query: InboxQuery,
  searchTerm = '',
): ListRequest => ({
  labelIds: ['INBOX'],
  query: `${searchTerm} ${SEARCH_TERM_BY_QUERY[query]}`.trim() || undefined,
});
