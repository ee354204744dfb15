import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getNextLevel } from '../../game/levels';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectLevel } from '../../store/selectors/gameSelectors';
import { levelUpDismissed } from '../../store/slices/gameSlice';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { UNDO_CARD_HEIGHT, UndoCard } from '../cards/UndoCard';
import { BodyText } from '../ui/BodyText';
import { Button } from '../ui/Button';
import { Confetti } from '../ui/Confetti';
import { Glow } from '../ui/Glow';
import { Mascot } from '../ui/Mascot';
import { ModalLayer } from '../ui/ModalLayer';
import { PixelText } from '../ui/PixelText';
import { Screen } from '../ui/Screen';
import { LevelTrack } from './LevelTrack';
import { useOverlayFade } from './useOverlayFade';
import { useRewardFeedback } from './useRewardFeedback';

export const LevelUpOverlay = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const level = useAppSelector(selectLevel);
  const nextLevel = getNextLevel(level);
  const { number } = level;
  const name = t(`game.levels.${level.id}`);
  const { fadeStyle, startFadeOut } = useOverlayFade(() =>
    dispatch(levelUpDismissed()),
  );
  useRewardFeedback(t('game.levelUp.announcement', { number, name }));

  return (
    <ModalLayer hasScrim={false} onClose={startFadeOut}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Screen hasStars hasGrid>
          <View style={[styles.content, isCompact && styles.compactContent]}>
            <PixelText
              accessibilityRole="header"
              size={isCompact ? 24 : 32}
              color={colors.points}
              shadowColor={colors.titleShadow}
              align="center"
            >
              {t('game.levelUp.title')}
            </PixelText>
            <View style={styles.mascot}>
              <Glow size={isCompact ? 150 : 250} />
              <Confetti height={isCompact ? 120 : 220} />
              <Mascot isHopping level={number} scale={isCompact ? 5 : 9} />
            </View>
            <View style={styles.captions}>
              <PixelText color={colors.textMediumEmphasis}>
                {t('game.levelNumber', { number })}
              </PixelText>
              <PixelText size={isCompact ? 16 : 24}>{name}</PixelText>
              <BodyText
                size={isCompact ? 13 : 16}
                color={colors.textMediumEmphasis}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {nextLevel
                  ? t('game.levelUp.nextLevel', {
                      name: t(`game.levels.${nextLevel.id}`),
                      points: nextLevel.minPoints,
                    })
                  : t('game.levelUp.topLevel')}
              </BodyText>
            </View>
            <LevelTrack levelNumber={number} />
            <Button label={t('game.levelUp.continue')} onPress={startFadeOut} />
            {/* Below the swipe buttons' row, so a repeated tap cannot undo. */}
            <View style={styles.undoRow}>
              <UndoCard />
            </View>
          </View>
        </Screen>
      </Animated.View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: 2 * spacing.xl,
    paddingBottom: spacing.xs,
  },
  compactContent: { gap: spacing.sm, paddingTop: spacing.lg },
  mascot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  captions: { alignItems: 'center', gap: spacing.sm },
  undoRow: { height: UNDO_CARD_HEIGHT },
});
