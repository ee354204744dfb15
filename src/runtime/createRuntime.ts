import { createMonitoredStorage } from '../repositories/createMonitoredStorage';
import type { RuntimeDependencies } from '../services/AppDependencies';
import { createStore, type StoreWithThunks } from '../store/createStore';
import { startAutosave } from '../store/persistence/startAutosave';
import { selectAccounts } from '../store/selectors/accountSelectors';
import { selectHasWriteFailure } from '../store/selectors/statusSelectors';
import { statusChanged } from '../store/slices/statusSlice';
import { HistoryPager } from '../sync/HistoryPager';
import { WorkerRegistry } from '../sync/WorkerRegistry';
import type { ThunkExtra } from '../usecases/AppThunk';
import { startTrackers } from './startTrackers';

/** The running app, without its views. */
export interface Runtime {
  store: StoreWithThunks<ThunkExtra>;
  stop(): void;
}

/** Rejects, having written nothing, if stored data cannot be read. */
export const createRuntime = async (
  baseDependencies: RuntimeDependencies,
): Promise<Runtime> => {
  const storage = createMonitoredStorage(
    baseDependencies.storage,
    baseDependencies.clock,
    hasWriteFailure => {
      if (hasWriteFailure !== selectHasWriteFailure(store.getState())) {
        store.dispatch(statusChanged({ hasWriteFailure }));
      }
    },
  );
  const dependencies = { ...baseDependencies, storage };
  const store: Runtime['store'] = await createStore<ThunkExtra>(storage, {
    ...dependencies,
    getSyncServices: () => ({ store, workers, historyPager }),
  });
  const workers = new WorkerRegistry(store, dependencies);
  const historyPager = new HistoryPager(store, storage);
  await Promise.all(
    selectAccounts(store.getState()).map(({ id }) => workers.addWorker(id)),
  );

  const listenerRemovers = [
    store.subscribe(() => {
      workers.listWorkers().forEach(worker => worker.syncWithStore());
      historyPager.syncWithStore();
    }),
    startAutosave(store, dependencies.clock),
    ...startTrackers(store.dispatch),
  ];
  return {
    store,
    stop: () => {
      listenerRemovers.forEach(removeListener => removeListener());
      workers.listWorkers().forEach(worker => void worker.stop());
    },
  };
};
