import type { ActionLedger } from '../../repositories/ActionLedger';
import type { Action } from '../../types/action';
import type { ActionContext } from './ActionContext';
import { findIdsInLocation } from './mailboxLookups';
import { updateActionCounts } from './updateAction';

export interface OpenAction {
  action: Action;
  ledger: ActionLedger;
}

const transferMessages = async (
  context: ActionContext,
  older: OpenAction,
  newer: OpenAction,
): Promise<void> => {
  const newerIds = new Set(newer.ledger.getOwnedIds());
  const filterShared = (ids: string[]): string[] =>
    ids.filter(id => newerIds.has(id));
  if (filterShared(older.ledger.getOwnedIds()).length === 0) {
    return;
  }
  await older.ledger.setStatus(
    filterShared(older.ledger.getIds('queued')),
    'skipped',
  );

  // A request that failed may still have been applied. The older action keeps
  // the messages that did leave the inbox, so that they can be restored.
  const inboxIds = await findIdsInLocation(
    { ...context, ...older },
    filterShared(older.ledger.getIds('sent', 'moved')),
    'inbox',
  );
  await older.ledger.setStatus([...inboxIds], 'skipped');
  await older.ledger.setStatus(
    filterShared(older.ledger.getIds('sent')),
    'moved',
  );
  updateActionCounts(context.store, older.action.id, older.ledger);
};

/**
 * The card of a failed action returns to the deck, so a newer action can hold
 * the same messages. They go to the newer one before either changes any mail.
 */
export const resolveOverlap = async (
  context: ActionContext,
  other: OpenAction,
): Promise<void> => {
  const [older, newer] =
    other.action.sequence < context.action.sequence
      ? [other, context]
      : [context, other];
  if (older.action.failureCount > 0) {
    await transferMessages(context, older, newer);
  }
};
