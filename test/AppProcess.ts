import type { Clock, RemoveListener } from '../src/types/services';

/**
 * One run of the app. After `kill`, as in a killed app, no call reaches a
 * service, no pending call returns, and no timer or listener fires.
 */
export class AppProcess {
  readonly clock: Clock;
  private isAlive = true;
  private readonly cleanups = new Set<() => void>();

  constructor(clock: Clock) {
    this.clock = {
      now: () => clock.now(),
      setTimer: (callback, delayMs) => {
        const cancelTimer = this.registerCleanup(
          clock.setTimer(() => {
            cancelTimer();
            callback();
          }, delayMs),
        );
        return cancelTimer;
      },
    };
  }

  kill(): void {
    this.isAlive = false;
    this.cleanups.forEach(cleanUp => cleanUp());
  }

  /** Runs `cleanUp` at the kill, unless the returned function has run it. */
  registerCleanup(cleanUp: () => void): RemoveListener {
    const runCleanup = (): void => {
      this.cleanups.delete(runCleanup);
      cleanUp();
    };
    this.cleanups.add(runCleanup);
    if (!this.isAlive) {
      runCleanup();
    }
    return runCleanup;
  }

  async runWhileAlive<Result>(call: () => Promise<Result>): Promise<Result> {
    if (!this.isAlive) {
      return suspendForever();
    }
    return call().finally(() => (this.isAlive ? null : suspendForever()));
  }

  /** Passes every method of `service`, all asynchronous, through `runWhileAlive`. */
  bindService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) => {
        const member: unknown = Reflect.get(target, name);
        return typeof member === 'function'
          ? (...parameters: unknown[]) =>
              this.runWhileAlive(() => member.apply(target, parameters))
          : member;
      },
    });
  }
}

const suspendForever = (): Promise<never> => new Promise(() => {});
