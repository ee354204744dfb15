import type { SenderGroup } from '../../types/deck';
import type { AppThunk } from '../AppThunk';
import { submitAction } from '../submitAction';
import { attemptUnsubscribe } from './attemptUnsubscribe';

/**
 * Aggressive Unsubscribe. The queue moves the mail and creates the filter. The
 * request is sent from here, so neither Retry nor a restart can repeat it.
 */
export const unsubscribeFromSender =
  (
    group: SenderGroup,
    destination: 'archive' | 'trash' = 'archive',
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const [method, ...fallbackMethods] = group.unsubscribeMethods;
    const action = await dispatch(
      submitAction(group, 'unsubscribe', {
        destination,
        unsubscribeResult: method ? 'attempted' : 'unavailable',
      }),
    );
    if (action && method) {
      const { id: actionId, accountId, senderName } = action;
      await dispatch(
        attemptUnsubscribe({
          actionId,
          accountId,
          senderName,
          method,
          fallbackMethods,
        }),
      );
    }
  };
