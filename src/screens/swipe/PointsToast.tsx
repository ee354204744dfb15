import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PixelText } from '../../components/ui/PixelText';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useUnexpiredAction } from '../../hooks/useUnexpiredAction';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatPoints } from '../../utils/formatNumber';

const FLOAT_DURATION_MS = 1100;
const FLOAT_DISTANCE = 76;

interface FloatingPointsProps {
  points: number;
}

const FloatingPoints = ({ points }: FloatingPointsProps): ReactElement => {
  const distance = useReducedMotion() ? 0 : FLOAT_DISTANCE;
  const progress = useSharedValue(0);
  useEffect(() => {
    // The end state is invisible, so Reduce Motion keeps the fade.
    progress.set(
      withTiming(1, {
        duration: FLOAT_DURATION_MS,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);
  const floatStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [{ translateY: -distance * progress.get() }],
  }));
  return (
    <Animated.View style={[styles.toast, floatStyle]}>
      <PixelText
        size={16}
        color={colors.points}
        shadowColor={colors.titleShadow}
      >
        {formatPoints(points)}
      </PixelText>
    </Animated.View>
  );
};

/** Floats the points of each new action up to the score. */
export const PointsToast = (): ReactElement | null => {
  const action = useUnexpiredAction(FLOAT_DURATION_MS);
  return action ? (
    <FloatingPoints key={action.id} points={action.points} />
  ) : null;
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: 84,
    right: 112,
    zIndex: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
