import type { LabelChange, MailApi } from '../../api/MailApi';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { catchNotFound } from './mailboxLookups';

const MAX_IDS_PER_BATCH = 1000;
/** A single change costs 5 quota units and a batch costs 50. */
const MAX_IDS_CHANGED_SINGLY = 5;

const ADD_INBOX = { addLabelIds: ['INBOX'] };
const REMOVE_INBOX = { removeLabelIds: ['INBOX'] };

/** Returns the ids that Gmail reported as missing. A batch reports none. */
const changeLabels = async (
  mailApi: MailApi,
  ids: string[],
  change: LabelChange,
): Promise<string[]> => {
  if (ids.length > MAX_IDS_CHANGED_SINGLY) {
    for (const chunk of splitIntoChunks(ids, MAX_IDS_PER_BATCH)) {
      await mailApi.modifyMessages(chunk, change);
    }
    return [];
  }
  return changeEachMessage(ids, id => mailApi.modifyMessage(id, change));
};

const changeEachMessage = async (
  ids: string[],
  changeMessage: (id: string) => Promise<void>,
): Promise<string[]> => {
  const missingIds = [];
  for (const id of ids) {
    if ((await catchNotFound(changeMessage(id))) === null) {
      missingIds.push(id);
    }
  }
  return missingIds;
};

export const archiveMessages = (
  mailApi: MailApi,
  ids: string[],
): Promise<string[]> => changeLabels(mailApi, ids, REMOVE_INBOX);

export const unarchiveMessages = (
  mailApi: MailApi,
  ids: string[],
): Promise<string[]> => changeLabels(mailApi, ids, ADD_INBOX);

export const trashMessages = (
  mailApi: MailApi,
  ids: string[],
): Promise<string[]> =>
  ids.length === 1
    ? changeEachMessage(ids, id => mailApi.trashMessage(id))
    : changeLabels(mailApi, ids, { ...REMOVE_INBOX, addLabelIds: ['TRASH'] });

/**
 * Google does not document that removing the TRASH label equals untrash, so
 * the message `probeId` is read back after a batch.
 */
export const untrashMessages = async (
  mailApi: MailApi,
  ids: string[],
  probeId: string | undefined,
): Promise<void> => {
  if (ids.length > 1) {
    await changeLabels(mailApi, ids, {
      ...ADD_INBOX,
      removeLabelIds: ['TRASH'],
    });
    const probe =
      probeId && (await catchNotFound(mailApi.getMessageSummary(probeId)));
    if (!probe || !probe.labelIds.includes('TRASH')) {
      return;
    }
  }
  await changeEachMessage(ids, async id => {
    await mailApi.untrashMessage(id);
    // Untrash does not restore the INBOX label.
    await mailApi.modifyMessage(id, ADD_INBOX);
  });
};
