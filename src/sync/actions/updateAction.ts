import type { ActionLedger } from '../../repositories/ActionLedger';
import type { PersistentStore } from '../../store/createStore';
import { actionUpdated } from '../../store/events';
import { selectRecentAction } from '../../store/selectors/actionSelectors';
import type { Action } from '../../types/action';

/** Does nothing if the action has been removed. */
export const updateAction = (
  store: PersistentStore,
  actionId: string,
  changes: Partial<Action>,
): void => {
  const previous = selectRecentAction(store.getState(), actionId);
  if (previous) {
    store.dispatch(
      actionUpdated({ previous, current: { ...previous, ...changes } }),
    );
  }
};

/** Copies the ledger's counts to the row, unless an undo has frozen them. */
export const updateActionCounts = (
  store: PersistentStore,
  actionId: string,
  ledger: ActionLedger,
): void => {
  if (!selectRecentAction(store.getState(), actionId)?.isUndoRequested) {
    updateAction(store, actionId, ledger.getCounts());
  }
};
