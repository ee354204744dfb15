import type { Mode } from './deck';
import type { TimeOfDay } from './nativeViews';

export interface Settings {
  /** The mode that the user chose; an automatic switch does not change it. */
  mode: Mode;
  /** SOLO also holds the mail of BULK senders. */
  isSoloInclusive: boolean;
  earlyArchive: 'unasked' | 'on' | 'off';
  isHapticsEnabled: boolean;
  isUsageReportingEnabled: boolean;
  isCrashReportingEnabled: boolean;
  isReminderEnabled: boolean;
  reminderTime: TimeOfDay;
}
