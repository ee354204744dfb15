import {
  buildShopMail,
  completeAction,
  completeUndo,
  startAction,
  startScannedRuntime,
  waitForScan,
} from '../../test/queueHelpers';
import { selectInboxZeroCount } from '../store/selectors/gameSelectors';
import { inboxQuerySelected } from '../store/slices/inboxSlice';
import { rescanInbox } from '../usecases/rescanInbox';

const getCount = app => selectInboxZeroCount(app.store.getState());

const emptyInbox = async (type = 'archive') => {
  const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
  await completeAction(app, type);
  await app.advanceBy(2000);
  return app;
};

describe('the inbox-zero count', () => {
  it.each(['archive', 'keep'])(
    'rises when %s clears the last card',
    async type => {
      expect(getCount(await emptyInbox(type))).toBe(1);
    },
  );

  it('waits for the last pending action', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(80)] });
    await startAction(app, 'archive');
    await app.advanceBy(5000);
    expect(getCount(app)).toBe(0);
  });

  it('does not rise on Rescan', async () => {
    const app = await emptyInbox();
    app.store.dispatch(rescanInbox());
    await waitForScan(app);
    expect(getCount(app)).toBe(1);
  });

  it('does not rise on a restart', async () => {
    const app = await emptyInbox();
    await app.restart();
    await waitForScan(app);
    expect(getCount(app)).toBe(1);
  });

  it('does not rise when the last action is undone and repeated', async () => {
    const app = await emptyInbox('keep');
    await completeUndo(app);
    await completeAction(app, 'keep');
    await app.advanceBy(2000);
    expect(getCount(app)).toBe(1);
  });

  it('rises again when new mail is cleared', async () => {
    const app = await emptyInbox();
    app.mailbox.deliverMail(buildShopMail(2));
    app.store.dispatch(rescanInbox());
    await waitForScan(app);
    await completeAction(app, 'delete');
    await app.advanceBy(2000);
    expect(getCount(app)).toBe(2);
  });

  it('does not rise for an inbox that was empty from the start', async () => {
    expect(getCount(await startScannedRuntime({ messages: [] }))).toBe(0);
  });

  it('does not rise when the last action fails', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
    app.google.faults.add({
      kind: 'forbidden',
      method: 'messages.batchModify',
    });
    await completeAction(app, 'archive');
    expect(getCount(app)).toBe(0);
  });

  it('does not rise for an emptied filter', async () => {
    const app = await startScannedRuntime({
      messages: [
        buildShopMail(3, { labelIds: ['INBOX', 'UNREAD'] }),
        buildShopMail(3),
      ],
    });
    app.store.dispatch(inboxQuerySelected('unread'));
    await waitForScan(app);
    await completeAction(app, 'archive');
    app.store.dispatch(inboxQuerySelected('everything'));
    await waitForScan(app);
    expect(getCount(app)).toBe(0);
  });
});
