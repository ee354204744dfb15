import { buildAction, completeAction } from '../../dev/players/buildAction';
import { INITIAL_GAME_STATE } from './gameState';
import { adjustSessionTotals, advanceSession, endSession } from './sessions';

const buildLog = (actionCount: number) =>
  Array.from({ length: actionCount }, () => buildAction()).reduce(
    advanceSession,
    INITIAL_GAME_STATE.sessionLog,
  );

test('the first action starts a session', () => {
  expect(buildLog(1).recentSessions).toMatchObject([
    { startedAt: buildAction().createdAt, endedAt: null, actionCount: 1 },
  ]);
});

test('a session of five actions is completed when it ends', () => {
  expect(endSession(buildLog(5)).completedCount).toBe(1);
});

test('a session of four actions is not completed', () => {
  expect(endSession(buildLog(4)).completedCount).toBe(0);
});

test('a session that is ended twice counts once', () => {
  expect(endSession(endSession(buildLog(5))).completedCount).toBe(1);
});

test('a new session ends the open one at its last action', () => {
  const action = buildAction({
    sessionId: 'session-2',
    createdAt: '2027-02-01T08:00:00.000Z',
  });

  expect(advanceSession(buildLog(1), action).recentSessions).toMatchObject([
    { id: 'session-2', endedAt: null },
    { id: 'session-1', endedAt: buildAction().createdAt },
  ]);
});

test('an action that settles late counts toward its own session', () => {
  const log = advanceSession(
    buildLog(1),
    buildAction({ sessionId: 'session-2' }),
  );
  const lateAction = completeAction(buildAction({ messageCount: 12 }));

  expect(adjustSessionTotals(log, lateAction, 1).recentSessions).toMatchObject([
    { id: 'session-2', totals: { cleanedCount: 0 } },
    { id: 'session-1', totals: { cleanedCount: 12 } },
  ]);
});
