import {
  createVirtualClock,
  type VirtualClock,
} from '../dev/fakeGoogle/virtualClock';
import { TestRuntime, type TestRuntimeOptions } from './TestRuntime';

/**
 * Starts the real store, scanner, queue and API clients against fake Google.
 * It needs neither React Native nor Jest, so benchmarks use it too.
 */
export const createTestRuntime = async ({
  clock = createVirtualClock(),
  ...options
}: TestRuntimeOptions & {
  clock?: VirtualClock;
} = {}): Promise<TestRuntime> => {
  const app = new TestRuntime(clock, options);
  await app.setUp(options);
  await app.loadRuntime();
  return app;
};
