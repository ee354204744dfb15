import type { RuntimeDependencies } from '../services/AppDependencies';
import { createRuntime, type Runtime } from './createRuntime';

export type RuntimeLoader = () => Promise<Runtime>;

/**
 * The views and the background task share one runtime, so there is never a
 * second store or queue. A load that failed can be repeated.
 */
export const createRuntimeLoader = (
  dependencies: RuntimeDependencies,
): RuntimeLoader => {
  let runtime: Promise<Runtime> | null = null;
  return () => {
    runtime ??= createRuntime(dependencies).catch((error: unknown) => {
      runtime = null;
      throw error;
    });
    return runtime;
  };
};
