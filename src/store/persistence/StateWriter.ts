import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../../types/services';
import { Mutex } from '../../utils/Mutex';

/**
 * The storage engine that redux-persist uses. redux-persist hides a failed
 * write and never repeats it, so `setItem` only stages a value and
 * `writeStagedValue` writes it.
 */
export class StateWriter implements Storage {
  private readonly mutex = new Mutex();
  private staged: { key: string; value: string } | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.staged = { key, value };
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeMany([key]);
  }

  /** Rejects if the write fails; the value then stays staged. */
  writeStagedValue(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const staged = this.staged;
      if (staged) {
        await this.storage.setItem(staged.key, staged.value);
      }
      if (this.staged === staged) {
        this.staged = null;
      }
    });
  }
}
