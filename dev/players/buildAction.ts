import { formatLocalDate } from '../../src/game/calendar';
import { calculatePoints } from '../../src/game/points';
import type { Action } from '../../src/types/action';
import {
  DEFAULT_DESTINATIONS,
  INITIAL_ACTION_RESULTS,
} from '../../src/utils/actionDefaults';

/** A pending archive of one message, with `fields` and the values that follow from them. */
export const buildAction = (fields: Partial<Action> = {}): Action => {
  const {
    sequence = 0,
    type = 'archive',
    messageCount = 1,
    createdAt = new Date(2027, 0, 9, 12).toISOString(),
  } = fields;
  return {
    id: `action-${sequence}`,
    sequence,
    accountId: 'account-1',
    sessionId: 'session-1',
    type,
    scope: messageCount > 1 ? 'bulk' : 'solo',
    destination: DEFAULT_DESTINATIONS[type],
    senderAddress: 'deals@megamart.example',
    senderName: 'MegaMart Deals',
    createdAt,
    localDate: formatLocalDate(Date.parse(createdAt)),
    points: calculatePoints(type, messageCount),
    messageCount,
    remainingCount: messageCount,
    ...INITIAL_ACTION_RESULTS,
    ...fields,
  };
};

/** `action` after Gmail has moved all of its messages, with `fields` applied. */
export const completeAction = (
  action: Action,
  fields: Partial<Action> = {},
): Action => ({
  ...action,
  state: 'done',
  remainingCount: 0,
  movedCount: action.type === 'keep' ? 0 : action.messageCount,
  ...fields,
});
