import type { RuntimeDependencies } from '../services/AppDependencies';
import type { PersistentStore } from '../store/createStore';
import { AccountWorker } from './AccountWorker';

/** The workers of all connected accounts. */
export class WorkerRegistry {
  private readonly workerByAccountId = new Map<string, AccountWorker>();

  constructor(
    private readonly store: PersistentStore,
    private readonly dependencies: RuntimeDependencies,
  ) {}

  getWorker(accountId: string): AccountWorker | undefined {
    return this.workerByAccountId.get(accountId);
  }

  getActiveWorker(): AccountWorker | undefined {
    const { activeAccountId } = this.store.getState().accounts;
    return activeAccountId === null
      ? undefined
      : this.getWorker(activeAccountId);
  }

  listWorkers(): AccountWorker[] {
    return [...this.workerByAccountId.values()];
  }

  /** Rejects if the account's stored data cannot be read. */
  async addWorker(accountId: string): Promise<AccountWorker> {
    const worker = new AccountWorker(accountId, this.store, this.dependencies);
    await worker.loadStoredData();
    this.workerByAccountId.set(accountId, worker);
    return worker;
  }

  async removeWorker(accountId: string): Promise<void> {
    const worker = this.getWorker(accountId);
    this.workerByAccountId.delete(accountId);
    await worker?.stop();
  }
}
