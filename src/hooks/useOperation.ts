import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureKind, type FailureKind } from '../types/failure';

interface Operation {
  start(): void;
  isRunning: boolean;
  /** A sentence for the user, after the last run failed. */
  failureReason: string | null;
}

/** Tracks an operation that the user starts and waits for. */
export const useOperation = (runOperation: () => Promise<void>): Operation => {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<FailureKind | null>(null);
  return {
    start: () => {
      setIsRunning(true);
      setFailure(null);
      runOperation()
        .catch((error: unknown) => setFailure(getFailureKind(error)))
        .finally(() => setIsRunning(false));
    },
    isRunning,
    failureReason: failure && t(`common.failure.${failure}`),
  };
};
