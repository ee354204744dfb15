import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { ActionContext } from './ActionContext';
import { archiveMessages, trashMessages } from './labelChanges';
import { refreshSnapshot } from './refreshSnapshot';
import { skipMessages } from './skipMessages';
import { updateAction, updateActionCounts } from './updateAction';
import { verifyMessages } from './verifyMessages';

const CHUNK_SIZE = 100;
/** A background run lasts about 30 s, and loses its unfinished chunk. */
const BACKGROUND_CHUNK_SIZE = 25;

/** Moves `verifiedIds`, and any ids that an earlier attempt left unacknowledged. */
const sendLabelChange = async (
  { action, ledger, mailApi, cache, store }: ActionContext,
  verifiedIds: string[],
): Promise<void> => {
  await ledger.setStatus(
    verifiedIds,
    'sent',
    id => cache.getSummary(id)?.sizeBytes,
  );
  const sentIds = ledger.getIds('sent');
  const changeLabels =
    action.destination === 'trash' ? trashMessages : archiveMessages;
  const missingIds = await changeLabels(mailApi, sentIds);
  cache.markRemoved(sentIds);
  await ledger.setStatus(missingIds, 'skipped');
  await ledger.setStatus(ledger.getIds('sent'), 'moved');
  updateActionCounts(store, action.id, ledger);
};

const archiveEarly = async (
  { action, ledger, mailApi, cache, store }: ActionContext,
  ids: string[],
): Promise<void> => {
  await ledger.setStatus(ids, 'archivedEarly');
  updateAction(store, action.id, { isArchivedEarly: true });
  await archiveMessages(mailApi, ids);
  cache.markRemoved(ids);
};

const moveSenderMessages = async (context: ActionContext): Promise<void> => {
  const { ledger, cache, store } = context;
  const { settings, status } = store.getState();
  const isEarlyArchiveOn = settings.earlyArchive === 'on';
  const eligibleIds = await (isEarlyArchiveOn
    ? refreshSnapshot(context, context.mailApi)
    : context.runPaced(mailApi => refreshSnapshot(context, mailApi)));
  if (ledger.getIds('sent').length > 0) {
    await sendLabelChange(context, []);
  }

  const unverifiedIds = ledger.getIds('queued', 'archivedEarly');
  const inboxIds = unverifiedIds.filter(id => eligibleIds.has(id));
  const cachedIds = new Set(inboxIds.filter(id => cache.getSummary(id)));
  if (isEarlyArchiveOn && inboxIds.length > cachedIds.size) {
    await archiveEarly(context, inboxIds);
  }

  // Cached ids go first, while the list that confirmed their labels is fresh.
  const orderedIds = [
    ...cachedIds,
    ...unverifiedIds.filter(id => !cachedIds.has(id)),
  ];
  const chunkSize = status.isForeground ? CHUNK_SIZE : BACKGROUND_CHUNK_SIZE;
  for (const chunk of splitIntoChunks(orderedIds, chunkSize)) {
    const { verifiedIds, ...rejections } = await verifyMessages(
      context,
      chunk,
      cachedIds,
    );
    await skipMessages(context, rejections);
    await sendLabelChange(context, verifiedIds);
  }
};

/** Moves the action's messages to its destination. It is safe to repeat. */
export const moveMessages = (context: ActionContext): Promise<void> =>
  context.action.scope === 'bulk'
    ? moveSenderMessages(context)
    : sendLabelChange(context, context.ledger.getIds('queued'));
