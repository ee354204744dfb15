import type {
  AppStateService,
  BackgroundTaskService,
  NetworkService,
  RemoveListener,
  UncaughtErrorService,
} from '../../src/types/services';
import { ListenerSet } from './ListenerSet';

// Stand-ins through which a test sends system events to the app.

export class FakeNetwork
  extends ListenerSet<boolean>
  implements NetworkService
{
  isOnline = true;

  override addListener(listener: (isOnline: boolean) => void): RemoveListener {
    listener(this.isOnline);
    return super.addListener(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.notifyListeners(isOnline);
  }
}

export class FakeAppState
  extends ListenerSet<boolean>
  implements AppStateService
{
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isInForeground) {
      this.isInForeground = isForeground;
      this.notifyListeners(isForeground);
    }
  }
}

export class FakeUncaughtErrors
  extends ListenerSet<unknown, Promise<void>>
  implements UncaughtErrorService
{
  /** Resolves once every listener has handled `error`. */
  async emitError(error: unknown): Promise<void> {
    await Promise.all(this.notifyListeners(error));
  }
}

type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export class FakeBackgroundTasks implements BackgroundTaskService {
  private task?: BackgroundTask;

  registerTask(task: BackgroundTask): void {
    this.task = task;
  }

  /** Grants the app background time, until its task ends or `signal` aborts. */
  runTask(signal = new AbortController().signal): Promise<void> {
    if (!this.task) {
      throw new Error('The app has registered no background task');
    }
    return this.task(signal);
  }
}
