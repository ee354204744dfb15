import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { createErrorResponse } from '../errors';
import { NO_CONTENT } from '../http';
import { createResourceResponse, type GmailHandler } from './handler';
import { labelChangeSchema } from './writeHandlers';

const MAX_FILTER_COUNT = 1000;

const filterSchema = z.strictObject({
  criteria: z
    .partialRecord(
      z.enum(['from', 'to', 'subject', 'query', 'negatedQuery']),
      z.string(),
    )
    .refine(criteria => Object.values(criteria).some(Boolean), {
      error: "Filter doesn't have any criteria",
    }),
  action: labelChangeSchema,
});

export const listFilters: GmailHandler = call => {
  const { filters } = call.mailbox;
  return createResourceResponse(
    call,
    filters.length ? { filter: filters } : {},
  );
};

export const createFilter: GmailHandler = call => {
  const { mailbox } = call;
  const { criteria, action } = filterSchema.parse(call.body);
  const isDuplicate = mailbox.filters.some(
    filter =>
      isDeepStrictEqual(filter.criteria, criteria) &&
      isDeepStrictEqual(filter.action, action),
  );
  if (isDuplicate) {
    return createErrorResponse('preconditionFailed', 'Filter already exists');
  }
  if (mailbox.filters.length >= MAX_FILTER_COUNT) {
    // Gmail has been seen to report the limit as a plain 500.
    return createErrorResponse('serverError');
  }
  return createResourceResponse(call, mailbox.addFilter(criteria, action));
};

export const deleteFilter: GmailHandler = ({ mailbox, pathParameters }) => {
  const filter = mailbox.filters.find(
    ({ id }) => id === pathParameters.filterId,
  );
  if (!filter) {
    return createErrorResponse('notFound');
  }
  mailbox.deleteFilter(filter.id);
  return NO_CONTENT;
};
