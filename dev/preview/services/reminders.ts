import type { ReminderService } from '../../../src/types/services';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Shows reminders as browser notifications while the preview stays open. */
export const createBrowserReminders = (): ReminderService => {
  let timers: number[] = [];
  return {
    requestPermission: async () =>
      (await Notification.requestPermission()) === 'granted',
    hasPermission: async () => Notification.permission === 'granted',
    replaceReminders: async reminders => {
      timers.forEach(timer => window.clearTimeout(timer));
      timers = reminders.map(({ timestampMs, title, body }) =>
        window.setTimeout(
          () => new Notification(title, { body }),
          Math.min(timestampMs - Date.now(), MAX_TIMER_DELAY_MS),
        ),
      );
    },
  };
};
