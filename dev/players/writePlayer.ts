import {
  getPageIndex,
  HistoryRepository,
} from '../../src/repositories/HistoryRepository';
import type { KeyValueStorage } from '../../src/types/services';
import { writePersistedSlices } from '../writePersistedSlices';
import type { Player } from './simulatePlayer';

export const writePlayer = async (
  storage: KeyValueStorage,
  { game, actions }: Player,
): Promise<void> => {
  await new HistoryRepository(storage).saveRows(actions);

  const recentActions = actions.filter(
    ({ sequence }) =>
      getPageIndex(sequence) >= getPageIndex(actions.length) - 1,
  );
  await writePersistedSlices(storage, {
    game,
    actions: {
      byId: Object.fromEntries(
        recentActions.map(action => [action.id, action]),
      ),
      firstSequence: 0,
      nextSequence: actions.length,
    },
  });
};
