import type { ActionContext } from './ActionContext';
import { removeKeptRecords } from './keptRecords';
import { restoreMessages } from './restoreMessages';
import { removeSenderFilter } from './senderFilter';

/** Undoes whatever an action has done so far. It is safe to repeat. */
export const reverseAction = async (context: ActionContext): Promise<void> => {
  const { ledger } = context;
  await removeSenderFilter(context);
  await removeKeptRecords(context);
  const { restoredIds, unrestorableIds } = await restoreMessages(
    context,
    ledger.getIds('archivedEarly', 'sent', 'moved'),
  );
  await ledger.setStatus(restoredIds, 'restored');
  await ledger.setStatus(unrestorableIds, 'unrestorable');
};
