import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ErrorText } from '../../components/ui/ErrorText';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOperation } from '../../hooks/useOperation';
import { colors } from '../../theme/tokens';
import type { Account } from '../../types/account';
import { removeAccount } from '../../usecases/removeAccount';

interface RemoveAccountDialogProps {
  account: Account;
  onCancel: () => void;
}

export const RemoveAccountDialog = ({
  account,
  onCancel,
}: RemoveAccountDialogProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const removal = useOperation(() => dispatch(removeAccount(account.id)));
  return (
    <ConfirmDialog
      isOpen
      icon="account-remove-outline"
      color={colors.delete}
      title={t('accounts.removal.title', { email: account.email })}
      message={t('accounts.removal.message')}
      confirmLabel={t('accounts.remove')}
      isBusy={removal.isRunning}
      onConfirm={removal.start}
      onCancel={onCancel}
    >
      {removal.failureReason && (
        <ErrorText
          message={t('accounts.removal.failed', {
            reason: removal.failureReason,
          })}
        />
      )}
    </ConfirmDialog>
  );
};
