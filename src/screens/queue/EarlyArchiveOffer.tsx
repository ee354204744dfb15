import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNDO_CARD_HEIGHT, UndoCard } from '../../components/cards/UndoCard';
import { BodyText } from '../../components/ui/BodyText';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { colors } from '../../theme/tokens';

/** Opens with a swipe, so it shows that swipe's undo card. */
export const EarlyArchiveOffer = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      isOpen
      icon="fast-forward"
      color={colors.archive}
      title={t('queue.earlyArchive.title')}
      message={t('queue.earlyArchive.message')}
      confirmLabel={t('queue.earlyArchive.confirm')}
      cancelLabel={t('queue.earlyArchive.decline')}
      onConfirm={() => dispatch(settingsChanged({ earlyArchive: 'on' }))}
      onCancel={() => dispatch(settingsChanged({ earlyArchive: 'off' }))}
      footer={
        <View style={styles.undoRow}>
          <UndoCard />
        </View>
      }
    >
      <BodyText size={13} color={colors.textLowEmphasis}>
        {t('queue.earlyArchive.remembered')}
      </BodyText>
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({
  undoRow: { height: UNDO_CARD_HEIGHT },
});
