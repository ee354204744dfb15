import { catchNotFound } from '../../api/catchNotFound';
import { verificationAdvanced } from '../../store/slices/activitySlice';
import type { MessageSummary } from '../../types/mail';
import type { ActionContext } from './ActionContext';
import { isInterruption } from './failurePolicy';
import {
  buildEligibleRequest,
  findListedIds,
  getSenderQuery,
  isInTrashOrSpam,
} from './mailboxLookups';
import type { Rejections } from './skipMessages';

/** Labels that were read longer ago than this are checked again. */
const MAX_LABEL_AGE_MS = 5000;
/** More unreadable messages than this in one chunk mean an outage. */
const MAX_READ_ERROR_COUNT = 2;

type VerificationResult =
  | 'verified'
  | 'removed'
  | 'starred'
  | 'mismatched'
  | 'unreadable';

interface Verification extends Rejections {
  verifiedIds: string[];
  readErrors: unknown[];
}

const checkLabels = (
  { labelIds }: MessageSummary,
  isArchivedEarly: boolean,
): VerificationResult | null => {
  if (
    isInTrashOrSpam(labelIds) ||
    !(isArchivedEarly || labelIds.includes('INBOX'))
  ) {
    return 'removed';
  }
  return labelIds.includes('STARRED') ? 'starred' : null;
};

/** Returns those of `ids` that a search now shows as starred or moved. */
const findChangedIds = async (
  { action, mailApi }: ActionContext,
  ids: string[],
  archivedEarlyIds: Set<string>,
): Promise<string[]> => {
  const query = getSenderQuery(action) ?? '';
  const inboxIds = ids.filter(id => !archivedEarlyIds.has(id));
  const eligibleIds = await findListedIds(
    mailApi,
    buildEligibleRequest(query),
    inboxIds,
  );
  const starredIds = await findListedIds(
    mailApi,
    { labelIds: ['STARRED'], query },
    ids.filter(id => archivedEarlyIds.has(id)),
  );
  return [...inboxIds.filter(id => !eligibleIds.has(id)), ...starredIds];
};

/**
 * Checks the From address and the labels of each message. `cachedIds` need no
 * request: their headers are cached, and a list has just confirmed their labels.
 */
export const verifyMessages = async (
  context: ActionContext,
  ids: string[],
  cachedIds: Set<string>,
): Promise<Verification> => {
  const { action, ledger, cache, clock, store, signal } = context;
  const archivedEarlyIds = new Set(ledger.getIds('archivedEarly'));
  const resultById = new Map<string, VerificationResult>();
  const readErrors: unknown[] = [];
  const startedAtMs = clock.now();

  const getIds = (result: VerificationResult): string[] =>
    ids.filter(id => resultById.get(id) === result);

  const checkSender = (summary: MessageSummary): VerificationResult =>
    summary.fromAddress === action.senderAddress ? 'verified' : 'mismatched';

  const readAndCheckMessage = async (
    id: string,
  ): Promise<VerificationResult> => {
    try {
      const summary = await catchNotFound(
        context.runPaced(mailApi => mailApi.getMessageSummary(id)),
      );
      if (summary === null) {
        return 'removed';
      }
      cache.recordSummary(summary);
      return (
        checkLabels(summary, archivedEarlyIds.has(id)) ?? checkSender(summary)
      );
    } catch (error) {
      if (isInterruption(error) || readErrors.length === MAX_READ_ERROR_COUNT) {
        throw error;
      }
      readErrors.push(error);
      return 'unreadable';
    }
  };

  const verifyMessage = async (id: string): Promise<void> => {
    resultById.set(id, await readAndCheckMessage(id));
    if (!signal.aborted) {
      store.dispatch(
        verificationAdvanced({
          actionId: action.id,
          verifiedCount: resultById.size,
        }),
      );
    }
  };

  for (const id of ids) {
    const summary = cachedIds.has(id) && cache.getSummary(id);
    if (summary) {
      resultById.set(id, checkSender(summary));
    }
  }
  await Promise.all(ids.filter(id => !resultById.has(id)).map(verifyMessage));

  if (clock.now() - startedAtMs > MAX_LABEL_AGE_MS) {
    const changedIds = await findChangedIds(
      context,
      getIds('verified'),
      archivedEarlyIds,
    );
    await Promise.all(changedIds.map(verifyMessage));
  }
  return {
    verifiedIds: getIds('verified'),
    removedIds: getIds('removed'),
    starredIds: getIds('starred'),
    mismatchedIds: getIds('mismatched'),
    readErrors,
  };
};
