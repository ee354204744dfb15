import type { MessagePart } from '../../types/messageContent';

/** In order of preference. */
export const BODY_MIME_TYPES = ['text/html', 'text/plain'];

const isBodyPart = (part: MessagePart): boolean =>
  BODY_MIME_TYPES.includes(part.mimeType) &&
  (part.data !== '' || part.attachmentId !== null);

/**
 * Returns the text parts that make up the body, in order. Of alternatives it
 * takes the one with `preferredMimeType`, or else the first that has a body.
 */
export const selectBodyParts = (
  part: MessagePart,
  preferredMimeType: string,
): MessagePart[] => {
  if (part.isAttachment) {
    return [];
  }
  if (isBodyPart(part)) {
    return [part];
  }
  const childBodies = part.parts
    .map(child => selectBodyParts(child, preferredMimeType))
    .filter(body => body.length > 0);
  if (part.mimeType !== 'multipart/alternative') {
    return childBodies.flat();
  }
  const preferredBody = childBodies.find(body =>
    body.some(({ mimeType }) => mimeType === preferredMimeType),
  );
  return preferredBody ?? childBodies[0] ?? [];
};

/** Returns the attachments and inline images. */
export const listFileParts = (part: MessagePart): MessagePart[] =>
  part.isAttachment || part.mimeType.startsWith('image/')
    ? [part]
    : part.parts.flatMap(listFileParts);
