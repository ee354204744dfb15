import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { mixColors } from '../../theme/colorUtils';
import { colors } from '../../theme/tokens';

interface SegmentedBarProps {
  /** From 0 to 1. The last segment fills only at 1. */
  progress: number;
  color: string;
  /** Blends the segments from `color` to this colour. */
  endColor?: string;
  trackColor?: string;
  segmentCount?: number;
  height?: number;
  /** Without a label the bar is hidden from screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const SegmentedBar = ({
  progress,
  color,
  endColor = color,
  trackColor = colors.surfaceElevated,
  segmentCount = 20,
  height = 8,
  accessibilityLabel,
  style,
}: SegmentedBarProps): ReactElement => {
  const filledCount =
    progress > 0 ? Math.max(1, Math.floor(progress * segmentCount)) : 0;
  const segmentColors = Array.from({ length: segmentCount }, (_, index) =>
    index < filledCount
      ? mixColors(color, endColor, index / segmentCount)
      : trackColor,
  );
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.bar, { height }, style]}
    >
      {segmentColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1 },
});
