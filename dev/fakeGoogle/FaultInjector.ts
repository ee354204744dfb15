import { z } from 'zod';
import { createErrorResponse, GOOGLE_ERROR_KINDS } from './errors';
import { GMAIL_METHODS } from './gmail/QuotaMeter';
import type { HttpResponse } from './http';

const OTHER_METHODS = ['userinfo', 'unsubscribe', 'token', 'revoke'] as const;

const faultSchema = z.strictObject({
  /**
   * A Google error or `connectionDropped` leaves the request unapplied.
   * `latency`, `responseLost` and `serverErrorAfterApply` apply it.
   */
  kind: z.enum([
    ...GOOGLE_ERROR_KINDS,
    'latency',
    'connectionDropped',
    'responseLost',
    'serverErrorAfterApply',
  ]),
  /** Defaults to every Gmail method. */
  method: z.enum([...GMAIL_METHODS, ...OTHER_METHODS]).optional(),
  /** Defaults to every account. */
  email: z.string().optional(),
  /** Matching requests that pass before the fault starts. */
  skipCount: z.int().nonnegative().optional(),
  /** Requests that the fault affects. Defaults to all, until it is removed. */
  count: z.int().positive().optional(),
  /** Added to the response time. */
  delayMs: z.number().nonnegative().optional(),
});

export type Fault = z.infer<typeof faultSchema>;

export type ApiMethod = NonNullable<Fault['method']>;

const isMatch = (fault: Fault, method: ApiMethod, email?: string): boolean => {
  const methods: ApiMethod[] = fault.method ? [fault.method] : GMAIL_METHODS;
  return methods.includes(method) && (!fault.email || fault.email === email);
};

export class FaultInjector {
  private readonly entries = new Set<{ fault: Fault; matchCount: number }>();

  /** Returns a function that removes the fault. */
  add(fault: Fault): () => void {
    const entry = { fault: faultSchema.parse(fault), matchCount: 0 };
    this.entries.add(entry);
    return () => {
      this.entries.delete(entry);
    };
  }

  clear(): void {
    this.entries.clear();
  }

  /** Counts one request, and returns the oldest fault that affects it. */
  takeFault(method: ApiMethod, email?: string): Fault | undefined {
    for (const entry of this.entries) {
      if (!isMatch(entry.fault, method, email)) {
        continue;
      }
      const { skipCount = 0, count = Infinity } = entry.fault;
      entry.matchCount += 1;
      if (entry.matchCount === skipCount + count) {
        this.entries.delete(entry);
      }
      if (entry.matchCount > skipCount) {
        return entry.fault;
      }
    }
    return undefined;
  }
}

/** Returns null when the client gets no response. */
export const applyWithFault = (
  fault: Fault | undefined,
  applyRequest: () => HttpResponse,
): HttpResponse | null => {
  if (!fault) {
    return applyRequest();
  }
  switch (fault.kind) {
    case 'latency':
      return applyRequest();
    case 'connectionDropped':
      return null;
    case 'responseLost':
      applyRequest();
      return null;
    case 'serverErrorAfterApply':
      applyRequest();
      return createErrorResponse('serverError');
    default:
      return createErrorResponse(fault.kind);
  }
};
