import { TrieRouter } from 'hono/router/trie-router';
import type { HttpRequest } from '../http';
import { createFilter, deleteFilter, listFilters } from './filterHandlers';
import type { GmailCall, GmailHandler } from './handler';
import type { GmailMethod } from './QuotaMeter';
import {
  getAttachment,
  getLabel,
  getMessage,
  listMessages,
} from './readHandlers';
import {
  modifyMessage,
  modifyMessages,
  sendMessage,
  trashMessage,
  untrashMessage,
} from './writeHandlers';

export interface GmailRoute {
  method: GmailMethod;
  handleCall: GmailHandler;
  pathParameters: GmailCall['pathParameters'];
}

const ROUTES: [GmailMethod, string, string, GmailHandler][] = [
  ['messages.list', 'GET', 'messages', listMessages],
  ['messages.get', 'GET', 'messages/:id', getMessage],
  ['messages.modify', 'POST', 'messages/:id/modify', modifyMessage],
  ['messages.batchModify', 'POST', 'messages/batchModify', modifyMessages],
  ['messages.trash', 'POST', 'messages/:id/trash', trashMessage],
  ['messages.untrash', 'POST', 'messages/:id/untrash', untrashMessage],
  ['messages.send', 'POST', 'messages/send', sendMessage],
  [
    'attachments.get',
    'GET',
    'messages/:id/attachments/:attachmentId',
    getAttachment,
  ],
  ['labels.get', 'GET', 'labels/:labelId', getLabel],
  ['filters.list', 'GET', 'settings/filters', listFilters],
  ['filters.create', 'POST', 'settings/filters', createFilter],
  ['filters.delete', 'DELETE', 'settings/filters/:filterId', deleteFilter],
];

const router = new TrieRouter<Omit<GmailRoute, 'pathParameters'>>();
for (const [method, httpMethod, path, handleCall] of ROUTES) {
  router.add(httpMethod, `/gmail/v1/users/me/${path}`, { method, handleCall });
}

export const findGmailRoute = (request: HttpRequest): GmailRoute | null => {
  const [[match]] = router.match(request.method, request.url.pathname);
  if (!match) {
    return null;
  }
  // Of Hono's routers, only RegExpRouter returns indexes instead of values.
  return { ...match[0], pathParameters: match[1] as Record<string, string> };
};
