import { escapeUTF8 } from 'entities';
import { z } from 'zod';
import { createErrorResponse } from '../errors';
import type { StoredMessage } from '../mailbox/types';
import {
  createResourceResponse,
  formatMessageLabels,
  requireMessage,
  type GmailCall,
  type GmailHandler,
} from './handler';
import { getMessageHeaders } from './messageHeaders';
import { buildPayload, findAttachmentBody } from './messageParts';

const MAX_PAGE_SIZE = 500;
const MAX_SNIPPET_LENGTH = 200;
/** Gmail has returned this estimate for 3, 6 and 21 matches. */
const RESULT_SIZE_ESTIMATE = 201;

const listParametersSchema = z.object({
  q: z.string().optional(),
  maxResults: z.coerce.number().int().positive().default(100),
  // An offset, so a mailbox change between pages skips or repeats ids.
  pageToken: z.coerce.number().int().nonnegative().default(0),
  includeSpamTrash: z.stringbool().default(false),
});

const formatSchema = z.enum(['minimal', 'metadata', 'full']);

export const listMessages: GmailHandler = call => {
  const parameters = listParametersSchema.parse(Object.fromEntries(call.query));
  const startIndex = parameters.pageToken;
  const endIndex = startIndex + Math.min(parameters.maxResults, MAX_PAGE_SIZE);
  const matches = call.mailbox.searchMessages(
    {
      query: parameters.q,
      labelIds: call.query.getAll('labelIds'),
      includeSpamTrash: parameters.includeSpamTrash,
    },
    endIndex + 1,
  );
  const page = matches
    .slice(startIndex, endIndex)
    .map(({ id, threadId }) => ({ id, threadId }));
  return createResourceResponse(call, {
    messages: page.length ? page : undefined,
    nextPageToken: matches.length > endIndex ? String(endIndex) : undefined,
    resultSizeEstimate: page.length ? RESULT_SIZE_ESTIMATE : 0,
  });
};

const formatPayload = (
  { mailbox, query }: GmailCall,
  message: StoredMessage,
): object | undefined => {
  const headers = getMessageHeaders(message, mailbox.email);
  switch (formatSchema.parse(query.get('format') ?? 'full')) {
    case 'minimal':
      return undefined;
    case 'metadata': {
      const names = query
        .getAll('metadataHeaders')
        .map(name => name.toLowerCase());
      const selection = headers.filter(
        ({ name }) => names.length === 0 || names.includes(name.toLowerCase()),
      );
      return { headers: selection.length ? selection : undefined };
    }
    case 'full': {
      const payload = buildPayload(message.spec);
      return { ...payload, headers: [...headers, ...payload.headers] };
    }
  }
};

export const getMessage = requireMessage((call, message) => {
  const { text = '', snippet = text.slice(0, MAX_SNIPPET_LENGTH) } =
    message.spec;
  return createResourceResponse(call, {
    ...formatMessageLabels(message),
    snippet: escapeUTF8(snippet.replace(/\n+/g, ' ')),
    sizeEstimate: message.sizeBytes,
    internalDate: String(message.dateMs),
    payload: formatPayload(call, message),
  });
});

export const getAttachment = requireMessage((call, message) => {
  const { attachmentId = '' } = call.pathParameters;
  const body = findAttachmentBody(message.spec, attachmentId);
  return body
    ? createResourceResponse(call, body)
    : createErrorResponse('notFound');
});

export const getLabel: GmailHandler = call => {
  const { labelId } = call.pathParameters;
  return createResourceResponse(call, {
    id: labelId,
    name: labelId,
    type: 'system',
    messagesTotal: call.mailbox.getIds({ labelId }).length,
  });
};
