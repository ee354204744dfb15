import { addDays } from 'date-fns/addDays';
import { formatLocalDate } from '../../game/calendar';
import type { TimeOfDay } from '../../types/nativeViews';

/** Android allows 50 scheduled notifications and iOS 64. */
const SCHEDULED_DAY_COUNT = 30;

/**
 * Returns the coming local occurrences of `time`, except on `lastActiveDate`. A
 * repeating trigger could neither skip a day nor follow a clock change.
 */
export const listReminderTimes = (
  time: TimeOfDay,
  nowMs: number,
  lastActiveDate: string | null,
): number[] =>
  Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    addDays(nowMs, dayOffset).setHours(time.hour, time.minute, 0, 0),
  ).filter(
    timestampMs =>
      timestampMs > nowMs && formatLocalDate(timestampMs) !== lastActiveDate,
  );
