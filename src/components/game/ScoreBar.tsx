import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getActiveStreak } from '../../game/streak';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useMaxRowFontScale } from '../../hooks/useMaxRowFontScale';
import {
  selectLevel,
  selectPoints,
  selectStreak,
} from '../../store/selectors/gameSelectors';
import type { IconName } from '../../theme/actionStyles';
import { colors, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/formatNumber';
import { MaxFontScaleContext } from '../ui/BodyText';
import { Icon } from '../ui/Icon';
import { Mascot } from '../ui/Mascot';
import { Panel } from '../ui/Panel';
import { PixelText } from '../ui/PixelText';
import { Touchable } from '../ui/Touchable';
import { LevelBar } from './LevelBar';

interface CounterProps {
  icon: IconName;
  color: string;
  count: number;
}

const Counter = ({ icon, color, count }: CounterProps): ReactElement => (
  <View style={styles.counter}>
    <Icon
      name={icon}
      size={20}
      color={count > 0 ? color : colors.textLowEmphasis}
    />
    <PixelText size={10}>{count}</PixelText>
  </View>
);

export const ScoreBar = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const maxFontScale = useMaxRowFontScale();
  const points = useAppSelector(selectPoints);
  const { id, number } = useAppSelector(selectLevel);
  const streak = useAppSelector(selectStreak);
  const activeStreak = getActiveStreak(streak, useLocalDate());
  return (
    <Touchable
      accessibilityLabel={t('game.scoreBar.label', {
        number,
        name: t(`game.levels.${id}`),
        points,
        streak: activeStreak,
        shields: streak.shields,
      })}
      accessibilityHint={t('game.scoreBar.hint')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
    >
      <MaxFontScaleContext value={maxFontScale}>
        <Panel style={styles.panel}>
          <Mascot level={number} scale={2} />
          <View style={styles.level}>
            <View style={styles.caption}>
              <PixelText
                size={8}
                color={colors.textMediumEmphasis}
                numberOfLines={1}
                style={styles.name}
              >
                {isNarrow
                  ? t('game.scoreBar.shortLevel', { number })
                  : t(`game.scoreBar.levels.${id}`)}
              </PixelText>
              <PixelText size={10} color={colors.points}>
                {formatNumber(points)}
              </PixelText>
            </View>
            <LevelBar
              points={points}
              height={8}
              trackColor={colors.surfaceElevated}
              gapColor={colors.surface}
            />
          </View>
          <Counter icon="fire" color={colors.warning} count={activeStreak} />
          <Counter
            icon="shield"
            color={colors.archive}
            count={streak.shields}
          />
        </Panel>
      </MaxFontScaleContext>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  panel: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  level: { flex: 1, gap: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
  counter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
