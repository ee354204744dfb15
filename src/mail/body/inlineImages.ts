import { fromBase64url, toBase64 } from '@exodus/bytes/base64.js';
import type { MessagePart } from '../../types/messageContent';

/** Each image that Gmail serves apart costs one request. */
const MAX_INLINE_IMAGE_COUNT = 20;

const MAX_INLINE_IMAGE_BYTES = 5_000_000;

const CID_URL = /\bcid:([^\s"'()<>&]+)/gi;

const IMAGE_MIME_TYPE = /^image\/[\w.+-]+$/;

/** Of the characters in real content ids, mailers escape only `@`. */
const decodeContentId = (encodedId: string): string =>
  encodedId.replaceAll('%40', '@');

/**
 * Returns the images that `markup` refers to, up to the limits. An image counts
 * once per reference, because each reference embeds a copy.
 */
export const selectInlineImages = (
  markup: string,
  fileParts: MessagePart[],
): MessagePart[] => {
  const referenceCounts = new Map<string | null, number>();
  for (const [, encodedId = ''] of markup.matchAll(CID_URL)) {
    const contentId = decodeContentId(encodedId);
    referenceCounts.set(contentId, (referenceCounts.get(contentId) ?? 0) + 1);
  }

  const images: MessagePart[] = [];
  let remainingBytes = MAX_INLINE_IMAGE_BYTES;
  for (const part of fileParts) {
    const embeddedBytes =
      part.sizeBytes * (referenceCounts.get(part.contentId) ?? 0);
    if (embeddedBytes > 0 && embeddedBytes <= remainingBytes) {
      images.push(part);
      remainingBytes -= embeddedBytes;
    }
  }
  return images.slice(0, MAX_INLINE_IMAGE_COUNT);
};

const buildDataUrl = ({ mimeType, data }: MessagePart): string => {
  // Browsers detect the format of an image that has a generic type.
  const type = IMAGE_MIME_TYPE.test(mimeType)
    ? mimeType
    : 'application/octet-stream';
  const bytes = fromBase64url(data, { padding: 'both' });
  return `data:${type};base64,${toBase64(bytes)}`;
};

/** Replaces the `cid:` URLs of `images`, whose `data` must be loaded. */
export const embedInlineImages = (
  markup: string,
  images: MessagePart[],
): string => {
  const dataUrls = new Map(
    images.map(image => [image.contentId, buildDataUrl(image)]),
  );
  return markup.replace(
    CID_URL,
    (url, encodedId) => dataUrls.get(decodeContentId(encodedId)) ?? url,
  );
};
