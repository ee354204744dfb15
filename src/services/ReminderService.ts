import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type { NotificationSettings } from '@notifee/react-native';
import type { Clock, Reminder, ReminderService } from '../types/services';
import { Mutex } from '../utils/Mutex';

const CHANNEL_ID = 'daily-reminder';

const isAuthorized = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED ||
  authorizationStatus === AuthorizationStatus.PROVISIONAL;

const scheduleReminder = ({
  timestampMs,
  title,
  body,
}: Reminder): Promise<string> =>
  notifee.createTriggerNotification(
    {
      title,
      body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      // This alarm type fires in Doze and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );

export const createReminderService = (clock: Clock): ReminderService => {
  // Notifee warns about every background event that has no handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  const mutex = new Mutex();

  return {
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    replaceReminders: (reminders, channelName) => {
      const replaceTriggers = async (): Promise<void> => {
        await notifee.cancelTriggerNotifications();
        if (reminders.length === 0) {
          return;
        }
        await notifee.createChannel({
          id: CHANNEL_ID,
          name: channelName,
          sound: 'default',
        });
        for (const reminder of reminders) {
          // Notifee throws for a timestamp that has passed.
          if (reminder.timestampMs > clock.now()) {
            await scheduleReminder(reminder);
          }
        }
      };
      // Overlapping replacements would leave both sets of triggers scheduled.
      return mutex.runExclusive(replaceTriggers);
    },
  };
};
