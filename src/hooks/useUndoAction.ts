import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Action } from '../types/action';
import { undoAction } from '../usecases/undoAction';
import { formatActionSender } from '../utils/formatActionSender';
import { useAppDispatch } from './useAppDispatch';

/** Returns a function that queues an undo and announces it to the screen reader. */
export const useUndoAction = (): ((action: Action) => void) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return action => {
    dispatch(undoAction(action.id));
    AccessibilityInfo.announceForAccessibility(
      t('notices.undoStarted', {
        sender: formatActionSender(action, t),
      }),
    );
  };
};
