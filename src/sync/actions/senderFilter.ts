import { BACKOFF_DELAYS_MS } from '../../api/quota/MailGateway';
import { selectRecentAction } from '../../store/selectors/actionSelectors';
import type { Action } from '../../types/action';
import { getFailureKind } from '../../types/failure';
import type { GmailFilter, GmailFilterCriteria } from '../../types/mail';
import { sleep } from '../../utils/sleep';
import type { ActionContext } from './ActionContext';
import { isInterruption } from './failurePolicy';
import { findSimilarSenders } from './findSimilarSenders';
import { getSenderQuery } from './mailboxLookups';
import { updateAction } from './updateAction';

const MAX_FILTER_COUNT = 1000;

type FilterFields = Partial<
  Pick<Action, 'filterResult' | 'filterCriteria' | 'filterId'>
>;

const findFilterId = (
  filters: GmailFilter[],
  criteria: GmailFilterCriteria,
): string | undefined =>
  filters.find(
    ({ blockCriteria }) =>
      blockCriteria?.from === criteria.from &&
      blockCriteria.negatedQuery === criteria.negatedQuery,
  )?.id;

const buildCriteria = async (
  context: ActionContext,
): Promise<GmailFilterCriteria | null> => {
  const from = context.action.senderAddress;
  const senderQuery = getSenderQuery(context.action);
  if (from === null || senderQuery === null) {
    return null;
  }
  const similarQueries = await findSimilarSenders(context, senderQuery);
  return similarQueries.length > 0
    ? { from, negatedQuery: similarQueries.join(' OR ') }
    : { from };
};

const requestFilter = async (
  context: ActionContext,
  criteria: GmailFilterCriteria,
  [retryDelayMs, ...laterDelaysMs]: number[],
): Promise<FilterFields> => {
  const { mailApi, clock, signal } = context;
  try {
    return {
      filterResult: 'created',
      filterId: await mailApi.createFilter(criteria),
    };
  } catch (error) {
    if (isInterruption(error)) {
      throw error;
    }
    if (getFailureKind(error) === 'duplicate_filter') {
      return { filterResult: 'already_exists', filterCriteria: null };
    }
    // An error response does not prove that Gmail created nothing.
    const filterId = findFilterId(await mailApi.listFilters(), criteria);
    if (filterId) {
      return { filterResult: 'created', filterId };
    }
    if (
      getFailureKind(error) !== 'server_error' ||
      retryDelayMs === undefined
    ) {
      return { filterResult: 'failed', filterCriteria: null };
    }
    await sleep(clock, retryDelayMs, signal);
    return requestFilter(context, criteria, laterDelaysMs);
  }
};

/** Stored `filterCriteria` mean that a filter with those criteria is ours. */
const createFilter = async (context: ActionContext): Promise<FilterFields> => {
  const { action, mailApi, store } = context;
  const filterCriteria =
    action.filterCriteria ?? (await buildCriteria(context));
  if (filterCriteria === null) {
    return { filterResult: 'unsupported_address' };
  }
  const filters = await mailApi.listFilters();
  const existingId = findFilterId(filters, filterCriteria);
  if (existingId) {
    return action.filterCriteria
      ? { filterResult: 'created', filterId: existingId }
      : { filterResult: 'already_exists' };
  }
  if (filters.length >= MAX_FILTER_COUNT) {
    return { filterResult: 'limit_reached', filterCriteria: null };
  }

  updateAction(store, action.id, { filterCriteria });
  await store.saveState();
  return requestFilter(context, filterCriteria, BACKOFF_DELAYS_MS);
};

/** A failure here is recorded as this step's result and does not fail the action. */
export const blockSender = async (context: ActionContext): Promise<void> => {
  const { action, store, blockedSenders } = context;
  const filterFields = await createFilter(context).catch(
    (error: unknown): FilterFields => {
      if (isInterruption(error)) {
        throw error;
      }
      return { filterResult: 'failed' };
    },
  );
  updateAction(store, action.id, filterFields);

  const current = selectRecentAction(store.getState(), action.id);
  if (
    current?.filterId &&
    current.filterCriteria &&
    current.unsubscribeResult
  ) {
    await blockedSenders.saveSender({
      accountId: current.accountId,
      actionId: current.id,
      senderName: current.senderName,
      blockedAt: current.createdAt,
      filterId: current.filterId,
      filterCriteria: current.filterCriteria,
      unsubscribeResult: current.unsubscribeResult,
    });
  }
};

export const removeSenderFilter = async ({
  action,
  mailApi,
  store,
  blockedSenders,
}: ActionContext): Promise<void> => {
  if (action.filterCriteria === null) {
    return;
  }
  const filterId =
    action.filterId ??
    findFilterId(await mailApi.listFilters(), action.filterCriteria);
  if (filterId) {
    await mailApi.deleteFilter(filterId);
  }
  await blockedSenders.removeSender(action.id);
  updateAction(store, action.id, {
    filterResult: null,
    filterCriteria: null,
    filterId: null,
  });
};
