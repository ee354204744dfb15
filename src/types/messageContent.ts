import type { MessageSummary } from './mail';

/** One node of a message's MIME tree. */
export interface MessagePart {
  /** Lowercased, without parameters. */
  mimeType: string;
  charset: string | null;
  filename: string;
  /** Without its angle brackets. */
  contentId: string | null;
  isAttachment: boolean;
  sizeBytes: number;
  /** base64url; empty when Gmail serves the content by `attachmentId`. */
  data: string;
  attachmentId: string | null;
  parts: MessagePart[];
}

export interface MessageHeaders extends MessageSummary {
  /** Address lists as written; empty when the header is absent. */
  to: string;
  cc: string;
  replyTo: string;
}

export interface FullMessage {
  headers: MessageHeaders;
  rootPart: MessagePart;
}

export interface SanitizedHtml {
  /** The `<style>` elements. */
  styles: string;
  markup: string;
}

export type MessageBody =
  | { kind: 'html'; html: SanitizedHtml }
  | { kind: 'empty' }
  | { kind: 'tooLarge' };

export type Attachment = Pick<MessagePart, 'filename' | 'sizeBytes'>;

/** What Email Detail shows. It is held in memory only. */
export interface MessageContent {
  headers: MessageHeaders;
  body: MessageBody;
  attachments: Attachment[];
}
