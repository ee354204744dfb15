import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { UncountedMailNote } from '../../components/game/UncountedMailNote';
import { PixelText } from '../../components/ui/PixelText';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { findNextBadge } from '../../game/badges';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectBadgeStatuses } from '../../store/selectors/gameSelectors';
import { colors, spacing } from '../../theme/tokens';
import { buildBadgeSections, countEarnedBadges } from './badgeSections';
import { BadgeSheet } from './BadgeSheet';
import { BadgeTile } from './BadgeTile';
import { NextBadgePanel } from './NextBadgePanel';

export const BadgesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const columnCount = useIsNarrow() ? 2 : 3;
  const statuses = useAppSelector(selectBadgeStatuses);
  const [selectedBadgeId, setSelectedBadgeId] = useState<string | null>(null);
  const selectedStatus = statuses.find(
    ({ badge }) => badge.id === selectedBadgeId,
  );
  const nextBadge = findNextBadge(statuses);
  const { value, total } = countEarnedBadges(statuses);

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Badges')}
        trailing={
          <PixelText
            accessibilityLabel={t('badges.totalLabel', { value, total })}
            color={colors.points}
          >
            {value}/{total}
          </PixelText>
        }
      />
      <UncountedMailNote />
      <SectionList
        sections={buildBadgeSections(statuses, columnCount)}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={nextBadge && <NextBadgePanel {...nextBadge} />}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`badges.categories.${section.key}`)}
            detail={t('badges.fraction', countEarnedBadges(section.statuses))}
          />
        )}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map(status => (
              <BadgeTile
                key={status.badge.id}
                {...status}
                columnCount={columnCount}
                onSelect={setSelectedBadgeId}
              />
            ))}
          </View>
        )}
      />
      {selectedStatus && (
        <BadgeSheet
          {...selectedStatus}
          onClose={() => setSelectedBadgeId(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // The margin cancels the padding of the outer tiles.
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});
