import { decodeWords } from 'postal-mime';
import type { UnsubscribeMethod } from '../types/mail';
import { parseMailto } from './parseMailto';
import { getUrlHost, isPublicHttpsUrl } from './url';

const ONE_CLICK_DECLARATION = /^List-Unsubscribe\s*=\s*One-Click$/i;

const COMMENT = /\((?:[^()]|\([^()]*\))*\)/;
const BRACKETED_ITEM = /<([^<>]*)>/;
const UNBRACKETED_ITEMS = /([^\s<>(),;"][^\s<>"]*)/;
const TOKEN = new RegExp(
  `${COMMENT.source}|${BRACKETED_ITEM.source}|${UNBRACKETED_ITEMS.source}`,
  'g',
);

/** Any other comma or semicolon belongs to the URL. */
const UNBRACKETED_SEPARATOR = /[,;](?=https?:|mailto:|$)/i;

/** Text inside a URL that resembles an encoded word is left alone. */
const decodeHeader = (header: string): string =>
  /(?:^|[\s,])=\?/.test(header) ? decodeWords(header) : header;

const splitItems = (header: string): string[] =>
  [...header.matchAll(TOKEN)].flatMap(
    ([, bracketedItem, unbracketedItems]) =>
      bracketedItem?.replace(/\s/g, '') ??
      unbracketedItems?.split(UNBRACKETED_SEPARATOR) ??
      [],
  );

/**
 * Returns the usable methods of the RFC 2369 and RFC 8058 headers, best first
 * and at most one of each kind.
 */
export const parseUnsubscribeMethods = (
  listUnsubscribe: string | null,
  listUnsubscribePost: string | null,
): UnsubscribeMethod[] => {
  const items = splitItems(decodeHeader(listUnsubscribe ?? ''));
  const declaration = decodeHeader(listUnsubscribePost ?? '').trim();
  const webUrls = items.filter(item => getUrlHost(item) !== null);
  const publicHttpsUrl = webUrls.find(isPublicHttpsUrl);
  const webUrl = publicHttpsUrl ?? webUrls[0];
  const mail = items.map(parseMailto).find(item => item !== null);

  const methods: UnsubscribeMethod[] = [];
  if (publicHttpsUrl && ONE_CLICK_DECLARATION.test(declaration)) {
    methods.push({ method: 'one-click', url: publicHttpsUrl });
  }
  if (webUrl) {
    methods.push({ method: 'web', url: webUrl });
  }
  if (mail) {
    methods.push({ method: 'mailto', ...mail });
  }
  return methods;
};
