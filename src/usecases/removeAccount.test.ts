import {
  buildShopMail,
  startAction,
  startScannedRuntime,
} from '../../test/queueHelpers';
import { selectActiveAccountId } from '../store/selectors/accountSelectors';
import { removeAccount } from './removeAccount';

const removeActiveAccount = async app => {
  await app.advanceUntilSettled(
    app.store.dispatch(
      removeAccount(selectActiveAccountId(app.store.getState())),
    ),
  );
  await app.advanceBy(120_000);
};

const removeDuringOutage = async () => {
  const app = await startScannedRuntime({ messages: [] });
  app.authApi.failure = 'server_error';
  await removeActiveAccount(app);
  app.authApi.failure = null;
  return app;
};

const countRevocationsAfterRestart = async app => {
  await app.restart();
  await app.advanceBy(1000);
  return app.authApi.getAcceptedBodies('revoke').length;
};

describe('removeAccount', () => {
  it('revokes the grant once', async () => {
    const app = await startScannedRuntime({ messages: [] });
    await removeActiveAccount(app);
    expect(await countRevocationsAfterRestart(app)).toBe(1);
  });

  it('retries a failed revoke at the next start', async () => {
    expect(await countRevocationsAfterRestart(await removeDuringOutage())).toBe(
      1,
    );
  });

  it('drops a failed revoke when the account signs in again', async () => {
    const app = await removeDuringOutage();
    await app.connectAccount(app.email);
    expect(await countRevocationsAfterRestart(app)).toBe(0);
  });

  it('stops the account’s pending action', async () => {
    const app = await startScannedRuntime({ messages: [buildShopMail(80)] });
    await startAction(app, 'delete');
    await app.advanceBy(2000);
    await removeActiveAccount(app);
    expect(app.mailbox.getTrashIds()).toEqual([]);
  });
});
