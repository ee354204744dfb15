import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SessionSummary } from '../../components/game/SessionSummary';
import { BodyText } from '../../components/ui/BodyText';
import { Confetti } from '../../components/ui/Confetti';
import { Mascot } from '../../components/ui/Mascot';
import { PixelText } from '../../components/ui/PixelText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectInboxZeroCount } from '../../store/selectors/gameSelectors';
import { mixColors } from '../../theme/colorUtils';
import { colors, spacing } from '../../theme/tokens';

const TITLE_SHADOW_COLOR = mixColors(colors.keep, colors.background, 0.55);

interface InboxZeroProps {
  level: number;
}

export const InboxZero = ({ level }: InboxZeroProps): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isFocused = useIsFocused();
  const count = useAppSelector(selectInboxZeroCount);
  useAnnouncement(t('swipe.inboxZero.announcement'));
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
      ]}
    >
      <View
        style={[styles.celebration, isCompact && styles.compactCelebration]}
      >
        <Confetti height={isCompact ? 110 : 260} />
        <Mascot level={level} scale={isCompact ? 4 : 8} isHopping={isFocused} />
        <PixelText
          accessibilityRole="header"
          size={isCompact ? 16 : 32}
          color={colors.keep}
          shadowColor={TITLE_SHADOW_COLOR}
          align="center"
        >
          {t('swipe.inboxZero.title')}
        </PixelText>
      </View>
      <BodyText
        size={isCompact ? 13 : 16}
        color={colors.textMediumEmphasis}
        align="center"
      >
        {count > 0
          ? t('swipe.inboxZero.count', { count, ordinal: true })
          : t('swipe.inboxZero.message')}
      </BodyText>
      <SessionSummary />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
  compactContent: { gap: spacing.sm, paddingTop: spacing.md },
  celebration: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  compactCelebration: { gap: spacing.sm },
});
