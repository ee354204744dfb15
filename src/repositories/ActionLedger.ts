import type { Action } from '../types/action';
import type { KeyValueStorage } from '../types/services';
import { Mutex } from '../utils/Mutex';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { getLedgerPrefix } from './storageKeys';

const SEGMENT_SIZE = 1000;

/** `archivedEarly` and `sent` are stored before the request that they describe. */
type MessageStatus =
  /** On the card when it was swiped, and untouched since. */
  | 'queued'
  /** Taken out of the inbox before verification. */
  | 'archivedEarly'
  /** Verified; Gmail has not acknowledged its label change. */
  | 'sent'
  | 'moved'
  /** Another sender's, starred, gone from the inbox, or taken by a newer action. */
  | 'skipped'
  | 'restored'
  | 'unrestorable';

type Entry = [messageId: string, status: MessageStatus, sizeBytes: number];

type LedgerOwner = Pick<Action, 'id' | 'accountId' | 'messageCount'>;

type LedgerCounts = Pick<
  Action,
  'remainingCount' | 'movedCount' | 'movedBytes' | 'unconfirmedCount'
>;

const getKey = (action: LedgerOwner, index: number): string =>
  `${getLedgerPrefix(action.accountId)}${action.id}/${index}`;

const getKeys = (action: LedgerOwner): string[] =>
  Array.from(
    { length: Math.ceil(action.messageCount / SEGMENT_SIZE) },
    (_, index) => getKey(action, index),
  );

/**
 * The stored status of each message of one action. It is split into segments,
 * which bounds the size of a stored value and the cost of an update.
 */
export class ActionLedger {
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly action: LedgerOwner,
    private readonly segments: Entry[][],
  ) {}

  /** Creates a ledger in memory; `saveEntries` stores it. */
  static create(
    storage: KeyValueStorage,
    action: LedgerOwner,
    messageIds: string[],
  ): ActionLedger {
    const entries = messageIds.map((id): Entry => [id, 'queued', 0]);
    return new ActionLedger(
      storage,
      action,
      splitIntoChunks(entries, SEGMENT_SIZE),
    );
  }

  /** The ledger is empty if the app was killed before it was stored. */
  static async load(
    storage: KeyValueStorage,
    action: LedgerOwner,
  ): Promise<ActionLedger> {
    const keys = getKeys(action);
    const values = await storage.getMany(keys);
    const segments = keys.map((key): Entry[] =>
      JSON.parse(values[key] ?? '[]'),
    );
    return new ActionLedger(storage, action, segments);
  }

  isEmpty(): boolean {
    return this.segments.every(entries => entries.length === 0);
  }

  getIds(...statuses: MessageStatus[]): string[] {
    return this.getEntries(statuses).map(([id]) => id);
  }

  /** The ids that the action has not given up. */
  getOwnedIds(): string[] {
    return this.getIds('queued', 'archivedEarly', 'sent', 'moved');
  }

  getCounts(): LedgerCounts {
    const movedEntries = this.getEntries(['moved']);
    return {
      remainingCount: this.getEntries(['queued', 'archivedEarly', 'sent'])
        .length,
      movedCount: movedEntries.length,
      movedBytes: movedEntries.reduce((sum, [, , size]) => sum + size, 0),
      unconfirmedCount: this.getEntries(['sent']).length,
    };
  }

  saveEntries(): Promise<void> {
    return this.writeSegments([...this.segments.entries()]);
  }

  /** Changes nothing in memory unless the write succeeds. */
  setStatus(
    messageIds: string[],
    status: MessageStatus,
    getSizeBytes?: (messageId: string) => number | undefined,
  ): Promise<void> {
    const changedIds = new Set(messageIds);
    const updateEntry = (entry: Entry): Entry => {
      const [id, , sizeBytes] = entry;
      return changedIds.has(id)
        ? [id, status, getSizeBytes?.(id) ?? sizeBytes]
        : entry;
    };
    return this.mutex.runExclusive(() =>
      this.writeSegments(
        [...this.segments.entries()]
          .filter(([, entries]) => entries.some(([id]) => changedIds.has(id)))
          .map(([index, entries]) => [index, entries.map(updateEntry)]),
      ),
    );
  }

  removeEntries(): Promise<void> {
    return this.storage.removeMany(getKeys(this.action));
  }

  private getEntries(statuses: MessageStatus[]): Entry[] {
    return this.segments.flatMap(entries =>
      entries.filter(([, status]) => statuses.includes(status)),
    );
  }

  private async writeSegments(segments: [number, Entry[]][]): Promise<void> {
    if (segments.length === 0) {
      return;
    }
    await this.storage.setMany(
      Object.fromEntries(
        segments.map(([index, entries]) => [
          getKey(this.action, index),
          JSON.stringify(entries),
        ]),
      ),
    );
    for (const [index, entries] of segments) {
      this.segments[index] = entries;
    }
  }
}
