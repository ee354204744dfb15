import type { Action, ActionType } from '../../src/types/action';
import type { SeededRandom } from '../mailboxes/SeededRandom';
import { buildAction, completeAction } from './buildAction';

const SENDERS = [
  { senderName: 'Forum Digest', senderAddress: 'digest@forum.example' },
  { senderName: 'Job Alerts', senderAddress: 'alerts@jobs.example' },
  { senderName: 'FitClub', senderAddress: 'news@fitclub.example' },
  { senderName: 'City Library', senderAddress: 'desk@library.example' },
  { senderName: 'Corner Bakery', senderAddress: 'hello@bakery.example' },
  { senderName: 'Northside Power', senderAddress: 'bills@power.example' },
  { senderName: 'Skyline Air', senderAddress: 'trips@skyline.example' },
];
const AVERAGE_MESSAGE_BYTES = 75000;
const MAX_BULK_MESSAGE_COUNT = 320;
const BULK_PROBABILITY = 0.5;

const selectType = (randomNumber: number, isBulk: boolean): ActionType => {
  if (randomNumber < 0.15) {
    return isBulk ? 'unsubscribe' : 'keep';
  }
  return randomNumber < 0.45 ? 'delete' : 'archive';
};

/** A random action with `fields`, as submitted and as completed. */
export const generateAction = (
  random: SeededRandom,
  fields: Partial<Action>,
): { pendingAction: Action; doneAction: Action } => {
  const isBulk = random.getNumber() < BULK_PROBABILITY;
  const type = selectType(random.getNumber(), isBulk);
  // A Pareto distribution: most senders have few messages, and some have hundreds.
  const bulkMessageCount = Math.min(
    MAX_BULK_MESSAGE_COUNT,
    Math.ceil(10 / random.getNumber()),
  );
  const pendingAction = buildAction({
    ...SENDERS[Math.floor(random.getNumber() * SENDERS.length)],
    type,
    messageCount: isBulk ? bulkMessageCount : 1,
    ...fields,
  });
  const doneAction = completeAction(pendingAction);
  doneAction.movedBytes = doneAction.movedCount * AVERAGE_MESSAGE_BYTES;
  if (type === 'unsubscribe') {
    doneAction.unsubscribeResult = 'unsubscribed';
    doneAction.filterResult = 'already_exists';
  }
  return { pendingAction, doneAction };
};
