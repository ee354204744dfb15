import { escapeUTF8 } from 'entities/escape';
import { escapeHtml, filterXSS } from 'xss';
import type { SanitizedHtml } from '../../types/messageContent';
import { buildFittedStyle, fitCssWidths, insertWordBreaks } from './fitToWidth';
import { sanitizeAttributes } from './sanitizeAttributes';

/** The attributes of `html` and `body` merge into the enclosing document's. */
const ALLOWED_TAGS = `a abbr address article aside b bdi bdo big blockquote body
  br caption center cite code col colgroup dd del details div dl dt em
  figcaption figure font footer h1 h2 h3 h4 h5 h6 header hr html i img ins kbd
  label li main mark nav ol p pre q rp rt ruby s samp section small span strike
  strong sub summary sup table tbody td tfoot th thead time tr tt u ul wbr`;

const ALLOW_LIST = Object.fromEntries(
  ALLOWED_TAGS.split(/\s+/).map(tagName => [tagName, []]),
);

/** Comments, and elements whose content is not markup. */
const RAW_TEXT =
  /<!(?=--)[\s\S]*?(?:--!?>|$)|<(style|script|title)(\s[^<>]*)?(?<!\/)>([\s\S]*?)(?:<\/\1[^<>]*>|$)/gi;

/** Browsers show a `<` that starts no tag; xss would drop the text after it. */
const LESS_THAN_SIGN = /<(?![a-z/!?])/gi;

const sanitizeStartTag = (tagName: string, attributeSource: string): string => {
  const attributes = sanitizeAttributes(attributeSource);
  const style = buildFittedStyle(tagName, attributes);
  if (style) {
    attributes.set('style', style);
  }
  const serializedAttributes = [...attributes].map(
    ([name, value]) => ` ${name}="${escapeUTF8(value)}"`,
  );
  return `<${tagName}${serializedAttributes.join('')}>`;
};

/**
 * The web view reports the app's dark theme, but the page is white. The two
 * replacement conditions are always false and always true.
 */
const forceLightScheme = (css: string): string =>
  css
    .replace(/prefers-color-scheme\s*:\s*dark/gi, 'max-width:0')
    .replace(/prefers-color-scheme\s*:\s*light/gi, 'min-width:0');

const sanitizeStyleElement = (attributeSource: string, css: string): string => {
  const startTag = sanitizeStartTag('style', attributeSource);
  // The escaped slash keeps `css` from closing its element.
  const rules = fitCssWidths(css).replaceAll('</', '<\\/');
  return forceLightScheme(`${startTag}${rules}</style>`);
};

const sanitizeMarkup = (markup: string): string =>
  filterXSS(markup, {
    allowList: ALLOW_LIST,
    stripIgnoreTag: true,
    onTag: (tagName, source, { isWhite: isAllowed, isClosing }) =>
      isAllowed && !isClosing
        ? sanitizeStartTag(tagName, source.slice(tagName.length + 1))
        : undefined,
    escapeHtml: text => insertWordBreaks(escapeHtml(text)),
  });

/**
 * Keeps only layout, styles, images and links, and fits them to the viewport.
 * Remote URLs remain; the policy in `buildMailDocument` decides if they load.
 */
export const sanitizeHtml = (html: string): SanitizedHtml => {
  const styleElements: string[] = [];
  const markup = html.replace(
    RAW_TEXT,
    (_match, tagName = '', attributeSource = '', content = '') => {
      if (tagName.toLowerCase() === 'style') {
        styleElements.push(sanitizeStyleElement(attributeSource, content));
      }
      return '';
    },
  );
  return {
    styles: styleElements.join(''),
    markup: sanitizeMarkup(markup.replace(LESS_THAN_SIGN, '&lt;')),
  };
};
