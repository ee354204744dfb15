import { selectPoints } from '../../src/store/selectors/gameSelectors';
import {
  selectHasOlderHistory,
  selectHistoryRows,
} from '../../src/store/selectors/historySelectors';
import { loadOlderHistory } from '../../src/usecases/loadOlderHistory';
import { createTestRuntime } from '../../test/createTestRuntime';
import { TEST_LOGINS } from '../mailboxes/testLogins';
import { writeVeteranPlayer } from './writeVeteranPlayer';

const startAsVeteran = () =>
  createTestRuntime({
    accounts: [{ email: TEST_LOGINS.small }],
    beforeLaunch: ({ storage, google }) =>
      writeVeteranPlayer(storage, google.clock.now()),
  });

test('the stored history adds up to a six-digit score', async () => {
  const { store } = await startAsVeteran();

  while (selectHasOlderHistory(store.getState())) {
    await store.dispatch(loadOlderHistory());
  }

  const historyPoints = selectHistoryRows(store.getState()).reduce(
    (total, row) => total + row.points,
    0,
  );
  expect(historyPoints).toBe(selectPoints(store.getState()));
  expect(historyPoints).toBeGreaterThanOrEqual(100000);
});

test('the history belongs to the small test login', async () => {
  const { store, google } = await startAsVeteran();

  const [newestRow] = selectHistoryRows(store.getState());

  expect(newestRow?.accountId).toBe(google.getAccount(TEST_LOGINS.small).id);
});
