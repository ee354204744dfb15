import { AxiosError, type AxiosAdapter } from 'axios';
import { createInProcessAdapter } from '../dev/fakeGoogle/createInProcessAdapter';
import type { GoogleState } from '../dev/fakeGoogle/GoogleState';
import { SeededRandom } from '../dev/mailboxes/SeededRandom';
import { createApis } from '../src/api/createApis';
import { GOOGLE_ENDPOINTS } from '../src/config/endpoints';
import type { RuntimeDependencies } from '../src/services/AppDependencies';
import { AppProcess } from './AppProcess';
import { FakeAuthApi } from './FakeAuthApi';
import type { ServerRequest } from './FakeServerApi';
import { FakeTelemetryApi } from './FakeTelemetryApi';
import { FakeHaptics, FakeLinks, FakeReminders } from './services/deviceOutput';
import {
  FakeAppState,
  FakeBackgroundTasks,
  FakeNetwork,
  FakeUncaughtErrors,
} from './services/deviceState';
import { FakeKeychain } from './services/FakeKeychain';
import { FakeSignIn } from './services/FakeSignIn';
import { FakeStorage } from './services/FakeStorage';

const ID_PREFIX = '00000000-0000-4000-8000-';

/** Everything that outlives a run of the app: the phone, our server and Google. */
export class TestDevice {
  readonly keychain = new FakeKeychain();
  readonly signIn = new FakeSignIn();
  readonly network = new FakeNetwork();
  readonly appState = new FakeAppState();
  readonly haptics = new FakeHaptics();
  readonly reminders = new FakeReminders();
  readonly links = new FakeLinks();
  readonly backgroundTasks = new FakeBackgroundTasks();
  readonly uncaughtErrors = new FakeUncaughtErrors();
  readonly google: GoogleState;
  readonly storage: FakeStorage;
  readonly authApi: FakeAuthApi;
  readonly telemetryApi = new FakeTelemetryApi(this.network);
  private readonly random: SeededRandom;
  private process: AppProcess;
  private idCount = 0;

  constructor(google: GoogleState, seed: number) {
    this.google = google;
    this.authApi = new FakeAuthApi(google, this.network);
    this.random = new SeededRandom(seed);
    this.process = new AppProcess(google.clock);
    // A slow write waits on the clock of its process, so a kill discards it.
    this.storage = new FakeStorage({
      now: () => google.clock.now(),
      setTimer: (callback, delayMs) =>
        this.process.clock.setTimer(callback, delayMs),
    });
  }

  /** Every request that the app sent to our server. */
  getServerRequests(): ServerRequest[] {
    return [...this.authApi.requests, ...this.telemetryApi.requests];
  }

  protected killProcess(): void {
    this.process.kill();
  }

  protected startProcess(): RuntimeDependencies {
    const process = new AppProcess(this.google.clock);
    this.process = process;
    return {
      ...createApis({
        ...GOOGLE_ENDPOINTS,
        serverUrl: 'https://server.invalid',
        adapter: config =>
          process.runWhileAlive(() => this.sendRequest(config)),
      }),
      authApi: process.bindService(this.authApi),
      telemetryApi: process.bindService(this.telemetryApi),
      appVersion: '1.0.0',
      platform: 'ios',
      clock: process.clock,
      generateId: () => this.generateId(),
      getRandomNumber: () => this.random.getNumber(),
      storage: process.bindService(this.storage),
      keychain: process.bindService(this.keychain),
      signIn: process.bindService(this.signIn),
      reminders: process.bindService(this.reminders),
      links: process.bindService(this.links),
      network: {
        addListener: listener =>
          process.registerCleanup(this.network.addListener(listener)),
      },
      appState: {
        addListener: listener =>
          process.registerCleanup(this.appState.addListener(listener)),
        isForeground: () => this.appState.isForeground(),
      },
      uncaughtErrors: {
        addListener: listener =>
          process.registerCleanup(this.uncaughtErrors.addListener(listener)),
      },
      backgroundTasks: this.backgroundTasks,
      haptics: this.haptics,
      splash: { hideSplash: () => {} },
    };
  }

  private readonly sendRequest: AxiosAdapter = async config => {
    if (!this.network.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return createInProcessAdapter(this.google)(config);
  };

  private generateId(): string {
    this.idCount += 1;
    return ID_PREFIX + String(this.idCount).padStart(12, '0');
  }
}
