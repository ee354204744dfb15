import {
  createMigrate,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import { AppError } from '../../types/failure';

/** Covers the persisted state and the repositories' values. */
export const STORAGE_VERSION = 1;

/** Keyed by the version that each migration produces. */
const MIGRATIONS: MigrationManifest = {};

export const migrateState = async (
  state: PersistedState,
): Promise<PersistedState> => {
  if (state && state._persist.version > STORAGE_VERSION) {
    throw new AppError(
      'storage',
      `Stored version ${state._persist.version} is newer than supported version ${STORAGE_VERSION}`,
    );
  }
  return createMigrate(MIGRATIONS)(state, STORAGE_VERSION);
};
