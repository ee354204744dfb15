import { KEY_PREFIX } from 'redux-persist';
import type { Streak } from '../src/game/streak';
import { STORAGE_VERSION } from '../src/store/persistence/migrations';
import {
  PERSISTED_SLICES,
  rootReducer,
  type RootState,
} from '../src/store/rootReducer';
import type { Settings } from '../src/types/settings';
import type { FakeStorage } from './services/FakeStorage';
import { createNextState } from '@reduxjs/toolkit';

export interface StoredStateOverrides {
  points?: number;
  streak?: Partial<Streak>;
  settings?: Partial<Settings>;
  /** Mutates anything else in the persisted slices. */
  editState?: (state: RootState) => void;
}

/** Stores the state of a new install with `overrides` applied. */
export const writeStoredState = (
  storage: FakeStorage,
  { points = 0, streak, settings, editState }: StoredStateOverrides,
): void => {
  const initialState = rootReducer(undefined, { type: 'test/initialized' });
  const state = createNextState(initialState, draft => {
    draft.game.totals.points = points;
    Object.assign(draft.game.streak, streak);
    Object.assign(draft.settings, settings);
    editState?.(draft);
  });
  if (state === initialState) {
    return;
  }
  // redux-persist serializes each slice, and then the object that holds them.
  const serializedSlices = Object.fromEntries([
    ...PERSISTED_SLICES.map(name => [name, JSON.stringify(state[name])]),
    [
      '_persist',
      JSON.stringify({ version: STORAGE_VERSION, rehydrated: true }),
    ],
  ]);
  storage.values.set(`${KEY_PREFIX}root`, JSON.stringify(serializedSlices));
};
