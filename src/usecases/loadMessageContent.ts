import { convertTextToHtml } from '../mail/body/convertTextToHtml';
import { decodeBodyText } from '../mail/body/decodeBodyText';
import {
  embedInlineImages,
  selectInlineImages,
} from '../mail/body/inlineImages';
import { hasVisibleContent } from '../mail/body/mailDocument';
import {
  BODY_MIME_TYPES,
  listFileParts,
  selectBodyParts,
} from '../mail/body/messageParts';
import { sanitizeHtml } from '../mail/body/sanitizeHtml';
import { AppError } from '../types/failure';
import type {
  MessageBody,
  MessageContent,
  MessagePart,
} from '../types/messageContent';
import type { AppThunk } from './AppThunk';

export const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** Resolves to `part` with its `data`. */
type PartLoader = (part: MessagePart) => Promise<MessagePart>;

const convertPartToHtml = ({
  mimeType,
  data,
  charset,
}: MessagePart): string => {
  const text = decodeBodyText(data, charset);
  return mimeType === 'text/html' ? text : convertTextToHtml(text);
};

const loadBody = async (
  rootPart: MessagePart,
  loadPart: PartLoader,
): Promise<MessageBody> => {
  for (const mimeType of BODY_MIME_TYPES) {
    const parts = selectBodyParts(rootPart, mimeType);
    const sizeBytes = parts.reduce((sum, part) => sum + part.sizeBytes, 0);
    if (sizeBytes > MAX_BODY_BYTES) {
      return { kind: 'tooLarge' };
    }
    const loadedParts = await Promise.all(parts.map(loadPart));
    const html = sanitizeHtml(loadedParts.map(convertPartToHtml).join(''));
    if (hasVisibleContent(html)) {
      return { kind: 'html', html };
    }
  }
  return { kind: 'empty' };
};

/** Omits an image that fails to load, so that the text still shows. */
const loadImages = async (
  parts: MessagePart[],
  loadPart: PartLoader,
): Promise<MessagePart[]> => {
  const results = await Promise.allSettled(parts.map(loadPart));
  return results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
};

/** Reads one message for Email Detail, without changing its labels. */
export const loadMessageContent =
  (
    accountId: string,
    messageId: string,
    signal?: AbortSignal,
  ): AppThunk<Promise<MessageContent>> =>
  async (_dispatch, _getState, { getSyncServices }) => {
    const worker = getSyncServices().workers.getWorker(accountId);
    if (!worker) {
      throw new AppError('cancelled', 'accountId has no worker');
    }
    const client = worker.createInteractiveClient(signal);
    const loadPart: PartLoader = async part =>
      part.attachmentId === null
        ? part
        : {
            ...part,
            data: await client.getAttachmentData(messageId, part.attachmentId),
          };

    const { headers, rootPart } = await client.getFullMessage(messageId);
    worker.scanner.cache.recordSummary(headers);
    const fileParts = listFileParts(rootPart);
    const body = await loadBody(rootPart, loadPart);
    if (body.kind !== 'html') {
      return { headers, body, attachments: fileParts };
    }

    const { styles, markup } = body.html;
    const imageParts = selectInlineImages(markup, fileParts);
    const images = await loadImages(imageParts, loadPart);
    const embeddedIds = new Set(images.map(image => image.contentId));
    return {
      headers,
      body: {
        kind: 'html',
        html: { styles, markup: embedInlineImages(markup, images) },
      },
      attachments: fileParts.filter(part => !embeddedIds.has(part.contentId)),
    };
  };
