import { verificationAdvanced } from '../../store/slices/activitySlice';
import type { MessageSummary } from '../../types/mail';
import type { ActionContext } from './ActionContext';
import {
  catchNotFound,
  getSenderQuery,
  isInTrashOrSpam,
  listIds,
} from './mailboxLookups';
import type { Rejections } from './skipMessages';

/** Stars are listed again if the labels were read longer ago than this. */
const MAX_LABEL_AGE_MS = 5000;

type Verdict = 'verified' | 'gone' | 'starred' | 'mismatched';

const checkLabels = (
  { labelIds }: MessageSummary,
  isArchivedEarly: boolean,
): Verdict | null => {
  if (
    isInTrashOrSpam(labelIds) ||
    !(isArchivedEarly || labelIds.includes('INBOX'))
  ) {
    return 'gone';
  }
  return labelIds.includes('STARRED') ? 'starred' : null;
};

const listStarredIds = ({
  action,
  mailApi,
}: ActionContext): Promise<Set<string>> =>
  listIds(mailApi, {
    labelIds: ['STARRED'],
    query: getSenderQuery(action) ?? undefined,
  });

/**
 * Checks the From address and the labels of each message. `cachedIds` need no
 * request: their headers are cached, and a list has just confirmed their labels.
 */
export const verifyMessages = async (
  context: ActionContext,
  ids: string[],
  cachedIds: Set<string>,
): Promise<Rejections & { verifiedIds: string[] }> => {
  const { action, ledger, cache, clock, store, signal } = context;
  const archivedEarlyIds = new Set(ledger.getIds('archivedEarly'));
  const verdictById = new Map<string, Verdict>();
  const startedAtMs = clock.now();

  const checkSender = (summary: MessageSummary): Verdict =>
    summary.fromAddress === action.senderAddress ? 'verified' : 'mismatched';

  const verifyMessage = async (id: string): Promise<Verdict> => {
    const cachedSummary = cachedIds.has(id) && cache.getSummary(id);
    if (cachedSummary) {
      return checkSender(cachedSummary);
    }
    const summary = await catchNotFound(
      context.runPaced(mailApi => mailApi.getMessageSummary(id)),
    );
    if (!signal.aborted) {
      store.dispatch(
        verificationAdvanced({
          actionId: action.id,
          verifiedCount: verdictById.size + 1,
        }),
      );
    }
    if (summary === null) {
      return 'gone';
    }
    cache.recordSummary(summary);
    return (
      checkLabels(summary, archivedEarlyIds.has(id)) ?? checkSender(summary)
    );
  };

  await Promise.all(
    ids.map(async id => verdictById.set(id, await verifyMessage(id))),
  );

  const getIds = (verdict: Verdict): string[] =>
    ids.filter(id => verdictById.get(id) === verdict);

  if (clock.now() - startedAtMs > MAX_LABEL_AGE_MS) {
    const starredIds = await listStarredIds(context);
    getIds('verified')
      .filter(id => starredIds.has(id))
      .forEach(id => verdictById.set(id, 'starred'));
  }
  return {
    verifiedIds: getIds('verified'),
    goneIds: getIds('gone'),
    starredIds: getIds('starred'),
    mismatchedIds: getIds('mismatched'),
  };
};
