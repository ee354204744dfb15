import {
  buildMailWithSimilarSender,
  completeAction,
  completeUndo,
  getActions,
  getLastAction,
  startAction,
  startScannedRuntime,
  waitForIdleQueue,
} from '../../../test/queueHelpers';
import { removeAccount } from '../../usecases/removeAccount';
import { resetGameData } from '../../usecases/resetGameData';

const messages = buildMailWithSimilarSender(240);

const archiveEarly = async (type = 'delete') => {
  const app = await startScannedRuntime({
    messages,
    settings: { earlyArchive: 'on' },
  });
  await startAction(app, type);
  await app.advanceBy(1000);
  return app;
};

const getDefaultPathLabels = async type => {
  const app = await startScannedRuntime({ messages });
  await completeAction(app, type);
  return app.mailbox.getLabelsById();
};

describe('early archive', () => {
  it('takes the mail out of the inbox at once', async () => {
    expect((await archiveEarly()).mailbox.getInboxIds()).toEqual([]);
  });

  it('moves nothing unverified to Trash', async () => {
    expect((await archiveEarly()).mailbox.getTrashIds()).toEqual([]);
  });

  it.each(['archive', 'delete'])(
    'ends %s with the mailbox of the default path',
    async type => {
      const app = await archiveEarly(type);
      await waitForIdleQueue(app);
      expect(app.mailbox.getLabelsById()).toEqual(
        await getDefaultPathLabels(type),
      );
    },
  );

  it.each(['archive', 'delete'])(
    'ends %s the same way after a restart halfway',
    async type => {
      const app = await archiveEarly(type);
      await app.advanceUntil(() => getLastAction(app).movedCount > 0);
      await app.restart();
      await waitForIdleQueue(app);
      expect(app.mailbox.getLabelsById()).toEqual(
        await getDefaultPathLabels(type),
      );
    },
  );

  it('is reported only after Gmail has confirmed it', async () => {
    const app = await startScannedRuntime({
      messages,
      settings: { earlyArchive: 'on' },
    });
    app.google.faults.add({
      kind: 'connectionDropped',
      method: 'messages.batchModify',
    });
    await startAction(app, 'archive');
    await app.advanceBy(1000);
    expect(getLastAction(app).isArchivedEarly).toBe(false);
  });

  it('is reversed by undo', async () => {
    const app = await archiveEarly();
    await completeUndo(app);
    expect(app.mailbox.getInboxIds()).toHaveLength(241);
  });

  it('is reversed when verification fails', async () => {
    const app = await archiveEarly();
    app.google.faults.add({ kind: 'serverError', method: 'messages.get' });
    await waitForIdleQueue(app);
    expect(app.mailbox.getInboxIds()).toHaveLength(241);
  });

  it('is reversed before the account is removed', async () => {
    const app = await archiveEarly();
    await app.advanceUntilSettled(
      app.store.dispatch(removeAccount(getLastAction(app).accountId)),
    );
    expect(app.mailbox.getInboxIds()).toHaveLength(241);
  });

  it('is reversed before the game data is reset', async () => {
    const app = await archiveEarly();
    await app.advanceUntilSettled(app.store.dispatch(resetGameData()));
    await app.advanceBy(120_000);
    expect(app.mailbox.getInboxIds()).toHaveLength(241);
  });

  it('reports a Gmail error while it keeps trying to put mail back', async () => {
    const app = await archiveEarly();
    app.google.faults.add({ kind: 'forbidden' });
    await app.advanceUntil(() => getLastAction(app).failure);
    expect(getLastAction(app)).toMatchObject({
      state: 'pending',
      failure: 'forbidden',
    });
  });

  it('does not prevent a forced reset', async () => {
    const app = await archiveEarly();
    app.google.faults.add({ kind: 'forbidden' });
    await app.advanceUntilSettled(app.store.dispatch(resetGameData(true)));
    expect(getActions(app)).toEqual([]);
  });

  it('prevents a reset while it cannot be reversed', async () => {
    const app = await archiveEarly();
    app.network.setOnline(false);
    const reset = app.advanceUntilSettled(app.store.dispatch(resetGameData()));
    await expect(reset).resolves.toBe('mailNotRestored');
    expect(getActions(app)).toHaveLength(1);
  });
});
