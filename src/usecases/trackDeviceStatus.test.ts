import {
  buildShopMail,
  getTopCard,
  startScannedRuntime,
  waitForScan,
} from '../../test/queueHelpers';

it('lists the inbox again on a return to the foreground', async () => {
  const app = await startScannedRuntime({ messages: [] });
  app.appState.setForeground(false);
  app.mailbox.deliverMail(buildShopMail(3));
  app.appState.setForeground(true);
  await waitForScan(app);
  expect(getTopCard(app).messageIds).toHaveLength(3);
});
