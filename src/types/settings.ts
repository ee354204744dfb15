import type { Mode } from './deck';
import type { TimeOfDay } from './nativeViews';

export interface Settings {
  /** The mode that the user chose; an automatic switch does not change it. */
  mode: Mode;
  showsAllInSolo: boolean;
  earlyArchive: 'unasked' | 'on' | 'off';
  isHapticsEnabled: boolean;
  isUsageReportingEnabled: boolean;
  isCrashReportingEnabled: boolean;
  isReminderEnabled: boolean;
  reminderTime: TimeOfDay;
}
