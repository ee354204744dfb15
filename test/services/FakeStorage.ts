import { createSystemClock } from '../../src/services/ClockService';
import type { Clock, KeyValueStorage } from '../../src/types/services';
import { sleep } from '../../src/utils/sleep';

/** `true` selects every operation, a function those that touch a matching key. */
type KeySelector = boolean | ((key: string) => boolean);

interface StorageAccess {
  key: string;
  /** The length of the value that was read or written; 0 for a removal. */
  length: number;
}

const selectsAnyKey = (selector: KeySelector, keys: string[]): boolean =>
  typeof selector === 'boolean' ? selector : keys.some(selector);

/** AsyncStorage in memory. A failed write changes nothing. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly reads: StorageAccess[] = [];
  readonly writes: StorageAccess[] = [];
  failingReads: KeySelector = false;
  failingWrites: KeySelector = false;
  readDelayMs = 0;
  writeDelayMs = 0;
  private readonly clock: Clock;

  constructor(clock: Clock = createSystemClock()) {
    this.clock = clock;
  }

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.applyFaults(this.readDelayMs, this.failingReads, keys);
    const entries = keys.map(key => {
      const value = this.values.get(key) ?? null;
      this.reads.push({ key, length: value?.length ?? 0 });
      return [key, value] as const;
    });
    return Object.fromEntries(entries);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const keys = Object.keys(entries);
    await this.applyFaults(this.writeDelayMs, this.failingWrites, keys);
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.writes.push({ key, length: value.length });
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.applyFaults(this.writeDelayMs, this.failingWrites, keys);
    for (const key of keys) {
      this.values.delete(key);
      this.writes.push({ key, length: 0 });
    }
  }

  async getAllKeys(): Promise<string[]> {
    await this.applyFaults(this.readDelayMs, this.failingReads, []);
    return [...this.values.keys()];
  }

  private async applyFaults(
    delayMs: number,
    failingKeys: KeySelector,
    keys: string[],
  ): Promise<void> {
    if (delayMs > 0) {
      await sleep(this.clock, delayMs);
    }
    if (selectsAnyKey(failingKeys, keys)) {
      throw new Error(`Storage access failed for keys: ${keys.join(', ')}`);
    }
  }
}
