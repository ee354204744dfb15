import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { colors } from '../../theme/tokens';
import { resetGameData } from '../../usecases/resetGameData';
import { EraseDialog } from './EraseDialog';

export const ResetGameRow = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="restore"
        iconColor={colors.delete}
        title={t('settings.reset.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <EraseDialog
          icon="restore"
          title={t('settings.reset.confirmTitle')}
          message={t('settings.reset.message')}
          confirmLabel={t('settings.reset.confirm')}
          eraseData={isForced => dispatch(resetGameData(isForced))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
