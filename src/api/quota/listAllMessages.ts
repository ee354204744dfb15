import type { ListRequest, MailApi, MessageReference } from '../MailApi';
import { PageReader } from './PageReader';

/** Collects every page of `request`, without duplicates, in Gmail's order. */
export const listAllMessages = (
  mailApi: Pick<MailApi, 'listMessages'>,
  request: ListRequest,
): Promise<MessageReference[]> =>
  new PageReader(mailApi, request).readRemainingPages();
