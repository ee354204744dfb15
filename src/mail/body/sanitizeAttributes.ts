import { decodeHTMLAttribute } from 'entities/decode';
import { parseLink } from '../parseLink';

const PRESENTATION_ATTRIBUTES = new Set(
  `align alt bgcolor border bordercolor cellpadding cellspacing class clear
  color colspan dir face height hidden hspace id lang link media role rowspan
  size span start style text title type valign vspace width`.split(/\s+/),
);

const ATTRIBUTE =
  /([^\s"'<>/=]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]*)))?/g;

const IMAGE_URL = /^(?:https?:\/\/|cid:|data:image\/)/i;

/** Does what a browser does before it reads the scheme. */
const normalizeUrl = (url: string): string =>
  url
    .trim()
    .replace(/[\t\r\n]/g, '')
    .replace(/^\/\//, 'https://');

const sanitizeValue = (name: string, value: string): string | null => {
  if (name === 'href') {
    return parseLink(normalizeUrl(value))?.url ?? null;
  }
  if (name === 'src' || name === 'background') {
    const url = normalizeUrl(value);
    return IMAGE_URL.test(url) ? url : null;
  }
  return PRESENTATION_ATTRIBUTES.has(name) ? value : null;
};

/**
 * Returns the allowed attributes of a start tag, with decoded values. It
 * replaces the attribute parser of xss, which takes quadratic time.
 */
export const sanitizeAttributes = (source: string): Map<string, string> => {
  const attributes = new Map<string, string>();
  for (const [, rawName = '', ...valueForms] of source.matchAll(ATTRIBUTE)) {
    const name = rawName.toLowerCase();
    const value = sanitizeValue(name, decodeHTMLAttribute(valueForms.join('')));
    if (value !== null && !attributes.has(name)) {
      attributes.set(name, value);
    }
  }
  return attributes;
};
