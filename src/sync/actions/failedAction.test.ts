import {
  buildShopMail,
  completeAction,
  completeUndo,
  getActions,
  getTopCard,
  startScannedRuntime,
  waitForIdleQueue,
} from '../../../test/queueHelpers';
import { selectActiveAccount } from '../../store/selectors/accountSelectors';
import { selectPoints } from '../../store/selectors/gameSelectors';
import { archiveAllButNewest } from '../../usecases/archiveAllButNewest';
import { retryAction } from '../../usecases/retryAction';

const failAction = async (kind = 'tooManyRequests') => {
  const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
  app.google.faults.add({ kind, method: 'messages.batchModify' });
  await completeAction(app, 'delete');
  await app.advanceBy(1000);
  return app;
};

const completeRetry = app => {
  app.store.dispatch(retryAction(getActions(app)[0].id));
  return waitForIdleQueue(app);
};

describe('a label change that Gmail refuses', () => {
  it('is repeated after 1, 2, 4 and 8 s', async () => {
    const app = await failAction();
    const times = app.google
      .getRequests('messages.batchModify')
      .map(({ timeMs }) => timeMs);
    const delaysMs = times
      .slice(1)
      .map((timeMs, index) => timeMs - times[index] - app.google.latencyMs);
    expect(delaysMs).toEqual([1000, 2000, 4000, 8000]);
  });

  it('returns the card to the deck', async () => {
    expect(getTopCard(await failAction()).messageIds).toHaveLength(12);
  });

  it('earns no points', async () => {
    const app = await failAction();
    expect(selectPoints(app.store.getState())).toBe(0);
  });

  it('does not ask for a reconnect when the 403 is a rate limit', async () => {
    const app = await failAction('quotaExceeded');
    expect(selectActiveAccount(app.store.getState()).status).toBe('active');
  });

  it('succeeds on Retry once Gmail has recovered', async () => {
    const app = await failAction();
    app.google.faults.clear();
    await completeRetry(app);
    expect(app.mailbox.getTrashIds()).toHaveLength(12);
  });

  it.each(['tooManyRequests', 'serverError'])(
    'spares a message that was archived in Gmail between %s and Retry',
    async kind => {
      const app = await failAction(kind);
      app.mailbox.archiveMessages(app.mailbox.getInboxIds().slice(0, 2));
      app.google.faults.clear();
      await completeRetry(app);
      expect(app.mailbox.getTrashIds()).toHaveLength(10);
    },
  );

  it('leaves nothing for Undo to restore', async () => {
    const app = await failAction();
    app.mailbox.archiveMessages(app.mailbox.getInboxIds());
    app.google.faults.clear();
    await completeUndo(app);
    expect(app.mailbox.getInboxIds()).toEqual([]);
  });

  it('spares a message that was starred before Retry', async () => {
    const app = await failAction();
    const starredIds = app.mailbox.getInboxIds().slice(0, 1);
    app.mailbox.starMessages(starredIds);
    app.google.faults.clear();
    await completeRetry(app);
    expect(app.mailbox.getInboxIds()).toEqual(starredIds);
  });
});

describe('a newer action on the card of a failed one', () => {
  it('is not overridden by Retry', async () => {
    const app = await failAction();
    app.google.faults.clear();
    await completeAction(app, 'keep');
    await completeRetry(app);
    expect(app.mailbox.getInboxIds()).toHaveLength(12);
  });

  it('protects the newest message that it kept from Retry', async () => {
    const app = await failAction();
    app.google.faults.clear();
    await app.store.dispatch(archiveAllButNewest(getTopCard(app)));
    await completeRetry(app);
    expect(app.mailbox.getInboxIds()).toHaveLength(1);
  });

  it('takes mail out of Trash that the failed request had moved', async () => {
    const app = await failAction('serverErrorAfterApply');
    app.google.faults.clear();
    await completeAction(app, 'keep');
    expect(app.mailbox.getInboxIds()).toHaveLength(12);
  });

  it('is not overridden by Undo', async () => {
    const app = await failAction();
    app.google.faults.clear();
    await completeAction(app, 'archive');
    await completeUndo(app, getActions(app)[0]);
    expect(app.mailbox.getInboxIds()).toEqual([]);
  });
});
