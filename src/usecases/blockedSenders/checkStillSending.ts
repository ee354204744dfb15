import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';
import { buildSenderQuery } from '../../mail/senderQuery';
import type { BlockedSender } from '../../types/blockedSender';
import type { AppThunk } from '../AppThunk';

const GRACE_PERIOD_DAYS = 3;

/** Resolves to whether mail arrived from the sender after the grace period. */
export const checkStillSending =
  ({
    accountId,
    blockedAt,
    filterCriteria,
  }: BlockedSender): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { clock, getSyncServices }) => {
    const worker = getSyncServices().workers.getWorker(accountId);
    const deadline = addDays(blockedAt, GRACE_PERIOD_DAYS);
    if (!worker || clock.now() <= deadline.getTime()) {
      return false;
    }
    const exclusions = filterCriteria.negatedQuery?.split(' OR ') ?? [];
    const { messages } = await worker.createInteractiveClient().listMessages({
      query: [
        buildSenderQuery(filterCriteria.from),
        `after:${getUnixTime(deadline)}`,
        ...exclusions.map(exclusion => `-${exclusion}`),
      ].join(' '),
      includeSpamTrash: true,
      pageSize: 1,
    });
    return messages.length > 0;
  };
