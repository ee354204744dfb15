import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  completeUndo,
  getTopCard,
  waitForIdleQueue,
  waitForScan,
} from '../../../test/queueHelpers';
import { loadBlockedSenders } from '../../usecases/blockedSenders/loadBlockedSenders';
import { loadOlderHistory } from '../../usecases/loadOlderHistory';
import { rootReducer } from '../rootReducer';
import { selectHistoryRows } from '../selectors/historySelectors';
import { STORAGE_VERSION } from './migrations';

const VERSIONS = Array.from(
  { length: STORAGE_VERSION },
  (_, index) => index + 1,
);

const listKeyPaths = (value, prefix = '') =>
  value?.constructor === Object
    ? Object.entries(value).flatMap(([key, child]) => [
        prefix + key,
        ...listKeyPaths(child, `${prefix}${key}.`),
      ])
    : [];

// Each fixture holds the same player: an archive on a history page, a keep, an
// unsubscribe, and a delete whose request has not been acknowledged.
describe.each(VERSIONS)('data stored in format %i', version => {
  const openFixture = async () => {
    const {
      account,
      values,
    } = require(`../../../test/fixtures/storage/version${version}.json`);
    const app = await createTestRuntime({
      accounts: [account],
      beforeLaunch: ({ storage }) => storage.setMany(values),
    });
    await app.store.dispatch(loadOlderHistory());
    await waitForIdleQueue(app);
    return app;
  };

  it('has every field of the current state', async () => {
    const { store } = await openFixture();
    const initialState = rootReducer(undefined, { type: 'test/initialized' });
    expect(listKeyPaths(store.getState())).toEqual(
      expect.arrayContaining(listKeyPaths(initialState)),
    );
  });

  it('keeps the game and the settings', async () => {
    expect((await openFixture()).store.getState()).toMatchObject({
      game: { totals: { points: 63 }, streak: { currentStreak: 1 } },
      settings: { isHapticsEnabled: false },
    });
  });

  it('keeps the history', async () => {
    const rows = selectHistoryRows((await openFixture()).store.getState());
    expect(rows.map(({ type }) => type)).toEqual([
      'delete',
      'unsubscribe',
      'keep',
      'archive',
    ]);
  });

  it('resumes the pending action', async () => {
    expect((await openFixture()).mailbox.getTrashIds()).toHaveLength(6);
  });

  it('can undo the oldest action', async () => {
    const app = await openFixture();
    await completeUndo(app, selectHistoryRows(app.store.getState()).at(-1));
    expect(app.mailbox.getInboxIds('news@shop.example')).toHaveLength(12);
  });

  it('keeps kept messages off the cards', async () => {
    const app = await openFixture();
    await waitForScan(app);
    expect(getTopCard(app)).toBeUndefined();
  });

  it('keeps the blocked senders', async () => {
    const { store } = await openFixture();
    expect(await store.dispatch(loadBlockedSenders())).toMatchObject([
      { senderName: 'Forum' },
    ]);
  });
});
