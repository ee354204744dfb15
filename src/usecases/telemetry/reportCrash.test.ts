import { createTestRuntime } from '../../../test/createTestRuntime';
import type { TestRuntime } from '../../../test/TestRuntime';
import type { CrashReport } from '../../api/TelemetryApi';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { AppError } from '../../types/failure';
import { recordEvent } from './recordEvent';
import { BATCH_INTERVAL_MS } from './scheduleTelemetry';

const startApp = (isCrashReportingEnabled = true) =>
  createTestRuntime({
    isSignedIn: false,
    settings: { isCrashReportingEnabled },
  });

const setCrashReporting = (
  app: TestRuntime,
  isCrashReportingEnabled: boolean,
) => {
  app.store.dispatch(settingsChanged({ isCrashReportingEnabled }));
};

const waitForReports = async (app: TestRuntime) => {
  await app.advanceBy(3 * BATCH_INTERVAL_MS);
  return app.telemetryApi.getAcceptedBodies('crash') as CrashReport[];
};

const waitForErrorClasses = async (app: TestRuntime) =>
  (await waitForReports(app)).map(report => report.errorClass);

describe('a crash report', () => {
  it('holds only the allowlisted fields', async () => {
    const app = await startApp();
    await app.connectAccount(app.email);
    const error = new TypeError('Your invoice');
    error.stack =
      'TypeError: Your invoice\n    at openCard (main.jsbundle:1:48)';

    await app.uncaughtErrors.emitError(error);

    expect(await waitForReports(app)).toEqual([
      {
        errorClass: 'TypeError',
        frames: [{ line: 1, column: 48 }],
        appVersion: '1.0.0',
        platform: 'ios',
        breadcrumbs: ['app_opened', 'account_connected'],
      },
    ]);
  });

  it('holds the 20 newest breadcrumbs', async () => {
    const app = await startApp();
    const events = Array(20).fill('keep_submitted');
    events.forEach(name => app.store.dispatch(recordEvent(name)));

    await app.uncaughtErrors.emitError(new Error());

    expect(await waitForReports(app)).toMatchObject([{ breadcrumbs: events }]);
  });

  it('of a fatal error is sent after the next launch', async () => {
    const app = await startApp();
    app.storage.writeDelayMs = 500;

    await app.advanceUntilSettled(
      app.uncaughtErrors.emitError(new TypeError()),
    );
    await app.restart();

    expect(await waitForErrorClasses(app)).toEqual(['TypeError']);
  });

  it('is sent even if it could not be stored', async () => {
    const app = await startApp();
    app.storage.failingWrites = true;

    await app.uncaughtErrors.emitError(new TypeError());

    expect(await waitForErrorClasses(app)).toEqual(['TypeError']);
  });

  it('stays queued while the server fails', async () => {
    const app = await startApp();
    app.telemetryApi.failure = 'server_error';
    await app.uncaughtErrors.emitError(new TypeError());
    await app.advanceBy(BATCH_INTERVAL_MS);

    app.telemetryApi.failure = null;

    expect(await waitForErrorClasses(app)).toEqual(['TypeError']);
  });

  it('that the server rejects does not block the next one', async () => {
    const app = await startApp();
    jest
      .spyOn(app.telemetryApi, 'sendCrashReport')
      .mockImplementationOnce(() =>
        Promise.reject(new AppError('invalid_request', 'Status 422')),
      );

    await app.uncaughtErrors.emitError(new TypeError());
    await app.uncaughtErrors.emitError(new RangeError());

    expect(await waitForErrorClasses(app)).toEqual(['RangeError']);
  });

  it('is dropped when ten are already queued', async () => {
    const app = await startApp();

    for (const error of [
      ...Array(10).fill(new TypeError()),
      new RangeError(),
    ]) {
      await app.uncaughtErrors.emitError(error);
    }

    expect(await waitForErrorClasses(app)).toEqual(Array(10).fill('TypeError'));
  });
});

describe('the crash report toggle', () => {
  it('collects no report and no breadcrumb while off', async () => {
    const app = await startApp(false);
    await app.uncaughtErrors.emitError(new TypeError());

    setCrashReporting(app, true);
    await app.uncaughtErrors.emitError(new RangeError());

    expect(await waitForReports(app)).toMatchObject([
      { errorClass: 'RangeError', breadcrumbs: [] },
    ]);
  });

  it('discards reports and breadcrumbs when turned off', async () => {
    const app = await startApp();
    await app.uncaughtErrors.emitError(new TypeError());

    setCrashReporting(app, false);
    setCrashReporting(app, true);
    await app.uncaughtErrors.emitError(new RangeError());

    expect(await waitForReports(app)).toMatchObject([
      { errorClass: 'RangeError', breadcrumbs: [] },
    ]);
  });

  it('stops the remaining reports when turned off during a send', async () => {
    const app = await startApp();
    const sendCrashReport = jest
      .spyOn(app.telemetryApi, 'sendCrashReport')
      .mockImplementation(async () => setCrashReporting(app, false));
    await app.uncaughtErrors.emitError(new TypeError());
    await app.uncaughtErrors.emitError(new RangeError());

    await app.advanceBy(BATCH_INTERVAL_MS);

    expect(sendCrashReport).toHaveBeenCalledTimes(1);
  });
});
