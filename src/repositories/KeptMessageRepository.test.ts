import {
  buildShopMail,
  completeAction,
  getTopCard,
  startScannedRuntime,
  waitForScan,
} from '../../test/queueHelpers';
import { FakeStorage } from '../../test/services/FakeStorage';
import { KeptMessageRepository } from './KeptMessageRepository';

const DAY_MS = 86_400_000;

const restartAfterKeep = async dayCount => {
  const app = await startScannedRuntime({ messages: [buildShopMail(1500)] });
  await completeAction(app, 'keep');
  app.kill();
  await app.advanceBy(dayCount * DAY_MS);
  await app.restart();
  await waitForScan(app);
  return app;
};

describe('kept messages', () => {
  it('stay off the cards for 29 days', async () => {
    expect(getTopCard(await restartAfterKeep(29))).toBeUndefined();
  });

  it('return after 30 days', async () => {
    expect(getTopCard(await restartAfterKeep(30)).messageIds).toHaveLength(
      1500,
    );
  });

  it('take the storage space of expired records', async () => {
    let nowMs = 0;
    const storage = new FakeStorage();
    const repository = new KeptMessageRepository(
      storage,
      { now: () => nowMs },
      'account',
    );
    const buildIds = prefix =>
      Array.from({ length: 1000 }, (_, index) => prefix + index);
    await repository.addRecords(buildIds('old'), nowMs);
    nowMs = 31 * DAY_MS;
    await repository.addRecords(buildIds('new'), nowMs);
    expect(storage.values.size).toBe(1);
  });
});
