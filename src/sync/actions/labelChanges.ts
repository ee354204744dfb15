import { catchNotFound } from '../../api/catchNotFound';
import type { LabelChange, MailApi } from '../../api/MailApi';
import type { Action } from '../../types/action';
import { splitIntoChunks } from '../../utils/splitIntoChunks';

const MAX_IDS_PER_BATCH = 1000;
/** A single change costs 5 quota units and a batch costs 50. */
const MAX_IDS_CHANGED_SINGLY = 5;

const ARCHIVE: LabelChange = { removeLabelIds: ['INBOX'] };
const UNARCHIVE: LabelChange = { addLabelIds: ['INBOX'] };
const TRASH: LabelChange = { ...ARCHIVE, addLabelIds: ['TRASH'] };
const UNTRASH: LabelChange = { ...UNARCHIVE, removeLabelIds: ['TRASH'] };

/** Returns the ids of each request, in the split that costs the least quota. */
export const splitIntoRequests = (ids: string[]): string[][] =>
  splitIntoChunks(
    ids,
    ids.length > MAX_IDS_CHANGED_SINGLY ? MAX_IDS_PER_BATCH : 1,
  );

const requestLabelChange = (
  mailApi: MailApi,
  ids: string[],
  change: LabelChange,
): Promise<void> =>
  ids.length === 1 && ids[0]
    ? mailApi.modifyMessage(ids[0], change)
    : mailApi.modifyMessages(ids, change);

const changeLabels = async (
  mailApi: MailApi,
  ids: string[],
  change: LabelChange,
): Promise<void> => {
  for (const requestIds of splitIntoRequests(ids)) {
    await catchNotFound(requestLabelChange(mailApi, requestIds, change));
  }
};

/** Moves `ids` to the destination of `action`, in one request. */
export const requestMove = (
  mailApi: MailApi,
  { destination, scope }: Action,
  ids: string[],
): Promise<void> => {
  if (destination !== 'trash') {
    return requestLabelChange(mailApi, ids, ARCHIVE);
  }
  return scope === 'solo' && ids[0]
    ? mailApi.trashMessage(ids[0])
    : requestLabelChange(mailApi, ids, TRASH);
};

export const archiveMessages = (
  mailApi: MailApi,
  ids: string[],
): Promise<void> => changeLabels(mailApi, ids, ARCHIVE);

export const unarchiveMessages = (
  mailApi: MailApi,
  ids: string[],
): Promise<void> => changeLabels(mailApi, ids, UNARCHIVE);

/**
 * Google does not document that removing the TRASH label equals untrash, so
 * the message `probeId` is read back afterwards.
 */
export const untrashMessages = async (
  mailApi: MailApi,
  ids: string[],
  probeId: string | undefined,
): Promise<void> => {
  if (ids.length > 1) {
    await changeLabels(mailApi, ids, UNTRASH);
    const probe =
      probeId && (await catchNotFound(mailApi.getMessageSummary(probeId)));
    if (!probe || !probe.labelIds.includes('TRASH')) {
      return;
    }
  }
  for (const id of ids) {
    await catchNotFound(mailApi.untrashMessage(id));
  }
  // Untrash does not restore the INBOX label.
  await unarchiveMessages(mailApi, ids);
};
