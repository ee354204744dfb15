import type { ActionLedger } from '../../repositories/ActionLedger';
import type { Action } from '../../types/action';
import type { Mutex } from '../../utils/Mutex';
import type { ActionContext } from './ActionContext';
import { findIdsInLocation } from './mailboxLookups';
import { restoreMessages } from './restoreMessages';
import { updateActionCounts } from './updateAction';

export interface OpenAction {
  action: Action;
  ledger: ActionLedger;
}

/** The ids that an action keeps off the cards while it is unsettled. */
export const getClaimedIds = ({ action, ledger }: OpenAction): string[] =>
  ledger.getOwnedIds().concat(action.keptMessageId ?? []);

const transferMessages = async (
  older: ActionContext,
  ids: Set<string>,
): Promise<void> => {
  // A request that failed may still have been applied. The user decided again
  // on a card that showed its messages in the inbox, so they return there.
  const sentIds = older.ledger
    .getIds('sent', 'moved')
    .filter(id => ids.has(id));
  const inboxIds = await findIdsInLocation(older, sentIds, 'inbox');
  await restoreMessages(
    older,
    sentIds.filter(id => !inboxIds.has(id)),
  );
  await older.ledger.setStatus([...ids], 'skipped');
  updateActionCounts(older.store, older.action.id, older.ledger);
};

/**
 * The card of a failed action returns to the deck, so a newer action can hold
 * the same messages. They go to the newer one before either changes any mail.
 * Both actions can be running, and `mutex` lets only one of them restore.
 */
export const resolveOverlap = async (
  context: ActionContext,
  other: OpenAction,
  mutex: Mutex,
): Promise<void> => {
  const [older, newer] =
    other.action.sequence < context.action.sequence
      ? [other, context]
      : [context, other];
  if (older.action.failureCount === 0) {
    return;
  }
  const newerIds = new Set(getClaimedIds(newer));
  const sharedIds = older.ledger.getOwnedIds().filter(id => newerIds.has(id));
  if (sharedIds.length > 0) {
    await mutex.runExclusive(() =>
      transferMessages({ ...context, ...older }, new Set(sharedIds)),
    );
  }
};
