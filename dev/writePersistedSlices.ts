import { createPersistoid } from 'redux-persist';
import { STORAGE_VERSION } from '../src/store/persistence/migrations';
import { StateWriter } from '../src/store/persistence/StateWriter';
import { PERSISTED_SLICES, type RootState } from '../src/store/rootReducer';
import type { KeyValueStorage } from '../src/types/services';

/** Replaces the stored state with the persisted slices among `slices`. */
export const writePersistedSlices = async (
  storage: KeyValueStorage,
  slices: Partial<RootState>,
): Promise<void> => {
  const writer = new StateWriter(storage);
  const persistoid = createPersistoid({
    key: 'root',
    storage: writer,
    whitelist: PERSISTED_SLICES,
  });
  persistoid.update({ ...slices, _persist: { version: STORAGE_VERSION } });
  await persistoid.flush();
  await writer.writeStagedValue();
};
