import {
  buildShopMail,
  getActions,
  getTopCard,
  startScannedRuntime,
  waitForIdleQueue,
} from '../../../test/queueHelpers';
import { unsubscribeFromSender } from '../../usecases/unsubscribe/unsubscribeFromSender';

it('discards an action whose row was stored without its ledger', async () => {
  const app = await startScannedRuntime({ messages: [buildShopMail(12)] });
  app.storage.writeDelayMs = 10;
  app.storage.failingWrites = key => key.includes('/ledger/');
  void app.store.dispatch(unsubscribeFromSender(getTopCard(app)));
  await app.advanceBy(app.storage.writeDelayMs);
  app.storage.failingWrites = false;
  await app.restart();
  await waitForIdleQueue(app);
  expect(getActions(app)).toEqual([]);
  expect(app.mailbox.filters).toEqual([]);
});
