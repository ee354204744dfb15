import { fromBase64url } from '@exodus/bytes/base64.js';
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

const ESCAPE_BYTE = 0x1b;

/**
 * Decodes the base64url `data` of a text part. Gmail converts most bodies to
 * UTF-8 but keeps the sender's `charset` label, so the label applies only to
 * bytes that are not UTF-8.
 */
export const decodeBodyText = (
  data: string,
  charset: string | null,
): string => {
  const bytes = fromBase64url(data, { padding: 'both' });
  const encoding = normalizeEncoding(charset ?? '') ?? 'utf-8';
  // Unconverted ISO-2022-JP is 7-bit, so it would pass as UTF-8.
  if (encoding === 'iso-2022-jp' && bytes.includes(ESCAPE_BYTE)) {
    return legacyHookDecode(bytes, encoding);
  }
  try {
    return utf8toString(bytes);
  } catch {
    return legacyHookDecode(bytes, encoding);
  }
};
