import type { TFunction } from 'i18next';
import type { Progress } from '../../store/selectors/actionSelectors';
import type { Action } from '../../types/action';
import { mayHaveUnsubscribed } from '../../utils/actionState';

const describeMove = (
  action: Action,
  outcome: 'done' | 'failed',
  count: number,
  t: TFunction,
): string =>
  t(`history.${outcome}.${action.destination}`, {
    emails: t('common.emailCount', { count }),
  });

const describeFailure = ({ failure }: Action, t: TFunction): string | null =>
  failure && t(`common.failure.${failure}`);

const describeUnsubscribeResult = (
  { unsubscribeResult, filterResult }: Action,
  t: TFunction,
): string | null => {
  const isBlocked =
    filterResult === 'created' || filterResult === 'already_exists';
  const key =
    unsubscribeResult === 'unavailable' && !isBlocked
      ? 'notBlocked'
      : unsubscribeResult;
  return key && t(`history.unsubscribeResult.${key}`);
};

/** What an action did: one headline, and a note for each further fact. */
interface ActionDescription {
  headline: string;
  notes: (string | false | null)[];
}

const describeDone = (action: Action, t: TFunction): ActionDescription => {
  const { destination, filterResult, movedCount, messageCount } = action;
  if (destination === 'inbox') {
    return {
      headline: describeMove(action, 'done', messageCount, t),
      notes: [],
    };
  }
  const result = describeUnsubscribeResult(action, t);
  return {
    headline: result
      ? t(`history.unsubscribeSummary.${destination}`, {
          result,
          count: movedCount,
        })
      : describeMove(action, 'done', movedCount, t),
    notes: [
      filterResult && t(`history.filterResult.${filterResult}`),
      action.keptMessageId !== undefined && t('history.note.keptNewest'),
      movedCount < messageCount &&
        t('history.note.skipped', { count: messageCount - movedCount }),
    ],
  };
};

const describeFailed = (action: Action, t: TFunction): ActionDescription => {
  const reason = describeFailure(action, t);
  if (action.isUndoRequested) {
    return { headline: t('history.failed.undo'), notes: [reason] };
  }
  return {
    headline: describeMove(
      action,
      'failed',
      action.messageCount - action.movedCount,
      t,
    ),
    notes: [
      describeUnsubscribeResult(action, t),
      action.movedCount > 0 &&
        describeMove(action, 'done', action.movedCount, t),
      action.remainingCount > 0 ? reason : t('history.note.replaced'),
    ],
  };
};

export const describeAction = (
  action: Action,
  progress: Progress,
  t: TFunction,
): ActionDescription => {
  switch (action.state) {
    case 'pending':
      return {
        headline: t(
          `history.pending.${
            action.isArchivedEarly ? 'early' : action.destination
          }`,
          {
            processedCount: progress.processedCount,
            messageCount: progress.messageCount,
          },
        ),
        notes: [
          action.isArchivedEarly && t('history.note.archivedEarly'),
          describeUnsubscribeResult(action, t),
          describeFailure(action, t),
        ],
      };
    case 'done':
      return describeDone(action, t);
    case 'failed':
      return describeFailed(action, t);
    case 'undoing':
    case 'undone':
      return {
        headline: describeMove(action, 'done', action.messageCount, t),
        notes: [
          action.unrestoredCount > 0 &&
            t('history.note.unrestored', { count: action.unrestoredCount }),
          mayHaveUnsubscribed(action) && t('history.note.unsubscribeStays'),
          describeFailure(action, t),
        ],
      };
  }
};
