import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Panel } from '../../components/ui/Panel';
import { PixelText } from '../../components/ui/PixelText';
import { SegmentedBar } from '../../components/ui/SegmentedBar';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectDeck } from '../../store/selectors/deckSelectors';
import { colors, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/formatNumber';

/** How far the inbox has shrunk since the first scan. */
export const InboxProgress = (): ReactElement | null => {
  const { t } = useTranslation();
  const deck = useAppSelector(selectDeck);
  if (!deck || deck.inboxTotal === null || deck.initialInboxTotal === null) {
    return null;
  }
  const clearedCount = Math.max(0, deck.initialInboxTotal - deck.inboxTotal);
  return (
    <Panel isElevated accessible style={styles.panel}>
      <View style={styles.totalRow}>
        <PixelText size={24}>{formatNumber(deck.inboxTotal)}</PixelText>
        <BodyText color={colors.textMediumEmphasis}>
          {t('queue.inInbox')}
        </BodyText>
      </View>
      <SegmentedBar
        progress={clearedCount / Math.max(1, deck.initialInboxTotal)}
        color={colors.archive}
        endColor={colors.keep}
        trackColor={colors.background}
        height={14}
      />
      <BodyText size={13} color={colors.textMediumEmphasis}>
        {t('queue.cleared', {
          clearedCount,
          initialCount: deck.initialInboxTotal,
        })}
      </BodyText>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
