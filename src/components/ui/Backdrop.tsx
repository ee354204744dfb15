import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDependencies } from '../../hooks/useDependencies';
import { mixColors } from '../../theme/colorUtils';
import { colors } from '../../theme/tokens';
import { createScatterPoints } from './createScatterPoints';

const GRADIENT_COLORS = [
  colors.background,
  mixColors(colors.background, colors.backgroundGradientEnd, 0.15),
  colors.backgroundGradientEnd,
];
const STARS = createScatterPoints(20);
const STAR_FIELD_RATIO = 0.5;
const HORIZON_RATIO = 0.735;
const GRID_ROW_RATIOS = [0, 0.05, 0.125, 0.225, 0.36, 0.535, 0.77];
const GRID_COLUMNS = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5];

const buildStarPath = (width: number, height: number): string =>
  STARS.map(
    ({ x, y }) =>
      `M${Math.round(x * width)} ${Math.round(
        y * height * STAR_FIELD_RATIO,
      )}h2v2h-2z`,
  ).join('');

const buildGridPath = (width: number, height: number): string => {
  const horizonY = Math.round(height * HORIZON_RATIO);
  const rows = GRID_ROW_RATIOS.map(
    ratio => `M0 ${horizonY + ratio * (height - horizonY)}H${width}`,
  );
  const columns = GRID_COLUMNS.map(
    column =>
      `M${width * (0.5 + column * 0.1)} ${horizonY}L${
        width * (0.5 + column * 0.28)
      } ${height}`,
  );
  return [...rows, ...columns].join('');
};

export interface BackdropProps {
  hasStars?: boolean;
  hasGrid?: boolean;
}

/** Fills its parent. The stars and the grid are laid out for the whole window. */
export const Backdrop = memo(
  ({ hasStars = false, hasGrid = false }: BackdropProps): ReactElement => {
    const { Gradient } = useDependencies().views;
    const { width, height } = useWindowDimensions();
    return (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Gradient
          colors={GRADIENT_COLORS}
          direction="vertical"
          style={StyleSheet.absoluteFill}
        />
        {(hasStars || hasGrid) && (
          <Svg width={width} height={height} style={styles.drawing}>
            {hasStars && (
              <Path
                d={buildStarPath(width, height)}
                fill={colors.textMediumEmphasis}
                opacity={0.25}
              />
            )}
            {hasGrid && (
              <Path
                d={buildGridPath(width, height)}
                stroke={colors.titleShadow}
                opacity={0.3}
              />
            )}
          </Svg>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  drawing: { position: 'absolute' },
});
