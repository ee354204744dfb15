import { decodeHTML } from 'entities/decode';
import type { SanitizedHtml } from '../../types/messageContent';
import { cleanDisplayText } from '../displayText';
import { FIT_TO_WIDTH_CSS } from './fitToWidth';

/** Sets no colour on `body`, which would override its `bgcolor` and `text`. */
const DEFAULT_CSS = `
  html { color: #1f2430; font: 16px/1.4 -apple-system, Roboto, sans-serif; }
  body { margin: 16px; }
  blockquote { margin: 8px 0; padding-left: 12px; border-left: 2px solid #ccc; }
`;

const REMOTE_REFERENCE =
  /(?:src|background)="https?:|(?:url\(|image-set\(|@import)(?:[\s"']|&quot;|&apos;){0,9}(?:https?:|\/\/)/i;

const buildContentSecurityPolicy = (isRemoteAllowed: boolean): string => {
  const remoteSource = isRemoteAllowed ? ' https:' : '';
  return [
    "default-src 'none'",
    `style-src 'unsafe-inline'${remoteSource}`,
    `img-src data:${remoteSource}`,
    `font-src data:${remoteSource}`,
    "base-uri 'none'",
    "form-action 'none'",
    'upgrade-insecure-requests',
  ].join('; ');
};

export const hasVisibleContent = ({ markup }: SanitizedHtml): boolean =>
  markup.includes('<img') ||
  cleanDisplayText(decodeHTML(markup.replace(/<[^>]*>/g, ''))) !== '';

/** Decides only whether "Show" is offered; blocking does not depend on it. */
export const hasRemoteContent = ({ styles, markup }: SanitizedHtml): boolean =>
  REMOTE_REFERENCE.test(styles) || REMOTE_REFERENCE.test(markup);

/**
 * Wraps `html` in a document for the web view. Links target a new window,
 * which the view always refuses and reports; on Android it can miss a
 * navigation in the same window.
 */
export const buildMailDocument = (
  html: SanitizedHtml,
  { isRemoteAllowed }: { isRemoteAllowed: boolean },
): string => {
  const policy = buildContentSecurityPolicy(isRemoteAllowed);
  return `<!doctype html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="X-DNS-Prefetch-Control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="only light">
<base target="_blank">
<style>${DEFAULT_CSS}${FIT_TO_WIDTH_CSS}</style>
${html.styles}
</head>
${html.markup}`;
};
