import {
  buildMailWithSimilarSender,
  buildShopMail,
  completeAction,
  getActions,
  getLastAction,
  getTopCard,
  SHOP,
  SIMILAR_SENDER,
  startAction,
  startScannedRuntime,
  waitForIdleQueue,
} from '../../../test/queueHelpers';
import { archiveAllButNewest } from '../../usecases/archiveAllButNewest';
import { submitAction } from '../../usecases/submitAction';

describe('a bulk action', () => {
  it('moves every message of a sender who has several result pages', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(620)] });
    await completeAction(app, 'delete');
    expect(app.mailbox.getTrashIds(SHOP)).toHaveLength(620);
  });

  it('stays within the quota', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(620)] });
    await completeAction(app, 'archive');
    expect(app.google.quota.rateLimitResponseCount).toBe(0);
  });

  it('leaves a message whose header names another address', async () => {
    const app = await startScannedRuntime({
      messages: buildMailWithSimilarSender(240),
    });
    expect(getTopCard(app).messageIds).toHaveLength(241);
    await completeAction(app, 'delete');
    expect(app.mailbox.getInboxIds()).toEqual(
      app.mailbox.getIds({ from: SIMILAR_SENDER }),
    );
  });

  it('leaves a message that was starred after the scan', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
    const starredIds = app.mailbox.getInboxIds().slice(0, 1);
    app.mailbox.starMessages(starredIds);
    await completeAction(app, 'delete');
    expect(app.mailbox.getInboxIds()).toEqual(starredIds);
  });

  it('leaves a message that is starred while its chunk is being verified', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(80)] });
    const starredIds = app.mailbox.getInboxIds().slice(0, 1);
    await startAction(app, 'delete');
    await app.advanceBy(10_000);
    app.mailbox.starMessages(starredIds);
    await waitForIdleQueue(app);
    expect(app.mailbox.getInboxIds()).toEqual(starredIds);
  });

  it('does not delete mail that was archived in Gmail after the scan', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
    app.mailbox.archiveMessages(app.mailbox.getInboxIds().slice(0, 5));
    await completeAction(app, 'delete');
    expect(app.mailbox.getTrashIds()).toHaveLength(7);
  });

  it('does not delete mail that is archived while its chunk is being verified', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(80)] });
    await startAction(app, 'delete');
    await app.advanceBy(10_000);
    app.mailbox.archiveMessages(app.mailbox.getInboxIds().slice(0, 5));
    await waitForIdleQueue(app);
    expect(app.mailbox.getTrashIds()).toHaveLength(75);
  });

  it('moves the other messages when one cannot be read', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(150)] });
    app.google.faults.add({
      kind: 'forbidden',
      method: 'messages.get',
      count: 1,
    });
    await completeAction(app, 'delete');
    expect(getLastAction(app)).toMatchObject({
      state: 'failed',
      movedCount: 149,
    });
  });

  it('takes the newest message off the cards at once when it is to be kept', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(80)] });
    await app.store.dispatch(archiveAllButNewest(getTopCard(app)));
    await app.advanceBy(2000);
    expect(getTopCard(app)).toBeUndefined();
  });

  it('earns points for the messages that really moved', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
    app.mailbox.purgeMessages(app.mailbox.getInboxIds().slice(0, 5));
    await completeAction(app, 'archive');
    expect(getLastAction(app)).toMatchObject({ movedCount: 7, points: 14 });
  });

  it('records the size of the mail that it moved', async () => {
    const app = await startScannedRuntime({
      messages: [buildShopMail(12, { sizeBytes: 1000 })],
    });
    await completeAction(app, 'delete');
    expect(getLastAction(app).movedBytes).toBe(12_000);
  });

  it('moves the mail of an address that cannot be put into a query', async () => {
    const app = await startScannedRuntime({
      messages: [{ from: '"a b"@shop.example', count: 3 }],
    });
    await completeAction(app, 'archive');
    expect(app.mailbox.getInboxIds()).toEqual([]);
  });

  it('is queued once when the same card is submitted twice', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
    const card = getTopCard(app);
    await Promise.all([
      app.store.dispatch(submitAction(card, 'archive')),
      app.store.dispatch(submitAction(card, 'delete')),
    ]);
    expect(getActions(app).map(({ type }) => type)).toEqual(['archive']);
  });
});

describe('an interrupted action', () => {
  const startLargeDelete = async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(150)] });
    await startAction(app, 'delete');
    await app.advanceUntil(() => app.mailbox.getTrashIds().length > 0);
    return app;
  };

  it('resumes after a restart and counts the unacknowledged chunk', async () => {
    const app = await startLargeDelete();
    await app.restart();
    await waitForIdleQueue(app);
    expect(app.mailbox.getTrashIds()).toHaveLength(150);
    expect(getLastAction(app).movedCount).toBe(150);
  });

  it('keeps its card off the deck after a restart', async () => {
    const app = await startLargeDelete();
    await app.restart();
    await app.advanceBy(3000);
    expect(getTopCard(app)).toBeUndefined();
  });

  it('resumes when the connection returns', async () => {
    const app = await startLargeDelete();
    app.network.setOnline(false);
    await app.advanceBy(600_000);
    app.network.setOnline(true);
    await waitForIdleQueue(app);
    expect(app.mailbox.getTrashIds()).toHaveLength(150);
  });

  it('resumes after requests were dropped while the phone seemed online', async () => {
    const app = await startLargeDelete();
    app.google.faults.add({ kind: 'connectionDropped' });
    await app.advanceBy(120_000);
    app.google.faults.clear();
    await waitForIdleQueue(app);
    expect(app.mailbox.getTrashIds()).toHaveLength(150);
  });

  it('waits out a rate limit during verification', async () => {
    const app = await startLargeDelete();
    app.google.faults.add({ kind: 'quotaExceeded', method: 'messages.get' });
    await app.advanceBy(40_000);
    app.google.faults.clear();
    await waitForIdleQueue(app);
    expect(getLastAction(app)).toMatchObject({
      state: 'done',
      failureCount: 0,
    });
  });

  it('finishes in a background run', async () => {
    const app = await startLargeDelete();
    app.appState.setForeground(false);
    await app.restart();
    await app.advanceUntilSettled(app.backgroundTasks.runTask());
    expect(app.mailbox.getTrashIds()).toHaveLength(150);
  });

  it('lets a background run end when the system withdraws its time', async () => {
    const app = await startLargeDelete();
    const controller = new AbortController();
    const task = app.backgroundTasks.runTask(controller.signal);
    await app.advanceBy(1000);
    controller.abort();
    await task;
    expect(getLastAction(app).state).toBe('pending');
  });

  it('is processed once when a background run overlaps the open app', async () => {
    const app = await startLargeDelete();
    await app.advanceUntilSettled(app.backgroundTasks.runTask());
    expect(app.google.getRequests('messages.batchModify')).toHaveLength(2);
  });
});
