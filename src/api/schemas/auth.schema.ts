import { z } from 'zod';
import type { ExchangeResponse, RefreshResponse } from '../AuthApi';

export const refreshResponseSchema = z.object({
  accessToken: z.string().min(1),
  expiresInSeconds: z.number(),
}) satisfies z.ZodType<RefreshResponse>;

export const exchangeResponseSchema = refreshResponseSchema.extend({
  refreshHandle: z.string().min(1),
}) satisfies z.ZodType<ExchangeResponse>;
