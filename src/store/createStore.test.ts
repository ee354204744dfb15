import {
  buildShopMail,
  completeAction,
  getActions,
  getTopCard,
  startAction,
  startScannedRuntime,
} from '../../test/queueHelpers';
import { selectPoints } from './selectors/gameSelectors';
import { settingsChanged } from './slices/settingsSlice';

const STATE_KEY = 'persist:root';

const startShopRuntime = () =>
  startScannedRuntime({ messages: [buildShopMail(12)] });

const storeOneAction = async () => {
  const app = await startShopRuntime();
  await completeAction(app, 'archive');
  return app;
};

describe('reading the stored state', () => {
  it('overwrites nothing after a failure', async () => {
    const app = await storeOneAction();
    const storedValues = new Map(app.storage.values);
    app.storage.failingReads = true;
    await expect(app.restart()).rejects.toMatchObject({ kind: 'storage' });
    await app.advanceBy(60_000);
    expect(app.storage.values).toEqual(storedValues);
  });

  it('waits for a slow read', async () => {
    const app = await storeOneAction();
    app.storage.readDelayMs = 10_000;
    await app.restart();
    expect(selectPoints(app.store.getState())).toBe(24);
  });

  it('gives up on a read that hangs', async () => {
    const app = await storeOneAction();
    app.storage.readDelayMs = 3_600_000;
    await expect(app.restart()).rejects.toMatchObject({ kind: 'storage' });
  });

  it.each([
    ['is not JSON', value => value.slice(0, -9)],
    [
      'has a newer version',
      value => value.replace('\\"version\\":1', '\\"version\\":99'),
    ],
  ])('refuses and keeps a value that %s', async (_, corruptValue) => {
    const app = await storeOneAction();
    const value = corruptValue(app.storage.values.get(STATE_KEY));
    app.storage.values.set(STATE_KEY, value);
    await expect(app.restart()).rejects.toThrow();
    expect(app.storage.values.get(STATE_KEY)).toBe(value);
  });
});

describe.each([
  ['row', key => key === STATE_KEY],
  ['message ids', key => key !== STATE_KEY],
])('an action whose %s cannot be stored', (_, failingWrites) => {
  const submitUnstoredAction = async () => {
    const app = await startShopRuntime();
    app.storage.failingWrites = failingWrites;
    await startAction(app, 'delete');
    app.storage.failingWrites = false;
    await app.advanceBy(60_000);
    return app;
  };

  it('changes no mail', async () => {
    expect((await submitUnstoredAction()).mailbox.getInboxIds()).toHaveLength(
      12,
    );
  });

  it('leaves no history row', async () => {
    expect(getActions(await submitUnstoredAction())).toEqual([]);
  });

  it('returns its card', async () => {
    expect(getTopCard(await submitUnstoredAction()).messageIds).toHaveLength(
      12,
    );
  });
});

it('repeats a failed write when the storage works again', async () => {
  const app = await startShopRuntime();
  app.storage.failingWrites = true;
  app.store.dispatch(settingsChanged({ isHapticsEnabled: false }));
  await app.advanceBy(20_000);
  app.storage.failingWrites = false;
  await app.advanceBy(10_000);
  await app.restart();
  expect(app.store.getState().settings.isHapticsEnabled).toBe(false);
});
