import {
  GoogleState,
  type AccountSpec,
  type FakeGoogleOptions,
} from '../dev/fakeGoogle/GoogleState';
import type { Mailbox } from '../dev/fakeGoogle/mailbox/Mailbox';
import type { MessageSpec } from '../dev/fakeGoogle/mailbox/types';
import type { VirtualClock } from '../dev/fakeGoogle/virtualClock';
import type { Runtime } from '../src/runtime/createRuntime';
import {
  createRuntimeLoader,
  type RuntimeLoader,
} from '../src/runtime/createRuntimeLoader';
import { runBackgroundTask } from '../src/runtime/runBackgroundTask';
import type { RuntimeDependencies } from '../src/services/AppDependencies';
import { connectAccount } from '../src/usecases/connectAccount';
import { TestDevice } from './TestDevice';
import {
  writeStoredState,
  type StoredStateOverrides,
} from './writeStoredState';

const DEFAULT_EMAIL = 'owner@example.com';
const DEFAULT_TIMEOUT_MS = 600_000;

export interface TestRuntimeOptions
  extends StoredStateOverrides,
    Pick<FakeGoogleOptions, 'latencyMs' | 'isQuotaEnforced'> {
  /** The mailbox of the only account, owner@example.com. */
  messages?: MessageSpec[];
  /** Replaces `messages`. Only the first account is signed in. */
  accounts?: AccountSpec[];
  /** Defaults to true. */
  isSignedIn?: boolean;
  /** With false, the app starts cold and offline after its sign-in. */
  isOnline?: boolean;
  seed?: number;
  /** Runs before the first launch: add faults, set switches, fill the storage. */
  beforeLaunch?: (device: TestDevice) => unknown;
}

interface Launch {
  dependencies: RuntimeDependencies;
  loadRuntime: RuntimeLoader;
}

/** The app without its screens, on a device whose time moves only on request. */
export class TestRuntime extends TestDevice {
  readonly clock: VirtualClock;
  /** The address of the first account. */
  readonly email: string;
  protected launch: Launch;
  private loadedRuntime: Runtime | null = null;

  constructor(clock: VirtualClock, options: TestRuntimeOptions) {
    const { latencyMs, isQuotaEnforced, messages, seed = 1 } = options;
    super(new GoogleState({ clock, latencyMs, isQuotaEnforced }), seed);
    const { accounts = [{ email: DEFAULT_EMAIL, messages }] } = options;
    accounts.forEach(account => this.google.addAccount(account));
    this.clock = clock;
    this.email = accounts[0]?.email ?? DEFAULT_EMAIL;
    this.signIn.selectedEmail = this.email;
    this.launch = this.createLaunch();
  }

  /** A restart replaces it, and its store. */
  get runtime(): Runtime {
    if (!this.loadedRuntime) {
      throw new Error('The runtime has not loaded');
    }
    return this.loadedRuntime;
  }

  get store(): Runtime['store'] {
    return this.runtime.store;
  }

  /** The mailbox of the first account. */
  get mailbox(): Mailbox {
    return this.google.getMailbox(this.email);
  }

  advanceBy(durationMs: number): Promise<void> {
    return this.clock.advanceBy(durationMs);
  }

  advanceUntil(
    isDone: () => unknown,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<void> {
    return this.clock.advanceUntil(() => Boolean(isDone()), timeoutMs);
  }

  /** Advances the clock until `promise` settles, and returns its outcome. */
  async advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = (): void => {
      isSettled = true;
    };
    promise.then(markSettled, markSettled);
    await this.advanceUntil(() => isSettled);
    return promise;
  }

  /** Runs `change`, then the work that needs no time to pass. */
  async applyChange(change: () => unknown): Promise<void> {
    change();
    await this.advanceBy(0);
  }

  /** Signs in as `email` through the real use case. */
  async connectAccount(email: string): Promise<void> {
    this.signIn.selectedEmail = email;
    const result = await this.advanceUntilSettled(
      this.store.dispatch(connectAccount()),
    );
    if (result !== 'connected') {
      throw new Error(`Sign-in as ${email} ended with result "${result}"`);
    }
  }

  /** Ends the app without warning. Only stored data survives. */
  kill(): void {
    this.killProcess();
    this.loadedRuntime?.stop();
    this.loadedRuntime = null;
  }

  /** Rejects, as the runtime does, when the stored data cannot be read. */
  async restart(): Promise<void> {
    this.relaunch();
    await this.loadRuntime();
  }

  async setUp(options: TestRuntimeOptions): Promise<void> {
    const { isSignedIn = true, isOnline = true } = options;
    await writeStoredState(this.storage, options);
    await options.beforeLaunch?.(this);
    if (isSignedIn) {
      await this.loadRuntime();
      await this.connectAccount(this.email);
    }
    if (!isOnline) {
      this.relaunch();
      this.network.setOnline(false);
    }
  }

  protected relaunch(): void {
    this.kill();
    this.launch = this.createLaunch();
  }

  async loadRuntime(): Promise<void> {
    await this.advanceUntilSettled(this.launch.loadRuntime());
  }

  private createLaunch(): Launch {
    const dependencies = this.startProcess();
    const runtimeLoader = createRuntimeLoader(dependencies);
    const loadRuntime: RuntimeLoader = async () => {
      this.loadedRuntime = await runtimeLoader();
      return this.loadedRuntime;
    };
    this.backgroundTasks.registerTask(signal =>
      runBackgroundTask(loadRuntime, signal),
    );
    return { dependencies, loadRuntime };
  }
}
