import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { RuntimeDependencies } from '../services/AppDependencies';
import type { PersistentStore } from '../store/createStore';
import type { RootState } from '../store/rootReducer';
import type { HistoryPager } from '../sync/HistoryPager';
import type { WorkerRegistry } from '../sync/WorkerRegistry';

/** The parts that are built on the store. */
export interface SyncServices {
  store: PersistentStore;
  workers: WorkerRegistry;
  historyPager: HistoryPager;
}

export interface ThunkExtra extends RuntimeDependencies {
  getSyncServices(): SyncServices;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
