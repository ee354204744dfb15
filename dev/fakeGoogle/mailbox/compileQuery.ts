import { millisecondsInDay } from 'date-fns/constants';
import type { SenderIndex } from './SenderIndex';
import type { StoredMessage } from './types';

export class UnsupportedQueryError extends Error {
  constructor(term: string) {
    super(`Fake Google does not implement the search term ${term}`);
  }
}

interface Matcher {
  isMatch(message: StoredMessage): boolean;
  /** When present, no message outside this set matches. */
  candidates?: Set<StoredMessage>;
}

const LABELS_BY_TERM = new Map([
  ['is:starred', 'STARRED'],
  ['is:unread', 'UNREAD'],
  ['in:inbox', 'INBOX'],
  ['in:trash', 'TRASH'],
  ['in:spam', 'SPAM'],
  ['category:promotions', 'CATEGORY_PROMOTIONS'],
  ['category:social', 'CATEGORY_SOCIAL'],
]);
const YEAR_MS = 365 * millisecondsInDay;
const MEGABYTE = 1024 * 1024;

const compileTerm = (
  term: string,
  senders: SenderIndex,
  nowMs: number,
): Matcher => {
  if (term.startsWith('-')) {
    const { isMatch } = compileTerm(term.slice(1), senders, nowMs);
    return { isMatch: message => !isMatch(message) };
  }
  const labelId = LABELS_BY_TERM.get(term);
  if (labelId) {
    return { isMatch: message => message.labelIds.has(labelId) };
  }
  if (term === 'has:attachment') {
    return { isMatch: message => Boolean(message.spec.attachments?.length) };
  }
  const sender = /^from:("[^"]+"|[^"(){}]+)$/.exec(term)?.[1];
  if (sender) {
    const candidates = senders.findMessages(sender.replaceAll('"', ''));
    return { isMatch: message => candidates.has(message), candidates };
  }
  const years = /^older_than:(\d+)y$/.exec(term)?.[1];
  if (years) {
    const limitMs = nowMs - Number(years) * YEAR_MS;
    return { isMatch: message => message.dateMs < limitMs };
  }
  const epochSeconds = /^after:(\d{1,10})$/.exec(term)?.[1];
  if (epochSeconds) {
    return { isMatch: message => message.dateMs > Number(epochSeconds) * 1000 };
  }
  const megabytes = /^larger:(\d+)M$/.exec(term)?.[1];
  if (megabytes) {
    const limitBytes = Number(megabytes) * MEGABYTE;
    return { isMatch: message => message.sizeBytes > limitBytes };
  }
  throw new UnsupportedQueryError(term);
};

/**
 * Compiles the subset of Gmail's search syntax that the app uses. Terms are
 * joined by AND; as in Gmail, OR binds tighter.
 */
export const compileQuery = (
  query: string,
  senders: SenderIndex,
  nowMs: number,
): Matcher => {
  const tokens: string[] = query.match(/(?:"[^"]*"|\S)+/g) ?? [];
  const clauses: Matcher[] = [];
  for (let token = tokens.shift(); token; token = tokens.shift()) {
    if (token !== 'OR') {
      clauses.push(compileTerm(token, senders, nowMs));
      continue;
    }
    const left = clauses.pop();
    const rightTerm = tokens.shift();
    if (!left || !rightTerm) {
      throw new UnsupportedQueryError(token);
    }
    const right = compileTerm(rightTerm, senders, nowMs);
    clauses.push({
      isMatch: message => left.isMatch(message) || right.isMatch(message),
    });
  }
  return {
    isMatch: message => clauses.every(clause => clause.isMatch(message)),
    candidates: clauses.find(clause => clause.candidates)?.candidates,
  };
};
