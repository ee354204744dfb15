import {
  buildMailWithSimilarSender,
  buildShopMail,
  completeUndo,
  getLastAction,
  getTopCard,
  SHOP,
  SIMILAR_SENDER,
  startScannedRuntime,
  waitForIdleQueue,
} from '../../../test/queueHelpers';
import { retryAction } from '../../usecases/retryAction';
import { unsubscribeFromSender } from '../../usecases/unsubscribe/unsubscribeFromSender';

const startShopRuntime = (unsubscribe = 'one-click') =>
  startScannedRuntime({ messages: [buildShopMail(12, { unsubscribe })] });

const startUnsubscribe = app =>
  app.advanceUntilSettled(
    app.store.dispatch(unsubscribeFromSender(getTopCard(app))),
  );

const completeUnsubscribe = async app => {
  await startUnsubscribe(app);
  await waitForIdleQueue(app);
};

const isDeliveredToInbox = (app, from) => {
  const [id] = app.mailbox.deliverMail({ from });
  return app.mailbox.getInboxIds().includes(id);
};

describe('the filter of an unsubscribe', () => {
  it('keeps the sender’s new mail out of the inbox', async () => {
    const app = await startScannedRuntime({
      messages: buildMailWithSimilarSender(240),
    });
    await completeUnsubscribe(app);
    expect(isDeliveredToInbox(app, SHOP)).toBe(false);
  });

  it('lets through a similar address that verification found', async () => {
    const app = await startScannedRuntime({
      messages: buildMailWithSimilarSender(240),
    });
    await completeUnsubscribe(app);
    expect(isDeliveredToInbox(app, SIMILAR_SENDER)).toBe(true);
  });

  it('lets through a similar address whose mail is all archived', async () => {
    const app = await startScannedRuntime({
      messages: [buildShopMail(12), { from: SIMILAR_SENDER, labelIds: [] }],
    });
    await completeUnsubscribe(app);
    expect(isDeliveredToInbox(app, SIMILAR_SENDER)).toBe(true);
  });

  it('is created once when the response is lost', async () => {
    const app = await startShopRuntime();
    app.google.faults.add({
      kind: 'responseLost',
      method: 'filters.create',
      count: 1,
    });
    await completeUnsubscribe(app);
    expect(app.mailbox.filters.map(({ id }) => id)).toEqual([
      getLastAction(app).filterId,
    ]);
  });

  it('is created after a transient error', async () => {
    const app = await startShopRuntime();
    app.google.faults.add({
      kind: 'preconditionFailed',
      method: 'filters.create',
      count: 1,
    });
    await completeUnsubscribe(app);
    expect(app.mailbox.filters).toHaveLength(1);
  });

  it('is deleted by undo although its response was lost', async () => {
    const app = await startShopRuntime();
    app.google.faults.add({ kind: 'responseLost', method: 'filters.create' });
    await startUnsubscribe(app);
    await app.advanceUntil(() => app.mailbox.filters.length > 0);
    await completeUndo(app);
    expect(app.mailbox.filters).toEqual([]);
  });

  it('is never confused with one that the user already had', async () => {
    const app = await startShopRuntime();
    app.mailbox.addFilter({ from: SHOP });
    await completeUnsubscribe(app);
    await completeUndo(app);
    expect(app.mailbox.filters).toHaveLength(1);
  });

  it('does not fail the action when Gmail cannot create it', async () => {
    const app = await startShopRuntime();
    app.google.faults.add({ kind: 'serverError', method: 'filters.create' });
    await completeUnsubscribe(app);
    expect(getLastAction(app)).toMatchObject({
      state: 'done',
      filterResult: 'failed',
      movedCount: 12,
    });
  });
});

describe('the unsubscribe mail', () => {
  it('is not sent again after a restart', async () => {
    const app = await startShopRuntime('mailto');
    await startUnsubscribe(app);
    await app.restart();
    await waitForIdleQueue(app);
    expect(app.mailbox.sentMail).toHaveLength(1);
  });

  it('is not sent again by Retry', async () => {
    const app = await startShopRuntime('mailto');
    app.google.faults.add({
      kind: 'forbidden',
      method: 'messages.batchModify',
      count: 1,
    });
    await completeUnsubscribe(app);
    app.store.dispatch(retryAction(getLastAction(app).id));
    await waitForIdleQueue(app);
    expect(app.mailbox.sentMail).toHaveLength(1);
  });
});
