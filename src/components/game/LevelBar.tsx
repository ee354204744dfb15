import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLevelProgress } from '../../game/levels';
import { useDependencies } from '../../hooks/useDependencies';
import { BORDER_WIDTH, colors } from '../../theme/tokens';

const SEGMENT_COUNT = 20;
const GRADIENT_COLORS = [colors.delete, colors.points];

interface LevelBarProps {
  points: number;
  height: number;
  trackColor: string;
  /** The colour behind the bar, which is painted between its segments. */
  gapColor: string;
}

/** One gradient under a row of segments; the filled ones are transparent. */
export const LevelBar = ({
  points,
  height,
  trackColor,
  gapColor,
}: LevelBarProps): ReactElement => {
  const { Gradient } = useDependencies().views;
  // The first point fills a segment, and only the top level fills the last.
  const progress = getLevelProgress(points);
  const filledCount =
    progress < 1 ? Math.ceil(progress * (SEGMENT_COUNT - 1)) : SEGMENT_COUNT;
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      <Gradient
        colors={GRADIENT_COLORS}
        direction="horizontal"
        style={StyleSheet.absoluteFill}
      />
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { borderColor: gapColor },
            index >= filledCount && { backgroundColor: trackColor },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  segment: { flex: 1, borderRightWidth: BORDER_WIDTH },
});
