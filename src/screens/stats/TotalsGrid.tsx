import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { Panel } from '../../components/ui/Panel';
import { PixelText } from '../../components/ui/PixelText';
import type { GameState } from '../../game/gameState';
import { getActiveStreak, MAX_SHIELDS } from '../../game/streak';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/formatNumber';

const TILES = [
  { key: 'cleaned', icon: 'broom', color: colors.archive },
  { key: 'sessions', icon: 'gamepad-variant', color: colors.primary },
  { key: 'inboxZeros', icon: 'trophy', color: colors.keep },
  { key: 'currentStreak', icon: 'fire', color: colors.warning },
  { key: 'longestStreak', icon: 'crown', color: colors.points },
  { key: 'shields', icon: 'shield', color: colors.archive },
] as const;

/** A longer value fits a tile only at the smaller font size. */
const MAX_LARGE_VALUE_LENGTH = 5;

interface TotalsGridProps {
  game: GameState;
  currentDate: string;
}

export const TotalsGrid = ({
  game,
  currentDate,
}: TotalsGridProps): ReactElement => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const values = {
    cleaned: formatNumber(game.totals.cleanedCount),
    sessions: formatNumber(game.sessionLog.completedCount),
    inboxZeros: formatNumber(game.inboxZeroLog.count),
    currentStreak: formatNumber(getActiveStreak(game.streak, currentDate)),
    longestStreak: formatNumber(game.streak.longestStreak),
    shields: `${game.streak.shields}/${MAX_SHIELDS}`,
  };
  const valueSize = values.cleaned.length > MAX_LARGE_VALUE_LENGTH ? 12 : 16;
  return (
    <View style={styles.grid}>
      {TILES.map(({ key, icon, color }) => (
        <Panel
          key={key}
          accessible
          accessibilityLabel={`${t(`stats.totals.${key}`)}: ${values[key]}`}
          style={[styles.tile, isNarrow && styles.halfWidthTile]}
        >
          <Icon name={icon} color={color} />
          <PixelText size={valueSize}>{values[key]}</PixelText>
          <BodyText size={12} color={colors.textLowEmphasis}>
            {t(`stats.totals.${key}`)}
          </BodyText>
        </Panel>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    gap: 2,
    paddingVertical: spacing.sm,
    paddingRight: 0,
  },
  halfWidthTile: { flexBasis: '45%' },
});
