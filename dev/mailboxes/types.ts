import type {
  AttachmentSpec,
  UnsubscribeKind,
} from '../fakeGoogle/mailbox/types';

/** What one kind of sender writes about. */
export interface Topic {
  category: 'PROMOTIONS' | 'SOCIAL' | 'UPDATES' | 'FORUMS' | 'PERSONAL';
  /** Subjects and texts can hold {amount}, {city}, {month}, {number}, {percent}. */
  textsBySubject: Record<string, string>;
  /** With a label the mail is HTML; without one it is plain text. */
  buttonLabel?: string;
  attachment?: AttachmentSpec;
  /** Messages with the same subject share a thread. */
  isConversation?: boolean;
}

export interface Sender {
  /** One address can use several display names in turn. */
  names: string[];
  address: string;
  topic: Topic;
  unsubscribe?: UnsubscribeKind;
}
