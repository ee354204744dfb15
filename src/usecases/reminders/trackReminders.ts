import { formatLocalDate } from '../../game/calendar';
import { createI18n } from '../../i18n/createI18n';
import { selectStreak } from '../../store/selectors/gameSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import type { RemoveListener } from '../../types/services';
import { Mutex } from '../../utils/Mutex';
import type { AppThunk } from '../AppThunk';
import { listReminderTimes } from './listReminderTimes';

const scheduleReminders =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, reminders }) => {
    if (
      getState().settings.isReminderEnabled &&
      !(await reminders.hasPermission())
    ) {
      dispatch(settingsChanged({ isReminderEnabled: false }));
    }
    const { isReminderEnabled, reminderTime } = getState().settings;
    const { lastActiveDate } = selectStreak(getState());
    const timestamps = isReminderEnabled
      ? listReminderTimes(reminderTime, clock.now(), lastActiveDate)
      : [];
    const { t } = createI18n();
    await reminders.replaceReminders(
      timestamps.map(timestampMs => ({
        timestampMs,
        title: t('settings.reminder.notificationTitle'),
        body: t('settings.reminder.notificationBody'),
      })),
      t('settings.reminder.title'),
    );
  };

/**
 * Keeps the scheduled reminders current. A new day or time zone is noticed at
 * the next store change, which every foreground and background run causes.
 */
export const trackReminders =
  (): AppThunk<RemoveListener> =>
  (dispatch, getState, { clock, getSyncServices }) => {
    const mutex = new Mutex();
    let lastInputs = '';

    const checkInputs = (): void => {
      const state = getState();
      const inputs = JSON.stringify(
        state.settings.isReminderEnabled && [
          state.settings.reminderTime,
          selectStreak(state).lastActiveDate,
          // The permission can be withdrawn while the app is in the background.
          state.status.isForeground,
          formatLocalDate(clock.now()),
          new Date(clock.now()).getTimezoneOffset(),
        ],
      );
      if (inputs !== lastInputs) {
        lastInputs = inputs;
        void mutex.runExclusive(() => dispatch(scheduleReminders()));
      }
    };

    checkInputs();
    return getSyncServices().store.subscribe(checkInputs);
  };
