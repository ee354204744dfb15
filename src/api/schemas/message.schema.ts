import { z } from 'zod';

const headerSchema = z.object({
  name: z.string(),
  value: z.string().default(''),
});

const partSchema = z.object({
  mimeType: z.string().default('text/plain'),
  filename: z.string().default(''),
  headers: z.array(headerSchema).default([]),
  body: z
    .object({
      size: z.number().default(0),
      data: z.string().default(''),
      attachmentId: z.string().optional(),
    })
    .prefault({}),
  get parts() {
    return z.array(partSchema).optional();
  },
});

const referenceSchema = z.object({ id: z.string(), threadId: z.string() });

export const messageSchema = referenceSchema.extend({
  labelIds: z.array(z.string()).default([]),
  snippet: z.string().default(''),
  internalDate: z
    .string()
    .transform(epochMs => new Date(Number(epochMs)))
    .pipe(z.date()),
  sizeEstimate: z.number().default(0),
  payload: partSchema.prefault({}),
});

export const messagePageSchema = z.object({
  messages: z.array(referenceSchema).default([]),
  nextPageToken: z.string().optional(),
});

export const attachmentSchema = z.object({ data: z.string().default('') });

export const labelSchema = z.object({ messagesTotal: z.number().default(0) });

export type PartResource = z.infer<typeof partSchema>;
export type MessageResource = z.infer<typeof messageSchema>;
