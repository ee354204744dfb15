import { catchNotFound } from '../../api/catchNotFound';
import type { ListRequest, MailApi } from '../../api/MailApi';
import { listAllMessages } from '../../api/quota/listAllMessages';
import { PageReader } from '../../api/quota/PageReader';
import { buildSenderQuery } from '../../mail/senderQuery';
import type { Action } from '../../types/action';
import type { ActionContext } from './ActionContext';

export const isInTrashOrSpam = (labelIds: string[]): boolean =>
  labelIds.includes('TRASH') || labelIds.includes('SPAM');

/** Null if the action's messages must be looked up one by one. */
export const getSenderQuery = ({
  scope,
  senderAddress,
}: Action): string | null =>
  scope === 'bulk' && senderAddress !== null
    ? buildSenderQuery(senderAddress)
    : null;

export const listIds = async (
  mailApi: MailApi,
  request: ListRequest,
): Promise<Set<string>> =>
  new Set((await listAllMessages(mailApi, request)).map(({ id }) => id));

/** Returns those of `ids` that `request` lists. It reads no page after the last of them. */
export const findListedIds = async (
  mailApi: MailApi,
  request: ListRequest,
  ids: string[],
): Promise<Set<string>> => {
  const unlistedIds = new Set(ids);
  const pages = new PageReader(mailApi, request);
  while (unlistedIds.size > 0 && pages.hasNextPage) {
    (await pages.readNextPage()).forEach(({ id }) => unlistedIds.delete(id));
  }
  return new Set(ids.filter(id => !unlistedIds.has(id)));
};

/** Lists the mail that a bulk action may move. */
export const buildEligibleRequest = (senderQuery: string): ListRequest => ({
  labelIds: ['INBOX'],
  query: `${senderQuery} -is:starred`.trim(),
});

const LOCATIONS = {
  inbox: {
    request: { labelIds: ['INBOX'] },
    matchesLabels: (labelIds: string[]) => labelIds.includes('INBOX'),
  },
  allMail: {
    request: {},
    matchesLabels: (labelIds: string[]) => !isInTrashOrSpam(labelIds),
  },
  anywhere: {
    request: { includeSpamTrash: true },
    matchesLabels: () => true,
  },
};

/** Returns those of the action's `ids` that are in `location` now. */
export const findIdsInLocation = async (
  { action, mailApi }: ActionContext,
  ids: string[],
  location: keyof typeof LOCATIONS,
): Promise<Set<string>> => {
  const { request, matchesLabels } = LOCATIONS[location];
  const query = getSenderQuery(action);
  if (query !== null) {
    return findListedIds(mailApi, { ...request, query }, ids);
  }
  const foundIds = new Set<string>();
  for (const id of ids) {
    const summary = await catchNotFound(mailApi.getMessageSummary(id));
    if (summary && matchesLabels(summary.labelIds)) {
      foundIds.add(id);
    }
  }
  return foundIds;
};
