import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BADGE_COLORS } from '../../components/game/badgeColors';
import { BadgeFrame } from '../../components/ui/BadgeFrame';
import { BodyText } from '../../components/ui/BodyText';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Glow } from '../../components/ui/Glow';
import { PixelText } from '../../components/ui/PixelText';
import { SegmentedBar } from '../../components/ui/SegmentedBar';
import { Sheet } from '../../components/ui/Sheet';
import type { BadgeStatus } from '../../game/badges';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../theme/tokens';
import { formatFullDate } from '../../utils/formatDate';

interface BadgeSheetProps extends BadgeStatus {
  onClose: () => void;
}

export const BadgeSheet = ({
  badge,
  earnedAt,
  metricValue,
  progress,
  onClose,
}: BadgeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { metric, threshold } = badge.criterion;
  const isLocked = earnedAt === null;
  const title = t(badge.title);
  const color = BADGE_COLORS[badge.category];
  useAnnouncement(title);
  return (
    <Sheet isOpen onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.frame}>
          {!isLocked && <Glow size={isCompact ? 100 : 160} />}
          <BadgeFrame
            icon={badge.icon}
            color={color}
            scale={isCompact ? 4 : 7}
            isLocked={isLocked}
          />
        </View>
        <PixelText size={10} color={color}>
          {t(`badges.categories.${badge.category}`)}
        </PixelText>
        <BodyText accessibilityRole="header" isBold size={24} align="center">
          {title}
        </BodyText>
        <BodyText size={16} color={colors.textMediumEmphasis} align="center">
          {t(`badges.descriptions.${metric}`, { count: threshold })}
        </BodyText>
        {isLocked ? (
          <View style={styles.progress}>
            <View accessible style={styles.progressCaption}>
              <Chip icon="lock" label={t('badges.locked')} />
              <BodyText isBold>
                {t('badges.fraction', { value: metricValue, total: threshold })}
              </BodyText>
            </View>
            <SegmentedBar
              progress={progress}
              color={color}
              trackColor={colors.background}
              height={12}
            />
          </View>
        ) : (
          <Chip
            icon="calendar-check"
            color={color}
            label={t('badges.earnedOn', { date: formatFullDate(earnedAt) })}
          />
        )}
      </View>
      <Button variant="outline" label={t('badges.done')} onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xl },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  progress: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.sm },
  progressCaption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
