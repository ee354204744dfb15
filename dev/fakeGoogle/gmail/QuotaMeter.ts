import type { Clock } from '../../../src/types/services';

/** Quota units per call, for a project created since May 2026. */
const UNITS_BY_METHOD = {
  'messages.list': 5,
  'messages.get': 20,
  'messages.modify': 5,
  'messages.batchModify': 50,
  'messages.trash': 20,
  'messages.untrash': 5,
  'messages.send': 100,
  'attachments.get': 20,
  'labels.get': 1,
  'filters.list': 1,
  'filters.create': 5,
  'filters.delete': 5,
};
const FULL_MESSAGE_UNITS = 60;
const UNITS_PER_WINDOW = 6000;
const WINDOW_MS = 60_000;
/** Google does not publish the limit; 10 is the highest value known to work. */
const MAX_CONCURRENT_REQUESTS = 10;

export type GmailMethod = keyof typeof UNITS_BY_METHOD;

export const GMAIL_METHODS = Object.keys(UNITS_BY_METHOD) as GmailMethod[];

export const getQuotaUnits = (
  method: GmailMethod,
  query: URLSearchParams,
): number =>
  method === 'messages.get' && (query.get('format') ?? 'full') === 'full'
    ? FULL_MESSAGE_UNITS
    : UNITS_BY_METHOD[method];

/**
 * One account's rate limits. The window slides, so it rejects every sequence
 * that a fixed window of any alignment would reject.
 */
export class QuotaMeter {
  private charges: { timeMs: number; units: number }[] = [];
  private windowUnits = 0;
  private responseTimesMs: number[] = [];

  constructor(private readonly clock: Clock) {}

  findExceededLimit(units: number): 'quotaExceeded' | 'tooManyRequests' | null {
    this.removeExpiredEntries();
    if (this.responseTimesMs.length >= MAX_CONCURRENT_REQUESTS) {
      return 'tooManyRequests';
    }
    return this.windowUnits + units > UNITS_PER_WINDOW ? 'quotaExceeded' : null;
  }

  chargeRequest(units: number, durationMs: number): void {
    this.removeExpiredEntries();
    const timeMs = this.clock.now();
    this.charges.push({ timeMs, units });
    this.windowUnits += units;
    this.responseTimesMs.push(timeMs + durationMs);
  }

  private removeExpiredEntries(): void {
    const nowMs = this.clock.now();
    while (this.charges[0] && this.charges[0].timeMs <= nowMs - WINDOW_MS) {
      this.windowUnits -= this.charges[0].units;
      this.charges.shift();
    }
    this.responseTimesMs = this.responseTimesMs.filter(
      timeMs => timeMs > nowMs,
    );
  }
}
