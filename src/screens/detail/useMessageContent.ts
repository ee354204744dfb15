import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectConnectionProblem,
  type ConnectionProblem,
} from '../../store/selectors/statusSelectors';
import { getFailureKind, type FailureKind } from '../../types/failure';
import type { MessageContent } from '../../types/messageContent';
import { loadMessageContent } from '../../usecases/loadMessageContent';

export type MessageState =
  | { status: 'loading' }
  | { status: 'unavailable'; problem: ConnectionProblem }
  | { status: 'failed'; failure: FailureKind; retryLoad: () => void }
  | { status: 'loaded'; content: MessageContent };

/** Loads the message, and again after a connection problem has ended. */
export const useMessageContent = (
  accountId: string,
  messageId: string,
): MessageState => {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectConnectionProblem);
  const [content, setContent] = useState<MessageContent>();
  const [error, setError] = useState<{
    messageId: string;
    kind: FailureKind;
  }>();
  const [retryCount, setRetryCount] = useState(0);
  const isLoaded = content?.headers.id === messageId;

  useEffect(() => {
    if (isLoaded || problem) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    dispatch(loadMessageContent(accountId, messageId, signal)).then(
      result => {
        if (!signal.aborted) {
          setContent(result);
        }
      },
      (cause: unknown) => {
        if (!signal.aborted) {
          setError({ messageId, kind: getFailureKind(cause) });
        }
      },
    );
    return () => {
      controller.abort();
      setError(undefined);
    };
  }, [accountId, dispatch, isLoaded, messageId, problem, retryCount]);

  if (isLoaded) {
    return { status: 'loaded', content };
  }
  if (problem) {
    return { status: 'unavailable', problem };
  }
  if (error?.messageId === messageId) {
    const retryLoad = (): void => setRetryCount(retryCount + 1);
    return { status: 'failed', failure: error.kind, retryLoad };
  }
  return { status: 'loading' };
};
