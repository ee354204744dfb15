import { milliseconds } from 'date-fns/milliseconds';
import type { Clock, KeyValueStorage } from '../types/services';
import { Mutex } from '../utils/Mutex';
import { getAccountPrefix } from './storageKeys';

const KEEP_DURATION_MS = milliseconds({ days: 30 });
const SEGMENT_SIZE = 1000;

type KeptRecord = [messageId: string, keptAtMs: number];

/**
 * One account's kept messages, in numbered segments so that a swipe rewrites
 * few records. New records take the space of expired ones.
 */
export class KeptMessageRepository {
  private readonly mutex = new Mutex();
  private readonly segments: KeptRecord[][] = [];
  private readonly keptAtMsById = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
    private readonly accountId: string,
  ) {}

  async loadRecords(): Promise<void> {
    for (let index = 0; ; index++) {
      const value = await this.storage.getItem(this.getKey(index));
      if (value === null) {
        return;
      }
      this.cacheSegment(index, this.dropExpired(JSON.parse(value)));
    }
  }

  isKept(messageId: string): boolean {
    const keptAtMs = this.keptAtMsById.get(messageId);
    return keptAtMs !== undefined && !this.hasExpired(keptAtMs);
  }

  addRecords(messageIds: string[], keptAtMs: number): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const newRecords = messageIds
        .filter(id => !this.isKept(id))
        .map((id): KeptRecord => [id, keptAtMs]);
      for (let index = 0; newRecords.length > 0; index++) {
        const records = this.dropExpired(this.segments[index] ?? []);
        const addedRecords = newRecords.splice(
          0,
          SEGMENT_SIZE - records.length,
        );
        if (addedRecords.length > 0) {
          await this.writeSegment(index, [...records, ...addedRecords]);
        }
      }
    });
  }

  /** Leaves alone a record that another action wrote at another time. */
  removeRecords(messageIds: string[], keptAtMs: number): Promise<void> {
    const removedIds = new Set(messageIds);
    return this.mutex.runExclusive(async () => {
      for (const [index, records] of this.segments.entries()) {
        const remainingRecords = records.filter(
          ([id, timeMs]) => timeMs !== keptAtMs || !removedIds.has(id),
        );
        if (remainingRecords.length < records.length) {
          await this.writeSegment(index, this.dropExpired(remainingRecords));
        }
      }
    });
  }

  private getKey(index: number): string {
    return `${getAccountPrefix(this.accountId)}kept/${index}`;
  }

  private hasExpired(keptAtMs: number, nowMs = this.clock.now()): boolean {
    return nowMs - keptAtMs >= KEEP_DURATION_MS;
  }

  private dropExpired(records: KeptRecord[]): KeptRecord[] {
    const nowMs = this.clock.now();
    return records.filter(([, keptAtMs]) => !this.hasExpired(keptAtMs, nowMs));
  }

  private async writeSegment(
    index: number,
    records: KeptRecord[],
  ): Promise<void> {
    await this.storage.setItem(this.getKey(index), JSON.stringify(records));
    this.cacheSegment(index, records);
  }

  private cacheSegment(index: number, records: KeptRecord[]): void {
    for (const [id, keptAtMs] of this.segments[index] ?? []) {
      if (this.keptAtMsById.get(id) === keptAtMs) {
        this.keptAtMsById.delete(id);
      }
    }
    records.forEach(([id, keptAtMs]) => this.keptAtMsById.set(id, keptAtMs));
    this.segments[index] = records;
  }
}
