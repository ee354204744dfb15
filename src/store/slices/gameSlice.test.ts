import { buildAction, completeAction } from '../../../dev/players/buildAction';
import {
  buildSettledEvent,
  buildSwipeEvents,
  buildUndoEvent,
  reduceGameEvents,
} from '../../../test/gameEvents';
import { INITIAL_GAME_STATE } from '../../game/gameState';
import {
  accountRemoved,
  actionDiscarded,
  actionSubmitted,
  actionUpdated,
  gameDataReset,
  inboxZeroReached,
} from '../events';

const bulkArchive = buildAction({ messageCount: 12 });

describe('points', () => {
  test('a pending action scores at the swipe', () => {
    const game = reduceGameEvents(actionSubmitted(bulkArchive));

    expect(game.totals.points).toBe(24);
  });

  test('a done action scores only the messages that moved', () => {
    const game = reduceGameEvents(
      actionSubmitted(bulkArchive),
      buildSettledEvent(bulkArchive, {
        state: 'done',
        movedCount: 9,
        points: 18,
      }),
    );

    expect(game.totals.points).toBe(18);
  });

  test('a failed action scores nothing', () => {
    const game = reduceGameEvents(
      actionSubmitted(bulkArchive),
      buildSettledEvent(bulkArchive, { state: 'failed', movedCount: 5 }),
    );

    expect(game.totals.points).toBe(0);
  });

  test('points never fall below 0', () => {
    const game = reduceGameEvents(buildUndoEvent(bulkArchive));

    expect(game.totals.points).toBe(0);
  });

  test('a discarded action leaves every total at 0', () => {
    const game = reduceGameEvents(
      actionSubmitted(bulkArchive),
      actionDiscarded(bulkArchive),
    );

    expect(game.totals).toEqual(INITIAL_GAME_STATE.totals);
  });
});

describe('emails cleaned', () => {
  test('mail counts as each chunk moves', () => {
    const game = reduceGameEvents(
      actionSubmitted(bulkArchive),
      actionUpdated({
        previous: bulkArchive,
        current: { ...bulkArchive, movedCount: 5 },
      }),
    );

    expect(game.totals.cleanedCount).toBe(5);
  });

  test('mail that a failed action moved still counts', () => {
    const game = reduceGameEvents(
      actionSubmitted(bulkArchive),
      buildSettledEvent(bulkArchive, { state: 'failed', movedCount: 5 }),
    );

    expect(game.totals.cleanedCount).toBe(5);
  });

  test('kept mail does not count', () => {
    const keep = buildAction({ type: 'keep', messageCount: 6 });

    const game = reduceGameEvents(
      actionSubmitted(keep),
      buildSettledEvent(keep, { state: 'done', movedCount: 6 }),
    );

    expect(game.totals.cleanedCount).toBe(0);
  });

  test('an undo subtracts from the date of the action', () => {
    const olderAction = buildAction({
      messageCount: 12,
      localDate: '2027-01-02',
    });

    const game = reduceGameEvents(
      buildSwipeEvents(olderAction),
      buildSwipeEvents(
        buildAction({ messageCount: 30, localDate: '2027-01-09' }),
      ),
      buildUndoEvent(olderAction),
    );

    expect(game.dailyTotals).toEqual({ '2027-01-09': 30 });
  });

  test.each([
    ['delete', 'trash', 4096],
    ['unsubscribe', 'trash', 4096],
    ['archive', 'archive', 0],
  ] as const)(
    '%s with destination %s adds %i bytes to Trash',
    (type, destination, expectedBytes) => {
      const action = buildAction({ type, destination });

      const game = reduceGameEvents(
        actionSubmitted(action),
        buildSettledEvent(action, completeAction(action, { movedBytes: 4096 })),
      );

      expect(game.totals.trashBytes).toBe(expectedBytes);
    },
  );
});

test('an undo returns every total to its previous value', () => {
  const action = buildAction({
    type: 'delete',
    messageCount: 12,
    movedBytes: 4096,
  });

  const game = reduceGameEvents(
    buildSwipeEvents(action),
    buildUndoEvent(action),
  );

  expect(game.totals).toEqual(INITIAL_GAME_STATE.totals);
});

test('an undo does not take the streak day back', () => {
  const game = reduceGameEvents(
    buildSwipeEvents(bulkArchive),
    buildUndoEvent(bulkArchive),
  );

  expect(game.streak.currentStreak).toBe(1);
});

test('each inbox zero is counted', () => {
  const event = inboxZeroReached({
    accountId: 'account-1',
    reachedAt: bulkArchive.createdAt,
  });

  expect(reduceGameEvents(event, event).inboxZeroLog.count).toBe(2);
});

describe('removing an account', () => {
  const events = [
    ...buildSwipeEvents(bulkArchive),
    accountRemoved(bulkArchive.accountId),
  ];

  test('preserves the global totals', () => {
    expect(reduceGameEvents(events).totals).toMatchObject({
      points: 24,
      cleanedCount: 12,
    });
  });

  test('deletes its id from the game state', () => {
    expect(JSON.stringify(reduceGameEvents(events))).not.toContain(
      bulkArchive.accountId,
    );
  });
});

test('a reset returns the game to that of a new player', () => {
  const game = reduceGameEvents(buildSwipeEvents(), gameDataReset());

  expect(game).toEqual(INITIAL_GAME_STATE);
});
