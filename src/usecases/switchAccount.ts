import { accountSelected } from '../store/events';
import { selectActiveAccountId } from '../store/selectors/accountSelectors';
import type { AppThunk } from './AppThunk';

export const switchAccount =
  (accountId: string): AppThunk =>
  (dispatch, getState) => {
    if (accountId !== selectActiveAccountId(getState())) {
      dispatch(accountSelected(accountId));
    }
  };
