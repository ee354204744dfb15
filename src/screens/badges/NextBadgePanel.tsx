import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BADGE_COLORS } from '../../components/game/badgeColors';
import { BadgeFrame } from '../../components/ui/BadgeFrame';
import { BodyText } from '../../components/ui/BodyText';
import { Panel } from '../../components/ui/Panel';
import { PixelText } from '../../components/ui/PixelText';
import { SegmentedBar } from '../../components/ui/SegmentedBar';
import type { BadgeStatus } from '../../game/badges';
import { colors, spacing } from '../../theme/tokens';

export const NextBadgePanel = ({
  badge,
  progress,
}: BadgeStatus): ReactElement => {
  const { t } = useTranslation();
  const { metric, threshold } = badge.criterion;
  const color = BADGE_COLORS[badge.category];
  return (
    <Panel
      accessible
      isElevated
      borderColor={colors.primary}
      style={styles.panel}
    >
      <BadgeFrame icon={badge.icon} color={color} scale={3} />
      <View style={styles.details}>
        <PixelText size={8} color={color}>
          {t('badges.nextBadge')}
        </PixelText>
        <BodyText isBold size={18}>
          {t(badge.title)}
        </BodyText>
        <BodyText size={13} color={colors.textMediumEmphasis}>
          {t(`badges.descriptions.${metric}`, { count: threshold })}
        </BodyText>
        <SegmentedBar
          progress={progress}
          color={color}
          trackColor={colors.background}
          style={styles.progress}
        />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  details: { flex: 1, gap: 2 },
  progress: { marginTop: spacing.xs },
});
