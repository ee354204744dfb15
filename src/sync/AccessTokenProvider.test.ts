import {
  buildShopMail,
  completeAction,
  getLastAction,
  startAction,
  startScannedRuntime,
  waitForIdleQueue,
  waitForScan,
} from '../../test/queueHelpers';
import { selectAccounts } from '../store/selectors/accountSelectors';
import { selectConnectionProblem } from '../store/selectors/statusSelectors';
import { connectAccount } from '../usecases/connectAccount';

const accounts = [
  { email: 'home@example.com', messages: [buildShopMail(12)] },
  { email: 'work@example.com', messages: [buildShopMail(12)] },
];

const getProblem = app => selectConnectionProblem(app.store.getState());

const failRefreshDuringDelete = async failure => {
  const app = await startScannedRuntime({ accounts });
  app.google.expireAccessTokens(app.email);
  app.authApi.failure = failure;
  await startAction(app, 'delete');
  await app.advanceBy(5000);
  app.authApi.failure = null;
  return app;
};

describe('token refresh', () => {
  it('is requested once for concurrent Gmail calls', async () => {
    const app = await startScannedRuntime({ accounts });
    const refresh = jest.spyOn(app.authApi, 'refreshAccessToken');
    await app.restart();
    await waitForScan(app);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('replaces a token that Gmail rejects', async () => {
    const app = await startScannedRuntime({ accounts });
    app.google.expireAccessTokens(app.email);
    await completeAction(app, 'delete');
    expect(app.mailbox.getTrashIds()).toHaveLength(12);
  });

  it('asks for a reconnect after a refusal', async () => {
    expect(getProblem(await failRefreshDuringDelete('unauthorized'))).toBe(
      'reauthNeeded',
    );
  });

  it.each([
    'network',
    'timeout',
    'server_error',
    'rate_limited',
    'scope_denied',
  ])('keeps the account signed in after a %s failure', async failure => {
    expect(getProblem(await failRefreshDuringDelete(failure))).toBe(
      'serverUnreachable',
    );
  });

  it('asks for a reconnect when the keychain cannot be read', async () => {
    const app = await startScannedRuntime({ accounts });
    jest
      .spyOn(app.keychain, 'getSecret')
      .mockRejectedValue(new Error('Key invalidated'));
    await app.restart();
    await app.advanceBy(1000);
    expect(getProblem(app)).toBe('reauthNeeded');
  });

  it('resumes the queue by itself when the server is back', async () => {
    const app = await failRefreshDuringDelete('server_error');
    await waitForIdleQueue(app);
    expect(app.mailbox.getTrashIds()).toHaveLength(12);
  });
});

describe('a reconnect', () => {
  const reconnectAs = async email => {
    const app = await failRefreshDuringDelete('unauthorized');
    app.signIn.selectedEmail = email;
    await app.advanceUntilSettled(
      app.store.dispatch(connectAccount(getLastAction(app).accountId)),
    );
    await app.advanceBy(60_000);
    return app;
  };

  it('resumes the pending action', async () => {
    const app = await reconnectAs('home@example.com');
    expect(app.mailbox.getTrashIds()).toHaveLength(12);
  });

  it('as somebody else changes no mail', async () => {
    const app = await reconnectAs('work@example.com');
    expect(
      accounts.flatMap(({ email }) =>
        app.google.getMailbox(email).getTrashIds(),
      ),
    ).toEqual([]);
  });

  it('as somebody else adds that account and leaves the first disconnected', async () => {
    const app = await reconnectAs('work@example.com');
    expect(selectAccounts(app.store.getState())).toMatchObject([
      { email: 'home@example.com', status: 'reauth_needed' },
      { email: 'work@example.com', status: 'active' },
    ]);
  });
});
