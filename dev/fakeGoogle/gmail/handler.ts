import applyFieldMask from 'json-mask';
import { createErrorResponse } from '../errors';
import { createJsonResponse, NO_CONTENT, type HttpResponse } from '../http';
import type { Mailbox } from '../mailbox/Mailbox';
import type { StoredMessage } from '../mailbox/types';

/** A request that has passed authentication and the rate limits. */
export interface GmailCall {
  mailbox: Mailbox;
  pathParameters: Record<string, string | undefined>;
  query: URLSearchParams;
  body: unknown;
}

/** A ZodError that it throws becomes a 400 response. */
export type GmailHandler = (call: GmailCall) => HttpResponse;

/** Applies the `fields` parameter. An empty result is 204 without a body. */
export const createResourceResponse = (
  { query }: GmailCall,
  resource: object,
): HttpResponse => {
  const fields = query.get('fields');
  const selection = fields ? applyFieldMask(resource, fields) : resource;
  const response = createJsonResponse(200, selection);
  return response.body === '{}' ? NO_CONTENT : response;
};

/** Responds with 404 unless the message in the path exists. */
export const requireMessage =
  (
    handleCall: (call: GmailCall, message: StoredMessage) => HttpResponse,
  ): GmailHandler =>
  call => {
    const message = call.mailbox.findMessage(call.pathParameters.id ?? '');
    return message
      ? handleCall(call, message)
      : createErrorResponse('notFound');
  };

/** Like every empty list in Gmail's JSON, empty `labelIds` are omitted. */
export const formatMessageLabels = (message: StoredMessage): object => ({
  id: message.id,
  threadId: message.threadId,
  labelIds: message.labelIds.size ? Array.from(message.labelIds) : undefined,
});
