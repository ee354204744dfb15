import { catchNotFound } from '../../api/catchNotFound';
import { isRefusal } from '../../types/failure';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { ActionContext } from './ActionContext';
import {
  archiveMessages,
  requestMove,
  splitIntoRequests,
} from './labelChanges';
import { refreshSnapshot } from './refreshSnapshot';
import { skipMessages } from './skipMessages';
import { updateAction, updateActionCounts } from './updateAction';
import { verifyMessages } from './verifyMessages';

const CHUNK_SIZE = 100;
/** A background run lasts about 30 s, and loses its unfinished chunk. */
const BACKGROUND_CHUNK_SIZE = 25;

const moveVerifiedMessages = async (
  { action, ledger, mailApi, cache, store }: ActionContext,
  verifiedIds: string[],
): Promise<void> => {
  const untouchedIds = new Set(ledger.getIds('queued'));
  for (const ids of splitIntoRequests(verifiedIds)) {
    await ledger.setStatus(ids, 'sent', id => cache.getSummary(id)?.sizeBytes);
    try {
      const response = await catchNotFound(requestMove(mailApi, action, ids));
      cache.markRemoved(ids);
      await ledger.setStatus(ids, response === null ? 'skipped' : 'moved');
    } catch (error) {
      if (isRefusal(error)) {
        await ledger.setStatus(
          ids.filter(id => untouchedIds.has(id)),
          'queued',
        );
      }
      throw error;
    }
  }
  updateActionCounts(store, action.id, ledger);
};

const archiveEarly = async (
  { ledger, mailApi, cache }: ActionContext,
  ids: string[],
): Promise<void> => {
  await ledger.setStatus(ids, 'archivedEarly');
  await archiveMessages(mailApi, ids);
  cache.markRemoved(ids);
};

const moveSenderMessages = async (context: ActionContext): Promise<void> => {
  const { action, ledger, cache, store } = context;
  const { settings, status } = store.getState();
  const isEarlyArchiveOn = settings.earlyArchive === 'on';
  const eligibleIds = await (isEarlyArchiveOn
    ? refreshSnapshot(context, context.mailApi)
    : context.runPaced(mailApi => refreshSnapshot(context, mailApi)));
  if (ledger.getIds('sent').length > 0) {
    await moveVerifiedMessages(context, ledger.getIds('sent'));
  }

  const unverifiedIds = ledger.getIds('queued', 'archivedEarly');
  const inboxIds = unverifiedIds.filter(id => eligibleIds.has(id));
  const cachedIds = new Set(inboxIds.filter(id => cache.getSummary(id)));
  if (isEarlyArchiveOn && inboxIds.length > cachedIds.size) {
    await archiveEarly(context, inboxIds);
  }
  if (ledger.getIds('archivedEarly').length > 0) {
    updateAction(store, action.id, { isArchivedEarly: true });
    await store.saveState();
  }

  // Cached ids go first, while the list that confirmed their labels is fresh.
  const orderedIds = [
    ...cachedIds,
    ...unverifiedIds.filter(id => !cachedIds.has(id)),
  ];
  const chunkSize = status.isForeground ? CHUNK_SIZE : BACKGROUND_CHUNK_SIZE;
  const readErrors: unknown[] = [];
  for (const chunk of splitIntoChunks(orderedIds, chunkSize)) {
    const verification = await verifyMessages(context, chunk, cachedIds);
    await skipMessages(context, verification);
    await moveVerifiedMessages(context, verification.verifiedIds);
    readErrors.push(...verification.readErrors);
  }
  if (readErrors.length > 0) {
    throw readErrors[0];
  }
};

/** Moves the action's messages to its destination. It is safe to repeat. */
export const moveMessages = (context: ActionContext): Promise<void> =>
  context.action.scope === 'bulk'
    ? moveSenderMessages(context)
    : moveVerifiedMessages(context, context.ledger.getIds('queued', 'sent'));
