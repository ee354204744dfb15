import {
  buildShopMail,
  completeAction,
  completeUndo,
  startScannedRuntime,
} from '../../../test/queueHelpers';
import type { TestRuntime } from '../../../test/TestRuntime';
import type { UsageRequest } from '../../api/TelemetryApi';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { usageCounted } from '../../store/slices/telemetrySlice';
import { sleep } from '../../utils/sleep';
import { recordEvent } from './recordEvent';
import { BATCH_INTERVAL_MS } from './scheduleTelemetry';

const ONE_KEEP = { keep_submitted: 1 };

const startApp = (isUsageReportingEnabled = true) =>
  startScannedRuntime({
    messages: [buildShopMail(3), { from: 'digest@forum.example', count: 2 }],
    settings: { isUsageReportingEnabled },
  });

/** Starts the app and discards the counts of its launch. */
const startIdleApp = async () => {
  const app = await startApp();
  await app.advanceBy(BATCH_INTERVAL_MS);
  app.telemetryApi.requests.length = 0;
  return app;
};

const countKeep = (app: TestRuntime) =>
  app.store.dispatch(recordEvent('keep_submitted'));

const getBatches = (app: TestRuntime) =>
  (app.telemetryApi.getAcceptedBodies('usage') as UsageRequest[]).map(
    ({ counters }) =>
      Object.fromEntries(counters.map(({ name, value }) => [name, value])),
  );

const waitForBatches = async (app: TestRuntime) => {
  await app.advanceBy(3 * BATCH_INTERVAL_MS);
  return getBatches(app);
};

/** Leaves a batch of one Keep waiting for its response. */
const startSlowBatch = async (app: TestRuntime) => {
  const sendUsage = app.telemetryApi.sendUsage.bind(app.telemetryApi);
  app.telemetryApi.sendUsage = request =>
    sendUsage(request).then(() => sleep(app.clock, 5000));
  countKeep(app);
  await app.advanceBy(BATCH_INTERVAL_MS);
};

describe('usage counts', () => {
  it('include the launch and the sign-in', async () => {
    const app = await startApp();

    expect(await waitForBatches(app)).toEqual([
      { app_opened: 1 },
      { account_connected: 1 },
    ]);
  });

  it('go in one batch for a swipe and its undo', async () => {
    const app = await startIdleApp();

    await completeAction(app, 'archive');
    await completeUndo(app);

    expect(await waitForBatches(app)).toEqual([
      {
        archive_submitted: 1,
        action_done: 1,
        emails_cleaned: 3,
        action_undone: 1,
      },
    ]);
  });

  it('do not include kept mail as cleaned', async () => {
    const app = await startIdleApp();

    await completeAction(app, 'keep');

    expect(await waitForBatches(app)).toEqual([
      { keep_submitted: 1, action_done: 1 },
    ]);
  });

  it('are sent at once when the app enters the background', async () => {
    const app = await startIdleApp();
    countKeep(app);

    app.appState.setForeground(false);

    expect(getBatches(app)).toEqual([ONE_KEEP]);
  });

  it.each(['network', 'rate_limited', 'server_error'] as const)(
    'stay queued after a %s failure',
    async failure => {
      const app = await startIdleApp();
      app.telemetryApi.failure = failure;
      countKeep(app);
      await app.advanceBy(BATCH_INTERVAL_MS);

      app.telemetryApi.failure = null;

      expect(await waitForBatches(app)).toEqual([ONE_KEEP]);
    },
  );

  it('survive a restart', async () => {
    const app = await startIdleApp();
    countKeep(app);
    await app.advanceBy(100);

    await app.restart();

    expect(await waitForBatches(app)).toEqual([{ ...ONE_KEEP, app_opened: 1 }]);
  });

  it('made during a send go in the next batch', async () => {
    const app = await startIdleApp();
    await startSlowBatch(app);

    countKeep(app);

    expect(await waitForBatches(app)).toEqual([ONE_KEEP, ONE_KEEP]);
  });

  it('are not sent again while their request is in flight', async () => {
    const app = await startIdleApp();
    await startSlowBatch(app);

    app.appState.setForeground(false);

    expect(await waitForBatches(app)).toEqual([ONE_KEEP]);
  });

  it('that the server rejects do not block later ones', async () => {
    const app = await startIdleApp();
    app.telemetryApi.failure = 'invalid_request';
    app.store.dispatch(recordEvent('game_data_reset'));
    await app.advanceBy(BATCH_INTERVAL_MS);

    app.telemetryApi.failure = null;
    countKeep(app);

    expect(await waitForBatches(app)).toEqual([ONE_KEEP]);
  });

  it('stop at the value that the server accepts', async () => {
    const app = await startIdleApp();

    app.store.dispatch(
      usageCounted({ name: 'keep_submitted', value: 1_000_000 }),
    );
    countKeep(app);

    expect(await waitForBatches(app)).toEqual([{ keep_submitted: 1_000_000 }]);
  });

  it('are not collected while the toggle is off', async () => {
    const app = await startApp(false);
    await completeAction(app, 'archive');

    app.store.dispatch(settingsChanged({ isUsageReportingEnabled: true }));

    expect(await waitForBatches(app)).toEqual([]);
  });

  it('are discarded when the toggle is turned off', async () => {
    const app = await startIdleApp();
    countKeep(app);

    app.store.dispatch(settingsChanged({ isUsageReportingEnabled: false }));

    expect(await waitForBatches(app)).toEqual([]);
  });
});
