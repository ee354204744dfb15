import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ErrorText } from '../../components/ui/ErrorText';
import { useOperation } from '../../hooks/useOperation';
import type { IconName } from '../../theme/actionStyles';
import { colors } from '../../theme/tokens';
import type { EraseResult } from '../../usecases/runWithQueuesPaused';

interface EraseDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  eraseData: (isForced: boolean) => Promise<EraseResult>;
  onClose: () => void;
}

/** Asks a second time if mail that was archived early cannot be put back. */
export const EraseDialog = ({
  confirmLabel,
  eraseData,
  onClose,
  ...dialogProps
}: EraseDialogProps): ReactElement => {
  const { t } = useTranslation();
  const [hasUnrestoredMail, setHasUnrestoredMail] = useState(false);
  const erasure = useOperation(async () => {
    if ((await eraseData(hasUnrestoredMail)) === 'erased') {
      onClose();
    } else {
      setHasUnrestoredMail(true);
    }
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isOpen
      color={colors.delete}
      confirmLabel={
        hasUnrestoredMail ? t('settings.erase.force') : confirmLabel
      }
      isBusy={erasure.isRunning}
      onConfirm={erasure.start}
      onCancel={onClose}
    >
      {hasUnrestoredMail && (
        <ErrorText message={t('settings.erase.mailNotRestored')} />
      )}
      {erasure.failureReason && (
        <ErrorText
          message={t('settings.erase.failed', {
            reason: erasure.failureReason,
          })}
        />
      )}
    </ConfirmDialog>
  );
};
