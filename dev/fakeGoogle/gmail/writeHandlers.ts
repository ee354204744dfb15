import { Buffer } from 'node:buffer';
import { z } from 'zod';
import { createErrorResponse } from '../errors';
import { NO_CONTENT } from '../http';
import {
  createResourceResponse,
  formatMessageLabels,
  requireMessage,
  type GmailHandler,
} from './handler';
import { parseSentMail } from './parseSentMail';

const MAX_BATCH_SIZE = 1000;

/** SENT and DRAFT exist, but a client can neither add nor remove them. */
const labelIdsSchema = z
  .array(
    z
      .string()
      .regex(/^(INBOX|TRASH|SPAM|STARRED|UNREAD|IMPORTANT|CATEGORY_[A-Z]+)$/, {
        error: issue => `Invalid label: ${issue.input}`,
      }),
  )
  .optional();

export const labelChangeSchema = z.strictObject({
  addLabelIds: labelIdsSchema,
  removeLabelIds: labelIdsSchema,
});

const batchModifySchema = labelChangeSchema.extend({
  ids: z.array(z.string()).min(1).max(MAX_BATCH_SIZE),
});

const sendSchema = z.object({ raw: z.string().regex(/^[\w-]+={0,2}$/) });

export const modifyMessage = requireMessage((call, message) => {
  call.mailbox.changeLabels([message.id], labelChangeSchema.parse(call.body));
  return createResourceResponse(call, formatMessageLabels(message));
});

/** Ignores unknown ids. Adding TRASH does not remove INBOX. */
export const modifyMessages: GmailHandler = ({ mailbox, body }) => {
  const { ids, ...change } = batchModifySchema.parse(body);
  const knownIds = ids.filter(id => mailbox.findMessage(id));
  mailbox.changeLabels(knownIds, change);
  return NO_CONTENT;
};

export const trashMessage = requireMessage((call, message) => {
  call.mailbox.trashMessages([message.id]);
  return createResourceResponse(call, formatMessageLabels(message));
});

/** Does not restore INBOX. */
export const untrashMessage = requireMessage((call, message) => {
  call.mailbox.changeLabels([message.id], { removeLabelIds: ['TRASH'] });
  return createResourceResponse(call, formatMessageLabels(message));
});

export const sendMessage: GmailHandler = call => {
  const { raw } = sendSchema.parse(call.body);
  const mail = parseSentMail(Buffer.from(raw, 'base64url').toString());
  if (mail.recipients.length === 0) {
    return createErrorResponse('invalidArgument', 'Recipient address required');
  }
  call.mailbox.sentMail.push(mail);
  const id = call.mailbox.generateId();
  return createResourceResponse(call, { id, threadId: id, labelIds: ['SENT'] });
};
