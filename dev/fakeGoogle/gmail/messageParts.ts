import { Buffer } from 'node:buffer';
import type { Lazy, MessageSpec, PartSpec } from '../mailbox/types';
import { listHeaders, type Header } from './messageHeaders';

interface PartBody {
  size: number;
  data?: string;
  attachmentId?: string;
}

interface PartResource {
  partId: string;
  mimeType: string;
  filename: string;
  headers: Header[];
  body: PartBody;
  parts?: PartResource[];
}

/** An attachment id is this prefix and the part's index at each depth. */
const ATTACHMENT_ID_PREFIX = 'part';
const DEFAULT_TEXT = 'This is a sample message.';

const resolveLazy = <Value extends string | PartSpec>(
  value: Lazy<Value>,
): Value => (typeof value === 'function' ? value() : value);

const buildBodyPart = ({
  body,
  html,
  text,
  snippet,
}: MessageSpec): PartSpec => {
  if (body) {
    return resolveLazy(body);
  }
  const textPart = {
    mimeType: 'text/plain',
    content: text ?? snippet ?? DEFAULT_TEXT,
  };
  if (html === undefined) {
    return textPart;
  }
  const htmlPart = { mimeType: 'text/html', content: resolveLazy(html) };
  return text === undefined
    ? htmlPart
    : { mimeType: 'multipart/alternative', parts: [textPart, htmlPart] };
};

const buildRootPart = (spec: MessageSpec): PartSpec => {
  if (!spec.attachments?.length) {
    return buildBodyPart(spec);
  }
  const attachments = spec.attachments.map(attachment => ({
    mimeType: 'application/octet-stream',
    ...attachment,
  }));
  return {
    mimeType: 'multipart/mixed',
    parts: [buildBodyPart(spec), ...attachments],
  };
};

const getPartSize = ({ content, sizeBytes = 0 }: PartSpec): number =>
  content === undefined ? sizeBytes : Buffer.byteLength(content);

/** Gmail's base64url keeps the padding, which Node's encoder would drop. */
const encodePart = (part: PartSpec): PartBody => {
  const bytes = Buffer.from(part.content ?? new Uint8Array(getPartSize(part)));
  const data = bytes.toString('base64').replace(/\+/g, '-').replace(/\//g, '_');
  return data ? { size: bytes.length, data } : { size: 0 };
};

const getPartHeaders = (part: PartSpec): Header[] => {
  const { mimeType, charset = 'UTF-8', filename } = part;
  return listHeaders({
    'Content-Type': mimeType.startsWith('text/')
      ? `${mimeType}; charset="${charset}"`
      : mimeType,
    'Content-Disposition': filename
      ? `attachment; filename="${filename}"`
      : null,
    ...part.headers,
  });
};

const formatPart = (part: PartSpec, path: number[]): PartResource => ({
  partId: path.join('.'),
  mimeType: part.mimeType,
  filename: part.filename ?? '',
  headers: getPartHeaders(part),
  body:
    part.filename || part.hasAttachmentId
      ? {
          size: getPartSize(part),
          attachmentId: [ATTACHMENT_ID_PREFIX, ...path].join('_'),
        }
      : encodePart(part),
  parts: part.parts?.map((child, index) => formatPart(child, [...path, index])),
});

export const buildPayload = (spec: MessageSpec): PartResource =>
  formatPart(buildRootPart(spec), []);

export const findAttachmentBody = (
  spec: MessageSpec,
  attachmentId: string,
): PartBody | undefined => {
  const [prefix, ...path] = attachmentId.split('_');
  let part = prefix === ATTACHMENT_ID_PREFIX ? buildRootPart(spec) : undefined;
  for (const index of path) {
    part = part?.parts?.[Number(index)];
  }
  return part && encodePart(part);
};
