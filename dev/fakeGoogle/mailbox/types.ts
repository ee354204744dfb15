/** One node of a MIME tree. */
export interface PartSpec {
  mimeType: string;
  /** A string is served as UTF-8 whatever `charset` declares, as Gmail does. */
  content?: string | Uint8Array;
  charset?: string;
  /** Marks the part as an attachment. */
  filename?: string;
  /** The size of a part that has no `content`. */
  sizeBytes?: number;
  /** Serves a body part through attachments.get. */
  hasAttachmentId?: boolean;
  headers?: Record<string, string>;
  parts?: PartSpec[];
}

export interface AttachmentSpec {
  filename: string;
  sizeBytes: number;
  mimeType?: string;
}

export type UnsubscribeKind = 'one-click' | 'web' | 'mailto';

/** A function is called each time the full message is requested. */
export type Lazy<Value> = Value | (() => Value);

/** Describes `count` messages. Only `from` has no default. */
export interface MessageSpec {
  /** The raw From header; null omits it. */
  from: string | null;
  count?: number;
  /** Null omits the header. A function receives the index within `count`. */
  subject?: string | null | ((index: number) => string);
  /** Plain text; the API escapes it. Defaults to the start of `text`. */
  snippet?: string;
  /** Defaults to INBOX alone. */
  labelIds?: string[];
  /** Adds List-Unsubscribe headers that point to the sender's domain. */
  unsubscribe?: UnsubscribeKind;
  headers?: Record<string, string>;
  text?: string;
  html?: Lazy<string>;
  /** Replaces `text` and `html` with a MIME tree. */
  body?: Lazy<PartSpec>;
  /** Only these make `has:attachment` match. */
  attachments?: AttachmentSpec[];
  /** ISO time or epoch milliseconds. Each further copy is an hour older. */
  date?: string | number;
  sizeBytes?: number;
  /** Only valid when `count` is 1. */
  id?: string;
  threadId?: string;
}

export interface StoredMessage {
  id: string;
  threadId: string;
  labelIds: Set<string>;
  from: string | null;
  /** Lower case; null when `from` holds no address. */
  fromAddress: string | null;
  subject: string | null;
  dateMs: number;
  sizeBytes: number;
  spec: MessageSpec;
}

export interface FilterSpec {
  criteria: {
    from?: string;
    to?: string;
    subject?: string;
    query?: string;
    negatedQuery?: string;
  };
  action: { addLabelIds?: string[]; removeLabelIds?: string[] };
}

export interface StoredFilter extends FilterSpec {
  id: string;
}

export interface SentMail {
  /** The addresses in To, Cc and Bcc. */
  recipients: string[];
  subject: string;
  body: string;
  /** The whole RFC 2822 message. */
  raw: string;
}
