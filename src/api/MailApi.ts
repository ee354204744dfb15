import type {
  GmailFilter,
  GmailFilterCriteria,
  MessageSummary,
  OutgoingMail,
} from '../types/mail';
import type { FullMessage } from '../types/messageContent';

export interface ListRequest {
  labelIds?: string[];
  query?: string;
  includeSpamTrash?: boolean;
}

export interface PageRequest extends ListRequest {
  pageSize: number;
  pageToken?: string;
}

export interface MessageReference {
  id: string;
  threadId: string;
}

export interface MessagePage {
  messages: MessageReference[];
  nextPageToken?: string;
}

export interface LabelChange {
  addLabelIds?: string[];
  removeLabelIds?: string[];
}

/** One account's mailbox. Each method is one request; it rejects with AppError. */
export interface MailApi {
  listMessages(request: PageRequest): Promise<MessagePage>;
  getMessageSummary(id: string): Promise<MessageSummary>;
  getFullMessage(id: string): Promise<FullMessage>;
  /** Returns base64url data. */
  getAttachmentData(messageId: string, attachmentId: string): Promise<string>;
  getInboxTotal(): Promise<number>;
  modifyMessage(id: string, change: LabelChange): Promise<void>;
  /** Gmail accepts at most 1,000 ids and ignores those it does not know. */
  modifyMessages(ids: string[], change: LabelChange): Promise<void>;
  trashMessage(id: string): Promise<void>;
  untrashMessage(id: string): Promise<void>;
  listFilters(): Promise<GmailFilter[]>;
  /** Creates a filter that skips the inbox, and returns its id. */
  createFilter(criteria: GmailFilterCriteria): Promise<string>;
  /** Also resolves when the filter no longer exists. */
  deleteFilter(id: string): Promise<void>;
  sendMessage(mail: OutgoingMail & { from: string }): Promise<void>;
}

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Returns a replacement for a token that Gmail answered with 401. */
  renewAccessToken(rejectedToken: string): Promise<string>;
}
