import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHaptics } from '../../hooks/useHaptics';
import { useUndoAction } from '../../hooks/useUndoAction';
import { selectRecentAction } from '../../store/selectors/actionSelectors';
import { colors } from '../../theme/tokens';
import type { Action } from '../../types/action';
import { retryAction } from '../../usecases/retryAction';
import { canRetry, canUndo } from '../../utils/actionState';
import { formatActionSender } from '../../utils/formatActionSender';
import type { ButtonAction } from '../ui/Button';
import { Toast } from '../ui/Toast';

interface ActionFailureToastProps {
  /** The action as it was when it failed. */
  action: Action;
  hasRetriesLeft: boolean;
  onDismiss: () => void;
}

export const ActionFailureToast = ({
  action,
  hasRetriesLeft,
  onDismiss,
}: ActionFailureToastProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const undoAction = useUndoAction();
  const playHaptic = useHaptics();
  const currentAction = useAppSelector(state =>
    selectRecentAction(state, action.id),
  );
  useEffect(() => playHaptic('error'), [playHaptic]);

  const operation = action.isUndoRequested ? 'undo' : action.type;
  const sender = formatActionSender(action, t);
  const sentences: string[] = [
    t(`notices.actionFailed.${operation}`, { sender }),
  ];
  if (!action.isUndoRequested && action.movedCount > 0) {
    sentences.push(t('notices.partlyMoved', { count: action.movedCount }));
  }
  if (!hasRetriesLeft && canRetry(action)) {
    sentences.push(t('notices.retryInHistory'));
  }

  const buttons: ButtonAction[] = [];
  if (currentAction?.state === 'failed' && canUndo(currentAction)) {
    buttons.push({
      label: t('common.undo'),
      onPress: () => undoAction(action),
    });
  }
  if (currentAction && canRetry(currentAction) && hasRetriesLeft) {
    buttons.push({
      label: t('common.retry'),
      onPress: () => dispatch(retryAction(action.id)),
    });
  }

  return (
    <Toast
      icon="alert-circle"
      color={colors.delete}
      message={sentences.join(' ')}
      actions={buttons}
      onDismiss={onDismiss}
    />
  );
};
