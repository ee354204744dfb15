import type { AuthApi } from '../api/AuthApi';
import type { AccessTokenSource, MailApi } from '../api/MailApi';
import type { ProfileApi } from '../api/ProfileApi';
import type { TelemetryApi } from '../api/TelemetryApi';
import type { UnsubscribeApi } from '../api/UnsubscribeApi';
import type { NativeViews } from '../types/nativeViews';
import type {
  AppStateService,
  BackgroundTaskService,
  Clock,
  HapticsService,
  KeychainService,
  KeyValueStorage,
  LinkService,
  NetworkService,
  ReminderService,
  SignInService,
  SplashService,
  UncaughtErrorService,
} from '../types/services';

export interface Apis {
  authApi: AuthApi;
  profileApi: ProfileApi;
  telemetryApi: TelemetryApi;
  unsubscribeApi: UnsubscribeApi;
  createMailApi(tokenSource: AccessTokenSource): MailApi;
}

/** Everything outside the app that its logic uses. */
export interface RuntimeDependencies extends Apis {
  appVersion: string;
  platform: 'android' | 'ios';
  clock: Clock;
  generateId(): string;
  /** Returns a number in [0, 1). */
  getRandomNumber(): number;
  storage: KeyValueStorage;
  keychain: KeychainService;
  signIn: SignInService;
  network: NetworkService;
  appState: AppStateService;
  haptics: HapticsService;
  reminders: ReminderService;
  links: LinkService;
  backgroundTasks: BackgroundTaskService;
  uncaughtErrors: UncaughtErrorService;
  splash: SplashService;
}

/** Each entry point builds one and passes it to the app. */
export interface AppDependencies extends RuntimeDependencies {
  views: NativeViews;
}
