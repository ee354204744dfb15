import { createPersistoid } from 'redux-persist';
import {
  getPageIndex,
  HistoryRepository,
} from '../../src/repositories/HistoryRepository';
import { STORAGE_VERSION } from '../../src/store/persistence/migrations';
import { StateWriter } from '../../src/store/persistence/StateWriter';
import type { RootState } from '../../src/store/rootReducer';
import type { KeyValueStorage } from '../../src/types/services';
import { SeededRandom } from '../mailboxes/SeededRandom';
import { simulatePlayer, type PlayerProfile } from './simulatePlayer';

/** The id that fake Google gives to `TEST_LOGINS.small`. */
const ACCOUNT_ID = '506202768377909416995';

const VETERAN_PROFILE: PlayerProfile = {
  dayCount: 96,
  missedDayOffsets: [9, 23, 24],
  maxActionsPerSession: 58,
  secondsPerAction: 4,
  inboxZeroDayCount: 8,
};

/**
 * Stores a top-level player and the history that earned the score. The history
 * belongs to the small test login and has no message ids, so an undo changes
 * the game but no mail.
 */
export const writeVeteranPlayer = async (
  storage: KeyValueStorage,
  nowMs: number,
): Promise<void> => {
  const { game, actions } = simulatePlayer(VETERAN_PROFILE, {
    accountIds: [ACCOUNT_ID],
    nowMs,
    random: new SeededRandom(1),
  });
  await new HistoryRepository(storage).saveRows(actions);

  const recentActions = actions.filter(
    ({ sequence }) =>
      getPageIndex(sequence) >= getPageIndex(actions.length) - 1,
  );
  const slices: Pick<RootState, 'game' | 'actions'> = {
    game,
    actions: {
      byId: Object.fromEntries(
        recentActions.map(action => [action.id, action]),
      ),
      firstSequence: 0,
      nextSequence: actions.length,
    },
  };
  const writer = new StateWriter(storage);
  const persistoid = createPersistoid({ key: 'root', storage: writer });
  persistoid.update({ ...slices, _persist: { version: STORAGE_VERSION } });
  await persistoid.flush();
  await writer.writeStagedValue();
};
