/** The result of one header read. It is held in memory only. */
export interface MessageSummary {
  id: string;
  threadId: string;
  labelIds: string[];
  fromName: string;
  /** Lowercased; null when the From header holds no address. */
  fromAddress: string | null;
  subject: string;
  snippet: string;
  /** ISO time at which Gmail received the message. */
  date: string;
  sizeBytes: number;
  listUnsubscribe: string | null;
  listUnsubscribePost: string | null;
}

export interface OutgoingMail {
  to: string;
  subject?: string;
  body?: string;
}

export type UnsubscribeMethod =
  | { method: 'one-click'; url: string }
  | { method: 'web'; url: string }
  | ({ method: 'mailto' } & OutgoingMail);

export interface GmailFilterCriteria {
  from: string;
  /** Excludes the similar addresses that `from` would match as well. */
  negatedQuery?: string;
}

export interface GmailFilter {
  id: string;
  /**
   * Null unless the filter has the form that this app creates: no other
   * criteria, and no action but skipping the inbox.
   */
  blockCriteria: GmailFilterCriteria | null;
}
