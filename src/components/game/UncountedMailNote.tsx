import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectQueueProgress } from '../../store/selectors/actionSelectors';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { BodyText } from '../ui/BodyText';

/** Explains that totals and badges exclude the messages of pending actions. */
export const UncountedMailNote = (): ReactElement | null => {
  const { t } = useTranslation();
  const count = useAppSelector(
    state => selectQueueProgress(state).messageCount,
  );
  if (count === 0) {
    return null;
  }
  return (
    <BodyText
      size={13}
      color={colors.archive}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.note}
    >
      {t('game.uncountedMail', { count })}
    </BodyText>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
