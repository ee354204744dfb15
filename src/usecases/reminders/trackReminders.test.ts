import { createTestRuntime } from '../../../test/createTestRuntime';
import { listReminderTimes } from './listReminderTimes';

// Jest gives each test file a copy of `process.env`, which `Date` does not read.
const { env } = process.getBuiltinModule('node:process');
const { timeZone: systemTimeZone } = Intl.DateTimeFormat().resolvedOptions();

afterEach(() => {
  env.TZ = systemTimeZone;
});

const listClockTimes = (timestamps, timeZone) => [
  ...new Set(
    timestamps.map(timestampMs =>
      new Date(timestampMs).toLocaleTimeString('sv-SE', { timeZone }),
    ),
  ),
];

it('keeps the local time after a time-zone change', async () => {
  env.TZ = 'Europe/Lisbon';
  const app = await createTestRuntime({
    settings: { isReminderEnabled: true },
  });
  app.appState.setForeground(false);
  await app.advanceBy(1000);

  env.TZ = 'America/New_York';
  await app.advanceUntilSettled(app.backgroundTasks.runTask());
  await app.advanceBy(1000);

  const timestamps = app.reminders.scheduledReminders.map(
    ({ timestampMs }) => timestampMs,
  );
  expect(listClockTimes(timestamps, 'America/New_York')).toEqual(['19:30:00']);
});

it.each(['2027-03-20', '2027-10-20'])(
  'keeps the local time across the clock change after %s',
  date => {
    env.TZ = 'Europe/Berlin';
    const timestamps = listReminderTimes(
      { hour: 8, minute: 0 },
      Date.parse(date),
      null,
    );
    expect(listClockTimes(timestamps, 'Europe/Berlin')).toEqual(['08:00:00']);
  },
);
