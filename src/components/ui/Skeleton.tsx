import type { ReactElement } from 'react';
import {
  StyleSheet,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { colors, radii } from '../../theme/tokens';

const PULSE_PERIOD_MS = 1400;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** One pulsing block; compose several into the shape of the real content. */
export const Skeleton = ({
  width = '100%',
  height = 14,
  style,
}: SkeletonProps): ReactElement => {
  const progress = useLoopProgress(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0.7, 0.3, 0.7]),
  }));
  return (
    <Animated.View
      style={[styles.block, { width, height }, style, pulseStyle]}
    />
  );
};

const styles = StyleSheet.create({
  block: { borderRadius: radii.chip, backgroundColor: colors.border },
});
