import type { KeyValueStorage } from '../../src/types/services';
import { SeededRandom } from '../mailboxes/SeededRandom';
import { simulatePlayer, type PlayerProfile } from './simulatePlayer';
import { writePlayer } from './writePlayer';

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
  const player = simulatePlayer(VETERAN_PROFILE, {
    accountIds: [ACCOUNT_ID],
    nowMs,
    random: new SeededRandom(1),
  });
  await writePlayer(storage, player);
};
