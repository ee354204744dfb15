import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ErrorText } from '../../components/ui/ErrorText';
import { ListRow } from '../../components/ui/ListRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOperation } from '../../hooks/useOperation';
import { colors } from '../../theme/tokens';
import { resetGameData } from '../../usecases/resetGameData';

export const ResetGameRow = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useOperation(async () => {
    await dispatch(resetGameData());
    setIsConfirming(false);
  });
  return (
    <>
      <ListRow
        icon="restore"
        iconColor={colors.delete}
        title={t('settings.reset.title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="restore"
        color={colors.delete}
        title={t('settings.reset.confirmTitle')}
        message={t('settings.reset.message')}
        confirmLabel={t('settings.reset.confirm')}
        isBusy={reset.isRunning}
        onConfirm={reset.start}
        onCancel={() => setIsConfirming(false)}
      >
        {reset.failureReason && (
          <ErrorText
            message={t('settings.reset.failed', {
              reason: reset.failureReason,
            })}
          />
        )}
      </ConfirmDialog>
    </>
  );
};
