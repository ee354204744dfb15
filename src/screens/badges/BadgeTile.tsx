import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BADGE_COLORS } from '../../components/game/badgeColors';
import { BadgeFrame } from '../../components/ui/BadgeFrame';
import { BodyText } from '../../components/ui/BodyText';
import { Panel } from '../../components/ui/Panel';
import { SegmentedBar } from '../../components/ui/SegmentedBar';
import { Touchable } from '../../components/ui/Touchable';
import type { BadgeStatus } from '../../game/badges';
import { colors, spacing } from '../../theme/tokens';

interface BadgeTileProps extends BadgeStatus {
  columnCount: number;
  onSelect: (badgeId: string) => void;
}

export const BadgeTile = memo(
  ({
    badge,
    earnedAt,
    metricValue,
    progress,
    columnCount,
    onSelect,
  }: BadgeTileProps): ReactElement => {
    const { t } = useTranslation();
    const { metric, threshold } = badge.criterion;
    const isLocked = earnedAt === null;
    const title = t(badge.title);
    const color = BADGE_COLORS[badge.category];
    return (
      <Touchable
        accessibilityLabel={
          isLocked
            ? t('badges.lockedLabel', {
                title,
                value: metricValue,
                total: threshold,
              })
            : t('badges.earnedLabel', { title })
        }
        accessibilityHint={t(`badges.descriptions.${metric}`, {
          count: threshold,
        })}
        onPress={() => onSelect(badge.id)}
        style={[styles.cell, { width: `${100 / columnCount}%` }]}
      >
        <Panel
          borderColor={isLocked ? colors.surfaceElevated : colors.border}
          style={styles.panel}
        >
          <BadgeFrame icon={badge.icon} color={color} isLocked={isLocked} />
          <View style={styles.captions}>
            <BodyText
              isBold
              size={13}
              align="center"
              color={isLocked ? colors.textMediumEmphasis : colors.text}
            >
              {title}
            </BodyText>
            <BodyText size={12} align="center" color={colors.textLowEmphasis}>
              {t(`badges.criteria.${metric}`, { count: threshold })}
            </BodyText>
          </View>
          {isLocked && (
            <SegmentedBar
              progress={progress}
              color={color}
              segmentCount={10}
              height={4}
              style={styles.progress}
            />
          )}
        </Panel>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  captions: { flexGrow: 1 },
  progress: { alignSelf: 'stretch', marginHorizontal: spacing.sm },
});
