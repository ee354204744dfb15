import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
  type Trigger,
} from '@notifee/react-native';
import { createSystemClock } from './ClockService';
import { createReminderService } from './ReminderService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW_MS = 1000;
const service = createReminderService({
  ...createSystemClock(),
  now: () => NOW_MS,
});

let triggers: Trigger[] = [];

jest.mocked(notifee.cancelTriggerNotifications).mockImplementation(async () => {
  triggers = [];
});
jest
  .mocked(notifee.createTriggerNotification)
  .mockImplementation(async (_notification, trigger) =>
    String(triggers.push(trigger)),
  );

const replaceReminders = (...timestampsMs: number[]) =>
  service.replaceReminders(
    timestampsMs.map(timestampMs => ({
      timestampMs,
      title: 'Title',
      body: 'Body',
    })),
    'Daily reminder',
  );

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
] as const)('maps the permission status %s to %s', async (status, expected) => {
  jest.mocked(notifee.requestPermission).mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  } as NotificationSettings);

  expect(await service.requestPermission()).toBe(expected);
});

test('schedules a one-shot trigger that needs no exact alarm', async () => {
  await replaceReminders(2000);

  expect(triggers).toEqual([
    {
      type: TriggerType.TIMESTAMP,
      timestamp: 2000,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  ]);
});

test('skips a reminder whose time has passed', async () => {
  await replaceReminders(NOW_MS, 2000);

  expect(triggers).toMatchObject([{ timestamp: 2000 }]);
});

test('cancels every reminder when given none', async () => {
  await replaceReminders(2000);
  await replaceReminders();

  expect(triggers).toEqual([]);
});

test('keeps only the last of two overlapping replacements', async () => {
  await Promise.all([replaceReminders(2000, 3000), replaceReminders(4000)]);

  expect(triggers).toMatchObject([{ timestamp: 4000 }]);
});

test('schedules again after a failed replacement', async () => {
  jest
    .mocked(notifee.createChannel)
    .mockRejectedValueOnce(new Error('Channel failure'));

  await Promise.allSettled([replaceReminders(2000), replaceReminders(3000)]);

  expect(triggers).toMatchObject([{ timestamp: 3000 }]);
});
