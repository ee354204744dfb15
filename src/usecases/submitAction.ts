import { formatLocalDate } from '../game/calendar';
import { calculatePoints } from '../game/points';
import { selectActiveAccountId } from '../store/selectors/accountSelectors';
import { selectRecentActions } from '../store/selectors/actionSelectors';
import { selectOpenSessionId } from '../store/selectors/gameSelectors';
import { selectConnectionProblem } from '../store/selectors/statusSelectors';
import { noticePosted } from '../store/slices/noticesSlice';
import type { Action, ActionType } from '../types/action';
import type { Card } from '../types/deck';
import {
  DEFAULT_DESTINATIONS,
  INITIAL_ACTION_RESULTS,
} from '../utils/actionDefaults';
import { isUnsettled } from '../utils/actionState';
import type { AppThunk } from './AppThunk';

/** With the name limit, this keeps the persisted state below 1 MB. */
const MAX_UNSETTLED_ACTIONS = 500;
const MAX_SENDER_NAME_LENGTH = 100;

/** A card, or the part of one that the user acts on. */
export type ActionTarget = Pick<
  Card,
  'accountId' | 'mode' | 'fromName' | 'fromAddress' | 'messageIds'
>;

type ActionOptions = Partial<
  Pick<Action, 'destination' | 'keptMessageId' | 'unsubscribeResult'>
>;

/**
 * Takes `target` off the deck before it returns, and queues the action.
 * Resolves to the action once it is stored, or to null if it was refused.
 */
export const submitAction =
  (
    target: ActionTarget,
    type: ActionType,
    options: ActionOptions = {},
  ): AppThunk<Promise<Action | null>> =>
  async (dispatch, getState, { clock, generateId, getSyncServices }) => {
    const state = getState();
    const queue = getSyncServices().workers.getActiveWorker()?.queue;
    if (
      !queue ||
      target.accountId !== selectActiveAccountId(state) ||
      selectConnectionProblem(state)
    ) {
      return null;
    }
    if (
      selectRecentActions(state).filter(isUnsettled).length >=
      MAX_UNSETTLED_ACTIONS
    ) {
      dispatch(noticePosted({ kind: 'queueFull' }));
      return null;
    }
    const messageIds = queue.filterAvailableIds(
      target.messageIds,
      target.fromAddress,
    );
    if (messageIds.length === 0) {
      return null;
    }

    const nowMs = clock.now();
    const action: Action = {
      id: generateId(),
      sequence: state.actions.nextSequence,
      accountId: target.accountId,
      sessionId: selectOpenSessionId(state, nowMs) ?? generateId(),
      type,
      scope: target.mode,
      destination: DEFAULT_DESTINATIONS[type],
      senderAddress: target.fromAddress,
      senderName: [...(target.fromName || (target.fromAddress ?? ''))]
        .slice(0, MAX_SENDER_NAME_LENGTH)
        .join(''),
      createdAt: new Date(nowMs).toISOString(),
      localDate: formatLocalDate(nowMs),
      points: calculatePoints(type, messageIds.length),
      messageCount: messageIds.length,
      remainingCount: messageIds.length,
      ...INITIAL_ACTION_RESULTS,
      ...options,
    };
    return (await queue.submitAction(action, messageIds)) ? action : null;
  };
