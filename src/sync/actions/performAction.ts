import { selectRecentAction } from '../../store/selectors/actionSelectors';
import type { ActionContext } from './ActionContext';
import { isInterruption } from './failurePolicy';
import { addKeptRecords } from './keptRecords';
import { moveMessages } from './moveMessages';
import { restoreMessages } from './restoreMessages';
import { blockSender } from './senderFilter';
import { updateAction } from './updateAction';

/** Returns mail that was archived early, and has not been moved since, to the inbox. */
export const revertEarlyArchive = async (
  context: ActionContext,
): Promise<void> => {
  const { action, ledger, store } = context;
  const isArchivedEarly =
    selectRecentAction(store.getState(), action.id)?.isArchivedEarly ||
    ledger.getIds('archivedEarly').length > 0;
  if (isArchivedEarly) {
    const { restoredIds, unrestorableIds } = await restoreMessages(
      context,
      ledger.getIds('archivedEarly', 'sent'),
    );
    await ledger.setStatus(restoredIds, 'queued');
    await ledger.setStatus(unrestorableIds, 'skipped');
    updateAction(store, action.id, { isArchivedEarly: false });
  }
};

/** Does what remains of a pending action. It is safe to repeat. */
export const performAction = async (context: ActionContext): Promise<void> => {
  const { action } = context;
  if (action.destination !== 'inbox') {
    await moveMessages(context).catch(async (error: unknown) => {
      if (!isInterruption(error)) {
        await revertEarlyArchive(context);
      }
      throw error;
    });
  }
  await addKeptRecords(context);
  if (action.type === 'unsubscribe') {
    await blockSender(context);
  }
};
