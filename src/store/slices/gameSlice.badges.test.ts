import { buildAction } from '../../../dev/players/buildAction';
import {
  buildSettledEvent,
  buildSwipeEvents,
  buildUndoEvent,
  reduceGameEvents,
} from '../../../test/gameEvents';
import {
  accountConnected,
  actionSubmitted,
  gameDataReset,
  inboxZeroReached,
} from '../events';

const START_TIME = buildAction().createdAt;

const listBadgeIds = (...events: Parameters<typeof reduceGameEvents>) =>
  reduceGameEvents(...events).earnedBadges.map(({ badgeId }) => badgeId);

const buildConnectedEvent = (accountCount: number) =>
  accountConnected({
    account: {
      id: `account-${accountCount}`,
      email: 'player@example.com',
      displayName: 'Player',
      addedAt: START_TIME,
      status: 'active',
    },
    accountCount,
    connectedAt: START_TIME,
  });

const buildSessionEvents = (actionCount: number, durationMs: number) =>
  Array.from({ length: actionCount }, (_, index) => {
    const elapsedMs = (durationMs * index) / (actionCount - 1);
    const createdAt = new Date(
      Date.parse(START_TIME) + elapsedMs,
    ).toISOString();
    return buildSwipeEvents(buildAction({ createdAt }));
  }).flat();

test('a badge is awarded when the action settles', () => {
  expect(reduceGameEvents(buildSwipeEvents()).earnedBadges).toEqual([
    { badgeId: 'firstSweep', earnedAt: START_TIME },
  ]);
});

test('a failed action earns no badge', () => {
  const action = buildAction({ type: 'unsubscribe', messageCount: 300 });

  expect(
    listBadgeIds(
      actionSubmitted(action),
      buildSettledEvent(action, { state: 'failed' }),
    ),
  ).toEqual([]);
});

test('a badge is awarded once', () => {
  expect(listBadgeIds(buildSwipeEvents(), buildSwipeEvents())).toEqual([
    'firstSweep',
  ]);
});

test('an undo does not revoke a badge', () => {
  const action = buildAction();

  expect(
    listBadgeIds(buildSwipeEvents(action), buildUndoEvent(action)),
  ).toEqual(['firstSweep']);
});

test('pending points earn no level badge when another action settles', () => {
  const pendingEvent = actionSubmitted(buildAction({ messageCount: 100 }));

  expect(
    listBadgeIds(pendingEvent, pendingEvent, buildSwipeEvents()),
  ).not.toContain('apprentice');
});

test('50 actions in a session of under 5 minutes earn Speedrun', () => {
  expect(listBadgeIds(buildSessionEvents(50, 299000))).toContain('speedrun');
});

test('50 actions that take a full 5 minutes do not earn Speedrun', () => {
  expect(listBadgeIds(buildSessionEvents(50, 300000))).not.toContain(
    'speedrun',
  );
});

test('repeating and undoing one swipe earns no speed badge', () => {
  const action = buildAction();
  const events = [...buildSwipeEvents(action), buildUndoEvent(action)];

  expect(listBadgeIds(...Array(5).fill(events))).not.toContain('quickStart');
});

test('the first account earns no badge', () => {
  expect(listBadgeIds(buildConnectedEvent(1))).toEqual([]);
});

test('a second account earns its badge on connection', () => {
  expect(listBadgeIds(buildConnectedEvent(2))).toEqual(['playerTwo']);
});

test('connected accounts earn their badge again after a reset', () => {
  expect(
    listBadgeIds(buildConnectedEvent(2), gameDataReset(), buildSwipeEvents()),
  ).toContain('playerTwo');
});

test('an inbox zero earns its badge without a further action', () => {
  expect(
    listBadgeIds(
      inboxZeroReached({ accountId: 'account-1', reachedAt: START_TIME }),
    ),
  ).toEqual(['zeroHero']);
});
