import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useUndoAction } from '../../hooks/useUndoAction';
import { colors } from '../../theme/tokens';
import type { Action } from '../../types/action';
import { retryAction } from '../../usecases/retryAction';
import { canRetry, canUndo } from '../../utils/actionState';
import { Chip } from '../ui/Chip';
import { SmallButton } from '../ui/SmallButton';

interface ActionButtonsProps {
  action: Action;
  senderLabel: string;
}

export const ActionButtons = ({
  action,
  senderLabel,
}: ActionButtonsProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const undoAction = useUndoAction();
  if (action.state === 'undoing' || action.state === 'undone') {
    return <Chip label={t(`history.state.${action.state}`)} />;
  }
  return (
    <>
      {canRetry(action) && (
        <SmallButton
          label={t('common.retry')}
          accessibilityLabel={t('history.retryLabel', { sender: senderLabel })}
          color={colors.delete}
          onPress={() => dispatch(retryAction(action.id))}
        />
      )}
      {canUndo(action) && (
        <SmallButton
          label={t('common.undo')}
          accessibilityLabel={t('history.undoLabel', { sender: senderLabel })}
          onPress={() => undoAction(action)}
        />
      )}
    </>
  );
};
