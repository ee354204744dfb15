import { selectAccount } from '../../store/selectors/accountSelectors';
import { selectRecentAction } from '../../store/selectors/actionSelectors';
import {
  promptOpened,
  type UnsubscribeAttempt,
} from '../../store/slices/unsubscribeSlice';
import type { UnsubscribeResult } from '../../types/action';
import { getFailureKind } from '../../types/failure';
import type { AppThunk } from '../AppThunk';
import { recordUnsubscribeResult } from './recordUnsubscribeResult';

const getFailureResult = (error: unknown): UnsubscribeResult =>
  getFailureKind(error) === 'timeout' ? 'timed_out' : 'failed';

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
    const result = await (method.method === 'one-click'
      ? unsubscribeApi
          .postOneClick(method.url)
          .then(() => 'unsubscribed' as const, getFailureResult)
      : worker
          .createInteractiveClient()
          .sendMessage({ ...method, from: account.email })
          .then(() => 'request_sent' as const, getFailureResult));
    await dispatch(recordUnsubscribeResult(attempt, result));
  };
