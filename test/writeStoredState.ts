import { createNextState } from '@reduxjs/toolkit';
import { writePersistedSlices } from '../dev/writePersistedSlices';
import type { Streak } from '../src/game/streak';
import { rootReducer, type RootState } from '../src/store/rootReducer';
import type { KeyValueStorage } from '../src/types/services';
import type { Settings } from '../src/types/settings';

export interface StoredStateOverrides {
  points?: number;
  streak?: Partial<Streak>;
  settings?: Partial<Settings>;
  /** Mutates anything else in the persisted slices. */
  editState?: (state: RootState) => void;
}

/** Stores the state of a new install with `overrides` applied. */
export const writeStoredState = async (
  storage: KeyValueStorage,
  { points = 0, streak, settings, editState }: StoredStateOverrides,
): Promise<void> => {
  const initialState = rootReducer(undefined, { type: 'test/initialized' });
  const state = createNextState(initialState, draft => {
    draft.game.totals.points = points;
    Object.assign(draft.game.streak, streak);
    Object.assign(draft.settings, settings);
    editState?.(draft);
  });
  if (state !== initialState) {
    await writePersistedSlices(storage, state);
  }
};
