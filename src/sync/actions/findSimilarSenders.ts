import { catchNotFound } from '../../api/catchNotFound';
import { buildSenderQuery } from '../../mail/senderQuery';
import type { ActionContext } from './ActionContext';
import { listIds } from './mailboxLookups';

/** Headers read outside the inbox, where a sender can have years of mail. */
const ARCHIVE_SAMPLE_SIZE = 10;

/** Returns a query for each other address that `senderQuery` matches too. */
export const findSimilarSenders = async (
  { action, ledger, cache, runPaced }: ActionContext,
  senderQuery: string,
): Promise<string[]> => {
  const listMatches = (query: string): Promise<Set<string>> =>
    runPaced(mailApi => listIds(mailApi, { query, includeSpamTrash: true }));

  const otherIds = await listMatches(senderQuery);
  ledger.getIds('moved').forEach(id => otherIds.delete(id));
  if (otherIds.size === 0) {
    return [];
  }
  const inboxIds = await runPaced(mailApi =>
    listIds(mailApi, { query: senderQuery, labelIds: ['INBOX'] }),
  );
  const uncheckedIds = new Set([
    ...[...otherIds].filter(
      (id, index) => index < ARCHIVE_SAMPLE_SIZE || cache.getSummary(id),
    ),
    ...inboxIds,
  ]);

  const queries = new Set<string>();
  for (const id of uncheckedIds) {
    const summary =
      cache.getSummary(id) ??
      (await catchNotFound(runPaced(mailApi => mailApi.getMessageSummary(id))));
    const address = summary?.fromAddress;
    const query =
      address && address !== action.senderAddress && buildSenderQuery(address);
    if (query && !queries.has(query)) {
      queries.add(query);
      (await listMatches(query)).forEach(matchId =>
        uncheckedIds.delete(matchId),
      );
    }
  }
  return [...queries].sort();
};
