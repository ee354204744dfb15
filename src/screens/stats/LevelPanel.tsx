import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LevelBar } from '../../components/game/LevelBar';
import { BodyText } from '../../components/ui/BodyText';
import { Mascot } from '../../components/ui/Mascot';
import { Panel } from '../../components/ui/Panel';
import { PixelText } from '../../components/ui/PixelText';
import { getLevel, getNextLevel } from '../../game/levels';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, spacing } from '../../theme/tokens';

const CAPTION_COMPONENTS = { strong: <BodyText isBold size={13} /> };

interface LevelPanelProps {
  points: number;
}

export const LevelPanel = ({ points }: LevelPanelProps): ReactElement => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const level = getLevel(points);
  const nextLevel = getNextLevel(level);
  return (
    <Panel
      accessible
      isElevated
      borderColor={nextLevel ? colors.primary : colors.points}
      style={styles.panel}
    >
      <View style={styles.summary}>
        <Mascot level={level.number} scale={isNarrow ? 3 : 4} />
        <View style={styles.titles}>
          <PixelText size={10} color={colors.textMediumEmphasis}>
            {t('game.levelNumber', { number: level.number })}
          </PixelText>
          <PixelText size={16}>{t(`game.levels.${level.id}`)}</PixelText>
          <PixelText color={colors.points}>
            {t('stats.points', { points })}
          </PixelText>
        </View>
      </View>
      <LevelBar
        points={points}
        height={14}
        trackColor={colors.background}
        gapColor={colors.surfaceElevated}
      />
      <BodyText size={13} color={colors.textMediumEmphasis}>
        {nextLevel ? (
          <Trans
            i18nKey="stats.pointsToNextLevel"
            count={nextLevel.minPoints - points}
            values={{ name: t(`game.levels.${nextLevel.id}`) }}
            components={CAPTION_COMPONENTS}
          />
        ) : (
          <Trans i18nKey="stats.topLevel" components={CAPTION_COMPONENTS} />
        )}
      </BodyText>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: spacing.xs },
});
