import {
  buildShopMail,
  completeAction,
  completeUndo,
  getActions,
  startAction,
  startScannedRuntime,
} from '../../test/queueHelpers';
import {
  buildHistoryOptions,
  HISTORY_ACCOUNT,
} from '../../test/buildHistoryOptions';
import {
  selectHasOlderHistory,
  selectHistoryRows,
} from '../store/selectors/historySelectors';
import { loadOlderHistory } from '../usecases/loadOlderHistory';
import { removeAccount } from '../usecases/removeAccount';
import { resetGameData } from '../usecases/resetGameData';

const MEGABYTE = 1_000_000;

const sumLengths = accesses =>
  accesses.reduce((sum, { length }) => sum + length, 0);

const loadWholeHistory = async app => {
  while (selectHasOlderHistory(app.store.getState())) {
    await app.store.dispatch(loadOlderHistory());
  }
  return selectHistoryRows(app.store.getState());
};

describe('with 50,000 actions', () => {
  const startWithLongHistory = messageCount =>
    startScannedRuntime({
      ...buildHistoryOptions(50_000),
      accounts: [
        { ...HISTORY_ACCOUNT, messages: [buildShopMail(messageCount)] },
      ],
    });

  it('no stored value exceeds 1 MB after an action on 20,000 messages', async () => {
    const app = await startWithLongHistory(20_000);
    await completeAction(app, 'keep');
    expect(getActions(app).at(-1).messageCount).toBe(20_000);
    expect(
      Math.max(...app.storage.writes.map(({ length }) => length)),
    ).toBeLessThan(MEGABYTE);
  });

  it('start-up reads under 200 kB', async () => {
    const app = await startWithLongHistory(12);
    expect(sumLengths(app.storage.reads)).toBeLessThan(MEGABYTE / 5);
  });

  it('a swipe writes under 200 kB', async () => {
    const app = await startWithLongHistory(12);
    app.storage.writes.length = 0;
    await startAction(app, 'archive');
    expect(sumLengths(app.storage.writes)).toBeLessThan(MEGABYTE / 5);
  });
});

describe('after 130 swipes', () => {
  const archiveMessages = async () => {
    const app = await startScannedRuntime({
      latencyMs: 0,
      isQuotaEnforced: false,
      messages: [buildShopMail(130)],
      settings: { mode: 'solo', isSoloInclusive: true },
    });
    for (let index = 0; index < 130; index++) {
      await completeAction(app, 'archive');
      await app.advanceBy(1000);
    }
    await app.restart();
    return app;
  };

  it('the store holds only the newest page', async () => {
    expect(getActions(await archiveMessages())).toHaveLength(30);
  });

  it('History lists every action once, newest first', async () => {
    const rows = await loadWholeHistory(await archiveMessages());
    expect(rows.map(({ sequence }) => sequence)).toEqual(
      Array.from({ length: 130 }, (_, index) => 129 - index),
    );
  });

  it('the oldest action can be undone', async () => {
    const app = await archiveMessages();
    await completeUndo(app, (await loadWholeHistory(app)).at(-1));
    expect(app.mailbox.getInboxIds()).toHaveLength(1);
  });

  it('the undo of the oldest action is stored', async () => {
    const app = await archiveMessages();
    await completeUndo(app, (await loadWholeHistory(app)).at(-1));
    await app.restart();
    expect((await loadWholeHistory(app)).at(-1).state).toBe('undone');
  });

  it.each([
    ['Remove account', accountId => removeAccount(accountId)],
    ['Reset game data', () => resetGameData()],
  ])(
    '%s leaves no sender and no message id in storage',
    async (_, createThunk) => {
      const app = await archiveMessages();
      await app.advanceUntilSettled(
        app.store.dispatch(createThunk(getActions(app)[0].accountId)),
      );
      const storedText = [...app.storage.values.values()].join();
      const markers = ['shop.example', ...app.mailbox.getIds({})];
      expect(markers.filter(marker => storedText.includes(marker))).toEqual([]);
    },
  );
});
