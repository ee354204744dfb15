import { cleanSnippet, decodeHeaderText } from '../../mail/displayText';
import { parseSender } from '../../mail/parseSender';
import type { MessageSummary } from '../../types/mail';
import type { FullMessage, MessagePart } from '../../types/messageContent';
import type { MessageResource, PartResource } from '../schemas/message.schema';

/** The headers that `convertToSummary` reads. */
export const SUMMARY_HEADER_NAMES = [
  'From',
  'Subject',
  'List-Unsubscribe',
  'List-Unsubscribe-Post',
];

const CHARSET_PARAMETER = /\bcharset\s*=\s*["']?([^\s"';]+)/i;

const findHeader = (part: PartResource, lowercaseName: string): string | null =>
  part.headers.find(({ name }) => name.toLowerCase() === lowercaseName)
    ?.value ?? null;

const convertPart = (part: PartResource): MessagePart => ({
  mimeType: part.mimeType.toLowerCase(),
  charset:
    findHeader(part, 'content-type')?.match(CHARSET_PARAMETER)?.[1] ?? null,
  filename: decodeHeaderText(part.filename),
  contentId: findHeader(part, 'content-id')?.replace(/[<>\s]/g, '') ?? null,
  isAttachment:
    part.filename !== '' ||
    /^\s*attachment/i.test(findHeader(part, 'content-disposition') ?? ''),
  sizeBytes: part.body.size,
  data: part.body.data,
  attachmentId: part.body.attachmentId ?? null,
  parts: part.parts?.map(convertPart) ?? [],
});

export const convertToSummary = (message: MessageResource): MessageSummary => {
  const { payload } = message;
  const sender = parseSender(findHeader(payload, 'from'));
  return {
    id: message.id,
    threadId: message.threadId,
    labelIds: message.labelIds,
    fromName: sender.name,
    fromAddress: sender.address,
    subject: decodeHeaderText(findHeader(payload, 'subject') ?? ''),
    snippet: cleanSnippet(message.snippet),
    date: message.internalDate.toISOString(),
    sizeBytes: message.sizeEstimate,
    listUnsubscribe: findHeader(payload, 'list-unsubscribe'),
    listUnsubscribePost: findHeader(payload, 'list-unsubscribe-post'),
  };
};

export const convertToFullMessage = (
  message: MessageResource,
): FullMessage => ({
  headers: {
    ...convertToSummary(message),
    to: findHeader(message.payload, 'to') ?? '',
    cc: findHeader(message.payload, 'cc') ?? '',
    replyTo: findHeader(message.payload, 'reply-to') ?? '',
  },
  rootPart: convertPart(message.payload),
});
