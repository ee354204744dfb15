import { z } from 'zod';

export const filterSchema = z.looseObject({ id: z.string() });

export const filterListSchema = z.object({
  filter: z.array(filterSchema).default([]),
});

/** Matches only filters of the form that `MailApi.createFilter` creates. */
export const blockFilterSchema = z.object({
  criteria: z.strictObject({
    from: z.string(),
    negatedQuery: z.string().optional(),
  }),
  action: z.strictObject({
    addLabelIds: z.tuple([]).optional(),
    removeLabelIds: z.tuple([z.literal('INBOX')]),
  }),
});
