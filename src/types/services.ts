export type RemoveListener = () => void;

export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface KeychainService {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

export interface SignInService {
  /** Resolves to null when the user cancels or denies access. */
  requestAuthorization(
    loginHint?: string,
  ): Promise<{ code: string; codeVerifier: string } | null>;
}

export interface NetworkService {
  /** Reports the current state soon after the call, then each change. */
  addListener(listener: (isOnline: boolean) => void): RemoveListener;
}

export interface AppStateService {
  /** Reports changes only. The transient iOS `inactive` state is not one. */
  addListener(listener: (isForeground: boolean) => void): RemoveListener;
  isForeground(): boolean;
}

export type HapticEffect = 'tick' | 'impact' | 'success' | 'error';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export interface Reminder {
  timestampMs: number;
  title: string;
  body: string;
}

export interface ReminderService {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface BackgroundTaskService {
  /** Runs `task` when the system grants time; `signal` aborts when it ends. */
  registerTask(task: (signal: AbortSignal) => Promise<void>): void;
}

export interface UncaughtErrorService {
  /**
   * Reports uncaught errors and unhandled rejections. A fatal error ends the
   * app only after the listener's promise has settled.
   */
  addListener(listener: (error: unknown) => Promise<void>): RemoveListener;
}

export interface SplashService {
  hideSplash(): void;
}
