import { selectUnsubscribePrompt } from '../../store/selectors/statusSelectors';
import {
  promptClosed,
  type UnsubscribePrompt,
} from '../../store/slices/unsubscribeSlice';
import type { AppThunk } from '../AppThunk';
import { attemptUnsubscribe } from './attemptUnsubscribe';

/** Tries the offered method. A second call for the same offer does nothing. */
export const acceptUnsubscribeOffer =
  (prompt: UnsubscribePrompt): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectUnsubscribePrompt(getState()) === prompt) {
      dispatch(promptClosed(prompt));
      await dispatch(attemptUnsubscribe(prompt));
    }
  };
