import { act, render, type RenderResult } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../App';
import { createJestClock } from './createJestClock';
import { FAKE_VIEWS } from './fakeViews';
import { TestRuntime, type TestRuntimeOptions } from './TestRuntime';

/** Local time, so that calendar dates do not depend on the time zone. */
const DEFAULT_START_TIME = '2027-01-12T12:00:00';

interface RenderOptions extends TestRuntimeOptions {
  now?: string | number | Date;
}

class RenderedApp extends TestRuntime {
  /** How many times React has committed a render. */
  commitCount = 0;
  private view: RenderResult | null = null;

  async mount(): Promise<void> {
    const { dependencies, loadRuntime } = this.launch;
    this.view = render(
      <Profiler
        id="app"
        onRender={() => {
          this.commitCount += 1;
        }}
      >
        <App
          dependencies={{ ...dependencies, views: FAKE_VIEWS }}
          loadRuntime={loadRuntime}
        />
      </Profiler>,
    );
    await this.advanceBy(0);
  }

  override async applyChange(change: () => unknown): Promise<void> {
    await act(async () => {
      change();
    });
    await this.advanceBy(0);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.applyChange(() => this.network.setOnline(isOnline));
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.applyChange(() => this.appState.setForeground(isForeground));
  }

  override kill(): void {
    super.kill();
    this.view?.unmount();
    this.view = null;
  }

  /** `closedDurationMs` passes between the kill and the next launch. */
  override async restart(closedDurationMs = 0): Promise<void> {
    this.relaunch();
    jest.setSystemTime(Date.now() + closedDurationMs);
    await this.mount();
  }
}

let currentApp: RenderedApp | null = null;

afterEach(() => {
  currentApp?.kill();
  currentApp = null;
  jest.useRealTimers();
});

/** Renders the whole app. Without `latencyMs`, a small inbox is already scanned. */
export const renderApp = async ({
  now = DEFAULT_START_TIME,
  ...options
}: RenderOptions = {}): Promise<RenderedApp> => {
  currentApp = new RenderedApp(createJestClock(new Date(now)), options);
  await currentApp.setUp(options);
  await currentApp.mount();
  return currentApp;
};

export type { RenderedApp };
