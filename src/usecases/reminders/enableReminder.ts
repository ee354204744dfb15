import { settingsChanged } from '../../store/slices/settingsSlice';
import type { AppThunk } from '../AppThunk';

/** Resolves to false, and leaves the reminder off, if permission is denied. */
export const enableReminder =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { reminders }) => {
    const isGranted = await reminders.requestPermission();
    dispatch(settingsChanged({ isReminderEnabled: isGranted }));
    return isGranted;
  };
