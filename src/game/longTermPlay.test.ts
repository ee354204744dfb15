import { SeededRandom } from '../../dev/mailboxes/SeededRandom';
import { simulatePlayer } from '../../dev/players/simulatePlayer';
import { listBadgeStatuses } from './badges';

describe('after seven months of daily play with three accounts', () => {
  const { game } = simulatePlayer(
    {
      dayCount: 210,
      missedDayOffsets: [100],
      maxActionsPerSession: 105,
      secondsPerAction: 2,
      inboxZeroDayCount: 50,
    },
    {
      accountIds: ['account-1', 'account-2', 'account-3'],
      nowMs: new Date(2027, 7, 1, 12).getTime(),
      random: new SeededRandom(1),
    },
  );

  test('every badge has been earned', () => {
    const lockedBadges = listBadgeStatuses(game).filter(
      ({ earnedAt }) => earnedAt === null,
    );

    expect(lockedBadges).toEqual([]);
  });

  test('the game state is smaller than 12 KB', () => {
    expect(JSON.stringify(game).length).toBeLessThan(12 * 1024);
  });

  test('the game state survives a JSON round trip', () => {
    expect(JSON.parse(JSON.stringify(game))).toEqual(game);
  });
});
