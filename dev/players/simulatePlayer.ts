import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import {
  applyConnectedAccount,
  applyInboxZero,
} from '../../src/game/accountTransitions';
import {
  applySettledAction,
  applySubmittedAction,
} from '../../src/game/actionTransitions';
import { INITIAL_GAME_STATE, type GameState } from '../../src/game/gameState';
import { endSession } from '../../src/game/sessions';
import type { Action } from '../../src/types/action';
import type { SeededRandom } from '../mailboxes/SeededRandom';
import { generateAction } from './generateAction';

export interface PlayerProfile {
  /** The length of the period of play, which ends today. */
  dayCount: number;
  /** Days without a session, counted back from today, which is 0. */
  missedDayOffsets: number[];
  /** Each daily session has between a quarter of this count and all of it. */
  maxActionsPerSession: number;
  secondsPerAction: number;
  /** The number of most recent days whose session ends at inbox zero. */
  inboxZeroDayCount: number;
}

interface SimulationContext {
  accountIds: string[];
  nowMs: number;
  random: SeededRandom;
}

export interface Player {
  game: GameState;
  /** Oldest first. */
  actions: Action[];
}

const simulateSession = (
  player: Player,
  endTime: Date,
  profile: PlayerProfile,
  { accountIds, random }: SimulationContext,
): Player => {
  const actionCount = Math.ceil(
    profile.maxActionsPerSession * (0.25 + 0.75 * random.getNumber()),
  );
  const actions = [...player.actions];
  let { game } = player;
  for (let index = 0; index < actionCount; index += 1) {
    const offsetSeconds = (index + 1 - actionCount) * profile.secondsPerAction;
    const { pendingAction, doneAction } = generateAction(random, {
      sequence: actions.length,
      sessionId: `session-${endTime.getTime()}`,
      accountId:
        accountIds[Math.floor((index / actionCount) * accountIds.length)],
      createdAt: addSeconds(endTime, offsetSeconds).toISOString(),
    });
    game = applySubmittedAction(game, pendingAction);
    game = applySettledAction(
      game,
      pendingAction,
      doneAction,
      doneAction.createdAt,
    );
    actions.push(doneAction);
  }
  return {
    game: { ...game, sessionLog: endSession(game.sessionLog) },
    actions,
  };
};

/** Plays one session a day through the real rules, so the totals match the history. */
export const simulatePlayer = (
  profile: PlayerProfile,
  context: SimulationContext,
): Player => {
  const { accountIds, nowMs } = context;
  const connectedAt = subDays(nowMs, profile.dayCount).toISOString();
  let player: Player = {
    game: applyConnectedAccount(
      INITIAL_GAME_STATE,
      accountIds.length,
      connectedAt,
    ),
    actions: [],
  };
  for (let dayOffset = profile.dayCount - 1; dayOffset >= 0; dayOffset -= 1) {
    if (profile.missedDayOffsets.includes(dayOffset)) {
      continue;
    }
    const endTime = subDays(nowMs, dayOffset);
    player = simulateSession(player, endTime, profile, context);
    const accountId = accountIds[dayOffset % accountIds.length];
    if (accountId && dayOffset < profile.inboxZeroDayCount) {
      player.game = applyInboxZero(
        player.game,
        accountId,
        endTime.toISOString(),
      );
    }
  }
  return {
    ...player,
    game: { ...player.game, notices: INITIAL_GAME_STATE.notices },
  };
};
