import type { Clock } from '../../types/services';

/** Gmail's minute, plus a second for the time that a request takes to arrive. */
export const QUOTA_WINDOW_MS = 61_000;

/** Sums the quota units that were charged within the last `QUOTA_WINDOW_MS`. */
export class QuotaWindow {
  private readonly charges: { elapsedMs: number; units: number }[] = [];
  private usedUnits = 0;
  private elapsedMs = 0;
  private lastTimestampMs: number;

  constructor(private readonly clock: Clock) {
    this.lastTimestampMs = clock.now();
  }

  addCharge(units: number): void {
    this.charges.push({ elapsedMs: this.readElapsedMs(), units });
    this.usedUnits += units;
  }

  getUsedUnits(): number {
    const windowStartMs = this.readElapsedMs() - QUOTA_WINDOW_MS;
    while (this.charges[0] && this.charges[0].elapsedMs <= windowStartMs) {
      this.usedUnits -= this.charges[0].units;
      this.charges.shift();
    }
    return this.usedUnits;
  }

  /** Monotonic time: a wall clock that is set back does not extend the window. */
  private readElapsedMs(): number {
    const timestampMs = this.clock.now();
    this.elapsedMs += Math.max(0, timestampMs - this.lastTimestampMs);
    this.lastTimestampMs = timestampMs;
    return this.elapsedMs;
  }
}
