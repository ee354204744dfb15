import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import type { KeyValueStorage } from '../types/services';
import { migrateState, STORAGE_VERSION } from './persistence/migrations';
import { StateWriter } from './persistence/StateWriter';
import { PERSISTED_SLICES, rootReducer, type RootState } from './rootReducer';

export interface PersistentStore extends Store<RootState> {
  /** Resolves once the current state is on disk; rejects if the write fails. */
  saveState(): Promise<void>;
}

export type StoreWithThunks<Extra> = PersistentStore & {
  dispatch: ThunkDispatch<RootState, Extra, UnknownAction>;
};

/** Rejects, having written nothing, when the stored state cannot be read. */
export const createStore = async <Extra>(
  storage: KeyValueStorage,
  extraArgument: Extra,
): Promise<StoreWithThunks<Extra>> => {
  const writer = new StateWriter(storage);
  const config: PersistConfig<RootState> = {
    key: 'root',
    version: STORAGE_VERSION,
    storage: writer,
    whitelist: PERSISTED_SLICES,
    timeout: 0,
  };
  // After a read or migration error, redux-persist would overwrite the stored
  // state with the initial one, so both steps run before it starts.
  const storedState = await migrateState(
    (await getStoredState(config)) as PersistedState,
  );

  const store = configureStore({
    reducer: persistReducer<RootState>(
      { ...config, getStoredState: async () => storedState },
      rootReducer,
    ),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk every message id of the deck on each dispatch.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const created: Persistor = persistStore(store, null, () =>
      resolve(created),
    );
  });

  return {
    ...store,
    saveState: async () => {
      await persistor.flush();
      await writer.writeStagedValue();
    },
  };
};
