import { selectAccount } from '../../store/selectors/accountSelectors';
import { selectRecentAction } from '../../store/selectors/actionSelectors';
import {
  promptOpened,
  type UnsubscribeAttempt,
} from '../../store/slices/unsubscribeSlice';
import type { UnsubscribeResult } from '../../types/action';
import { getFailureKind, isUnanswered } from '../../types/failure';
import type { AppThunk } from '../AppThunk';
import { recordUnsubscribeResult } from './recordUnsubscribeResult';

const getFailureResult = (error: unknown): UnsubscribeResult =>
  isUnanswered(getFailureKind(error)) ? 'unanswered' : 'failed';

/** Tries one method, once. A web page reports its result through the browser. */
export const attemptUnsubscribe =
  (attempt: UnsubscribeAttempt): AppThunk<Promise<void>> =>
  async (dispatch, getState, { unsubscribeApi, getSyncServices }) => {
    const { method, accountId, actionId } = attempt;
    const account = selectAccount(getState(), accountId);
    const worker = getSyncServices().workers.getWorker(accountId);
    if (
      !account ||
      !worker ||
      selectRecentAction(getState(), actionId)?.isUndoRequested
    ) {
      return;
    }
    if (method.method === 'web') {
      dispatch(promptOpened({ ...attempt, kind: 'page' }));
      return;
    }
    const sendRequest = async (): Promise<UnsubscribeResult> => {
      if (method.method === 'mailto') {
        await worker
          .createInteractiveClient()
          .sendMessage({ ...method, from: account.email });
        return 'request_sent';
      }
      // A redirect can lead to a page that still asks for a confirmation.
      const { isRedirected } = await unsubscribeApi.postOneClick(method.url);
      return isRedirected ? 'request_sent' : 'unsubscribed';
    };
    const result = await sendRequest().catch(getFailureResult);
    await dispatch(recordUnsubscribeResult(attempt, result));
  };
