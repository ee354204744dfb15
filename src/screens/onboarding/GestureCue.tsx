import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../components/ui/Icon';
import { SenderSprite } from '../../components/ui/SenderSprite';
import { useGestureCue } from '../../hooks/useGestureCue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { ACTION_STYLES } from '../../theme/actionStyles';
import { BORDER_WIDTH, colors, radii, spacing } from '../../theme/tokens';
import { GestureCueLabel } from './GestureCueLabel';

const SPRITE_SEED = 'sweepcade';
const TILT_DEGREES = 7;
const TEXT_LINE_WIDTHS = ['64%', '48%', '56%'] as const;

const REGULAR_METRICS = {
  width: 150,
  height: 208,
  spriteScale: 7,
  handSize: 56,
  travel: 14,
};
const COMPACT_METRICS = {
  width: 108,
  height: 150,
  spriteScale: 5,
  handSize: 44,
  travel: 10,
};

export const GestureCue = (): ReactElement => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { width, height, spriteScale, handSize, travel } =
    useIsCompact() || isNarrow ? COMPACT_METRICS : REGULAR_METRICS;
  const frame = useGestureCue();
  const cardStyle = useAnimatedStyle(() => {
    const { type, distance, x, y } = frame.get();
    return {
      borderColor: distance > 0.5 ? ACTION_STYLES[type].color : colors.primary,
      transform: [
        { translateX: x * travel },
        { translateY: y * travel * 2 },
        { rotate: `${x * TILT_DEGREES}deg` },
      ],
    };
  });

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('onboarding.moves.cue')}
      style={[styles.cue, { gap: travel * 2.5 }]}
    >
      <GestureCueLabel type="delete" frame={frame} />
      <View style={styles.row}>
        <GestureCueLabel type="archive" frame={frame} />
        <Animated.View style={[styles.card, { width, height }, cardStyle]}>
          <SenderSprite address={SPRITE_SEED} scale={spriteScale} />
          {TEXT_LINE_WIDTHS.map(lineWidth => (
            <View
              key={lineWidth}
              style={[styles.textLine, { width: lineWidth }]}
            />
          ))}
          <View style={styles.hand}>
            <Icon name="cursor-pointer" size={handSize} />
          </View>
        </Animated.View>
        <GestureCueLabel type="keep" frame={frame} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cue: {
    width: '100%',
    maxWidth: 400,
    alignItems: 'center',
    marginBottom: spacing.xl,
  },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceElevated,
  },
  textLine: { height: 8, backgroundColor: colors.border },
  hand: { position: 'absolute', right: spacing.xs, bottom: -spacing.xl },
});
