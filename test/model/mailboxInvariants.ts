import assert from 'node:assert/strict';
import { isUnsettled } from '../../src/utils/actionState';
import type { LabelTransition, MailboxModel, Swipe } from './MailboxModel';

const omitLocation = (labelIds: string[]): string[] =>
  labelIds.filter(labelId => labelId !== 'INBOX' && labelId !== 'TRASH');

const getNewerSwipes = (model: MailboxModel, { action }: Swipe): Swipe[] =>
  model.getSwipes().filter(other => other.action.sequence > action.sequence);

const isPermittedBySwipe = (
  model: MailboxModel,
  swipe: Swipe,
  { id, before, after }: LabelTransition,
): boolean => {
  const { action, movableIds } = swipe;
  const changesTrash = before.includes('TRASH') !== after.includes('TRASH');
  if (
    !movableIds.includes(id) ||
    (changesTrash && action.destination !== 'trash')
  ) {
    return false;
  }
  const isRestore = changesTrash
    ? before.includes('TRASH')
    : after.includes('INBOX');
  const newerActions = getNewerSwipes(model, swipe)
    .filter(newer => newer.cardIds.includes(id))
    .map(newer => newer.action);
  if (isRestore && action.failureCount > 0 && newerActions.length > 0) {
    return true;
  }
  // An early archive that fails also restores its unacknowledged chunk.
  return (
    isUnsettled(action) &&
    (isRestore
      ? action.isUndoRequested || action.isArchivedEarly
      : newerActions.every(newer => newer.isUndoRequested))
  );
};

/**
 * The app moves only an unsettled action's verified messages, and none that a
 * newer action holds. It restores what a newer action takes from a failed one.
 * Early archive may also change INBOX on the rest of a card.
 */
export const isTransitionPermitted = (
  model: MailboxModel,
  transition: LabelTransition,
  {
    hasEarlyArchive,
    wasHeaderRead,
  }: Record<'hasEarlyArchive' | 'wasHeaderRead', boolean>,
): boolean => {
  const { id, before, after } = transition;
  if (omitLocation(before).join() !== omitLocation(after).join()) {
    return false;
  }
  const canBeEarlyArchive =
    hasEarlyArchive && before.includes('TRASH') === after.includes('TRASH');
  return model
    .getSwipes()
    .filter(({ action }) => action.type !== 'keep')
    .some(
      swipe =>
        (canBeEarlyArchive &&
          isUnsettled(swipe.action) &&
          swipe.action.scope === 'bulk' &&
          swipe.cardIds.includes(id)) ||
        (wasHeaderRead && isPermittedBySwipe(model, swipe, transition)),
    );
};

/** With the queue empty, only verified mail of a done or failed action is out. */
export const assertUnverifiedMailIsInInbox = (model: MailboxModel): void => {
  const movableIds = model
    .getSwipes()
    .filter(({ action }) => action.state !== 'undone' && action.type !== 'keep')
    .flatMap(swipe => swipe.movableIds);
  const missingIds = model.mailbox
    .getIds()
    .filter(id => model.baselineLabelsById[id]?.includes('INBOX'))
    .filter(id => !model.mailbox.getLabels(id).includes('INBOX'))
    .filter(id => !movableIds.includes(id));
  assert.deepEqual({ missingIds }, { missingIds: [] });
};

/** A done action's messages are at its destination, unless changed since. */
export const assertDoneActionsAreComplete = (model: MailboxModel): void => {
  for (const swipe of model.getSwipes()) {
    const { state, destination } = swipe.action;
    if (state !== 'done') {
      continue;
    }
    const newerIds = getNewerSwipes(model, swipe).flatMap(
      ({ cardIds }) => cardIds,
    );
    const unmovedIds = swipe.movableIds.filter(id => {
      const labelIds = model.mailbox.findMessage(id)?.labelIds;
      const isUntouched =
        labelIds &&
        !labelIds.has('STARRED') &&
        model.baselineLabelsById[id]?.includes('INBOX') &&
        !newerIds.includes(id);
      return (
        isUntouched &&
        (labelIds.has('INBOX') !== (destination === 'inbox') ||
          labelIds.has('TRASH') !== (destination === 'trash'))
      );
    });
    assert.deepEqual({ unmovedIds }, { unmovedIds: [] });
  }
};

export const assertMailboxIsRestored = (model: MailboxModel): void => {
  const { mailbox, baselineLabelsById, concurrentlyMovedIds } = model;
  for (const id of mailbox.getIds()) {
    const labelIds = mailbox.getLabels(id);
    if (!(concurrentlyMovedIds.has(id) && labelIds.includes('INBOX'))) {
      assert.deepEqual(
        { id, labelIds },
        { id, labelIds: baselineLabelsById[id] },
      );
    }
  }
  assert.deepEqual(mailbox.filters, model.baselineFilters);
};
