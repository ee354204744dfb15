import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncResult, type AsyncResult } from '../../hooks/useAsyncResult';
import type { BlockedSender } from '../../types/blockedSender';
import { loadBlockedSenders } from '../../usecases/blockedSenders/loadBlockedSenders';

/** Reads the list again whenever the screen gains focus. */
export const useBlockedSenders = (): AsyncResult<BlockedSender[]> => {
  const dispatch = useAppDispatch();
  const result = useAsyncResult(
    useCallback(() => dispatch(loadBlockedSenders()), [dispatch]),
  );
  useFocusEffect(result.reload);
  return result;
};
