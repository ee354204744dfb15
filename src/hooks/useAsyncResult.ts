import { useCallback, useEffect, useState } from 'react';

export interface AsyncResult<Value> {
  /** The last value loaded; undefined before the first one. */
  value: Value | undefined;
  hasFailed: boolean;
  reload(): void;
}

/** Calls `loadValue` on mount and whenever its identity changes. */
export const useAsyncResult = <Value>(
  loadValue: () => Promise<Value>,
): AsyncResult<Value> => {
  const [value, setValue] = useState<Value>();
  const [hasFailed, setHasFailed] = useState(false);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setHasFailed(false);
    loadValue().then(
      result => isCurrent && setValue(result),
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, loadCount]);

  const reload = useCallback(() => setLoadCount(count => count + 1), []);
  return { value, hasFailed, reload };
};
