import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyText } from '../../components/ui/BodyText';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectShouldOfferEarlyArchive } from '../../store/selectors/actionSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { colors } from '../../theme/tokens';

export const EarlyArchiveOffer = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      isOpen={useAppSelector(selectShouldOfferEarlyArchive)}
      icon="fast-forward"
      color={colors.archive}
      title={t('queue.earlyArchive.title')}
      message={t('queue.earlyArchive.message')}
      confirmLabel={t('queue.earlyArchive.confirm')}
      cancelLabel={t('queue.earlyArchive.decline')}
      onConfirm={() => dispatch(settingsChanged({ earlyArchive: 'on' }))}
      onCancel={() => dispatch(settingsChanged({ earlyArchive: 'off' }))}
    >
      <BodyText size={13} color={colors.textLowEmphasis}>
        {t('queue.earlyArchive.remembered')}
      </BodyText>
    </ConfirmDialog>
  );
};
