import { useEffect, useState } from 'react';
import type { Runtime } from '../runtime/createRuntime';
import type { RuntimeLoader } from '../runtime/createRuntimeLoader';
import { useTimeout } from './useTimeout';

const SLOW_LOAD_THRESHOLD_MS = 5000;

export type LoadStatus = 'loading' | 'slow' | 'failed';

interface LoadState {
  runtime: Runtime | null;
  /** Meaningful while `runtime` is null. */
  status: LoadStatus;
  retryLoad: () => void;
}

export const useRuntimeLoader = (loadRuntime: RuntimeLoader): LoadState => {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [status, setStatus] = useState<LoadStatus>('loading');
  const isLoading = runtime === null && status === 'loading';

  useEffect(() => {
    if (isLoading) {
      loadRuntime().then(setRuntime, () => setStatus('failed'));
    }
  }, [isLoading, loadRuntime]);
  useTimeout(
    () => setStatus('slow'),
    isLoading ? SLOW_LOAD_THRESHOLD_MS : null,
  );

  return { runtime, status, retryLoad: () => setStatus('loading') };
};
