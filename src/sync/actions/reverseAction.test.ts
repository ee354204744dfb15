import {
  buildShopMail,
  completeAction,
  completeUndo,
  getLastAction,
  getTopCard,
  startAction,
  startScannedRuntime,
  waitForIdleQueue,
} from '../../../test/queueHelpers';
import { retryAction } from '../../usecases/retryAction';
import { undoAction } from '../../usecases/undoAction';

const completeShopAction = async (type, messageCount = 12) => {
  const app = await startScannedRuntime({
    messages: [buildShopMail(messageCount, { labelIds: ['INBOX', 'UNREAD'] })],
  });
  const initialLabels = app.mailbox.getLabelsById();
  await completeAction(app, type);
  return { app, initialLabels };
};

describe('undo', () => {
  it.each([
    ['archive', 1],
    ['archive', 12],
    ['delete', 1],
    ['delete', 3],
    ['delete', 12],
  ])('restores every label after %s of %i messages', async (type, count) => {
    const { app, initialLabels } = await completeShopAction(type, count);
    await completeUndo(app);
    expect(app.mailbox.getLabelsById()).toEqual(initialLabels);
  });

  it.each(['archive', 'keep'])('returns the card after %s', async type => {
    const { app } = await completeShopAction(type);
    await completeUndo(app);
    await app.advanceBy(1000);
    expect(getTopCard(app).messageIds).toHaveLength(12);
  });

  it('cancels the rest of a pending action and restores what moved', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(250)] });
    await startAction(app, 'delete');
    await app.advanceUntil(() => app.mailbox.getTrashIds().length > 0);
    await completeUndo(app);
    await app.advanceBy(120_000);
    expect(app.mailbox.getInboxIds()).toHaveLength(250);
  });

  it.each([
    ['puts its card on top when it is quick', 0, 'news@shop.example'],
    [
      'leaves the top card alone when it is slow',
      4000,
      'loans@library.example',
    ],
  ])('%s', async (_, delayMs, expectedAddress) => {
    const app = await startScannedRuntime({
      messages: [
        buildShopMail(12),
        { from: 'loans@library.example', count: 3 },
      ],
    });
    await completeAction(app, 'archive');
    app.google.faults.add({
      kind: 'latency',
      method: 'messages.batchModify',
      delayMs,
    });
    await completeUndo(app);
    await app.advanceBy(1000);
    expect(getTopCard(app).fromAddress).toBe(expectedAddress);
  });

  it('does not list the sender’s whole archive', async () => {
    const app = await startScannedRuntime({
      messages: [buildShopMail(3), buildShopMail(5000, { labelIds: [] })],
    });
    await completeAction(app, 'archive');
    const listCount = app.google.getRequests('messages.list').length;
    await completeUndo(app);
    expect(app.google.getRequests('messages.list')).toHaveLength(listCount + 1);
  });

  it('survives a restart', async () => {
    const { app } = await completeShopAction('delete');
    app.network.setOnline(false);
    app.store.dispatch(undoAction(getLastAction(app).id));
    await app.advanceBy(10);
    await app.restart();
    app.network.setOnline(true);
    await waitForIdleQueue(app);
    expect(app.mailbox.getInboxIds()).toHaveLength(12);
  });

  it('counts the messages that Gmail has purged', async () => {
    const { app } = await completeShopAction('delete');
    app.mailbox.purgeMessages(app.mailbox.getTrashIds().slice(0, 4));
    await completeUndo(app);
    expect(getLastAction(app)).toMatchObject({
      state: 'undone',
      unrestoredCount: 4,
    });
  });

  it('leaves archived mail that the user has since moved to Trash', async () => {
    const { app } = await completeShopAction('archive');
    const [trashedId] = app.mailbox.getIds({});
    app.mailbox.trashMessages([trashedId]);
    await completeUndo(app);
    expect(app.mailbox.getLabels(trashedId)).not.toContain('INBOX');
  });

  it('is what Retry repeats after it has failed', async () => {
    const { app } = await completeShopAction('delete');
    app.google.faults.add({ kind: 'serverError' });
    await completeUndo(app);
    expect(getLastAction(app).state).toBe('failed');

    app.google.faults.clear();
    app.store.dispatch(retryAction(getLastAction(app).id));
    await waitForIdleQueue(app);
    expect(app.mailbox.getInboxIds()).toHaveLength(12);
  });
});
