import type { Clock } from '../../types/services';

/** Gmail's minute, plus a second for the time that a request takes to arrive. */
export const QUOTA_WINDOW_MS = 61_000;

/** Sums the quota units that were charged within the last `QUOTA_WINDOW_MS`. */
export class QuotaWindow {
  /** Newest first. */
  private charges: { elapsedMs: number; units: number }[] = [];
  private elapsedMs = 0;
  private lastTimestampMs: number;

  constructor(private readonly clock: Clock) {
    this.lastTimestampMs = clock.now();
  }

  addCharge(units: number): void {
    this.charges.unshift({ elapsedMs: this.readElapsedMs(), units });
  }

  /**
   * Returns the highest sum that the window will reach if `unitsPerSecond` are
   * charged from now on. That is far above the present sum after a burst, which
   * frees nothing for a minute, and close to it under a steady load.
   */
  getPeakUnits(unitsPerSecond: number): number {
    const windowStartMs = this.readElapsedMs() - QUOTA_WINDOW_MS;
    this.charges = this.charges.filter(
      ({ elapsedMs }) => elapsedMs > windowStartMs,
    );
    let newerUnits = 0;
    let peakUnits = 0;
    for (const { elapsedMs, units } of this.charges) {
      const secondsUntilExpiry = (elapsedMs - windowStartMs) / 1000;
      newerUnits += units;
      peakUnits = Math.max(
        peakUnits,
        newerUnits + unitsPerSecond * secondsUntilExpiry,
      );
    }
    return peakUnits;
  }

  /** Monotonic time: a wall clock that is set back does not extend the window. */
  private readElapsedMs(): number {
    const timestampMs = this.clock.now();
    this.elapsedMs += Math.max(0, timestampMs - this.lastTimestampMs);
    this.lastTimestampMs = timestampMs;
    return this.elapsedMs;
  }
}
