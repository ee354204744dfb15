import fc from 'fast-check';
import { buildAction, completeAction } from '../../../dev/players/buildAction';
import { buildSettledEvent } from '../../../test/gameEvents';
import type { GameState } from '../../game/gameState';
import { calculatePoints } from '../../game/points';
import type { Action, ActionState, ActionType } from '../../types/action';
import { actionSubmitted, actionUpdated } from '../events';
import { gameSlice } from './gameSlice';

const TRANSITIONS: Record<
  Exclude<ActionState, 'undone'>,
  (action: Action) => Partial<Action>[]
> = {
  pending: action => [
    completeAction(action),
    { movedCount: Math.ceil(action.messageCount / 2) },
    { state: 'done', points: calculatePoints(action.type, action.movedCount) },
    { state: 'failed' },
    { state: 'undoing', isUndoRequested: true },
  ],
  done: () => [{ state: 'undoing', isUndoRequested: true }],
  failed: action => [
    { state: action.isUndoRequested ? 'undoing' : 'pending' },
    { state: 'undoing', isUndoRequested: true },
  ],
  undoing: () => [{ state: 'undone' }, { state: 'failed' }],
};

const swipeStep = fc.record({
  type: fc.constantFrom<ActionType>('archive', 'delete', 'keep', 'unsubscribe'),
  messageCount: fc.integer({ min: 1, max: 400 }),
  localDate: fc.constantFrom('2027-01-08', '2027-01-09', '2027-01-10'),
});
const transitionStep = fc.record({
  actionIndex: fc.nat(),
  transitionIndex: fc.nat(),
});
const stepSequence = fc.array(
  fc.oneof(swipeStep, { arbitrary: transitionStep, weight: 3 }),
  { minLength: 20, maxLength: 40 },
);

/** Checks `invariant` after each event of random swipes, failures, retries and undos. */
const assertInvariant = (
  invariant: (
    game: GameState,
    actions: Action[],
    previousGame: GameState,
  ) => void,
) =>
  fc.assert(
    fc.property(stepSequence, steps => {
      const actions: Action[] = [];
      let game = gameSlice.getInitialState();
      for (const step of steps) {
        const previousGame = game;
        const event =
          'type' in step
            ? appendAction(actions, step)
            : advanceAction(actions, step.actionIndex, step.transitionIndex);
        game = event ? gameSlice.reducer(game, event) : game;
        invariant(game, actions, previousGame);
      }
    }),
    { seed: 3, numRuns: 40 },
  );

const appendAction = (actions: Action[], fields: Partial<Action>) => {
  const action = buildAction({ ...fields, sequence: actions.length });
  actions.push(action);
  return actionSubmitted(action);
};

const advanceAction = (
  actions: Action[],
  actionIndex: number,
  transitionIndex: number,
) => {
  const previous = actions[actionIndex % actions.length];
  if (!previous || previous.state === 'undone') {
    return null;
  }
  const transitions = TRANSITIONS[previous.state](previous);
  const current = {
    ...previous,
    ...transitions[transitionIndex % transitions.length],
  };
  actions[current.sequence] = current;
  return ['pending', 'undoing'].includes(current.state)
    ? actionUpdated({ previous, current })
    : buildSettledEvent(previous, current);
};

const sumValues = (values: number[]) =>
  values.reduce((total, value) => total + value, 0);

test('the score equals the points of the done and pending actions', () => {
  assertInvariant((game, actions) => {
    const scoringActions = actions.filter(
      ({ state }) => state === 'done' || state === 'pending',
    );

    expect(game.totals.points).toBe(
      sumValues(scoringActions.map(({ points }) => points)),
    );
  });
});

test('the daily totals add up to the emails cleaned', () => {
  assertInvariant(game => {
    expect(sumValues(Object.values(game.dailyTotals))).toBe(
      game.totals.cleanedCount,
    );
  });
});

test('no event revokes a badge', () => {
  assertInvariant((game, _, { earnedBadges }) => {
    expect(game.earnedBadges.slice(0, earnedBadges.length)).toEqual(
      earnedBadges,
    );
  });
});
