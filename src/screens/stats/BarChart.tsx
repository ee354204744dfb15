import { Fragment, type ReactElement } from 'react';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '../../theme/tokens';
import { formatNumber } from '../../utils/formatNumber';
import { AXIS_LABEL_GAP, type ChartLayout } from './chartLayout';

export const CHART_HEIGHT = 136;
const BASELINE_Y = 112;
const PLOT_HEIGHT = 104;
const DATE_LABEL_Y = 132;
const LABEL_FONT_SIZE = 12;
const BAR_WIDTH_RATIO = 0.72;
const MIN_BAR_HEIGHT = 2;
const GRIDLINE_RATIOS = [0, 0.5, 1];

interface BarChartProps {
  values: number[];
  /** One per value; the axis shows the first, the middle and the last. */
  labels: string[];
  layout: ChartLayout;
  selectedIndex: number;
}

export const BarChart = ({
  values,
  labels,
  layout,
  selectedIndex,
}: BarChartProps): ReactElement => {
  const { width, axisMax, plotLeft, columnWidth } = layout;
  const lastIndex = labels.length - 1;
  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <G
        fill={colors.textLowEmphasis}
        fontFamily={fonts.regular}
        fontSize={LABEL_FONT_SIZE}
      >
        {GRIDLINE_RATIOS.map(ratio => {
          const y = BASELINE_Y - ratio * PLOT_HEIGHT;
          return (
            <Fragment key={ratio}>
              <Text
                x={plotLeft - AXIS_LABEL_GAP}
                y={y + LABEL_FONT_SIZE / 3}
                textAnchor="end"
              >
                {formatNumber(ratio * axisMax)}
              </Text>
              {ratio > 0 && (
                <Line
                  x1={plotLeft}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.border}
                  strokeDasharray="2 4"
                />
              )}
            </Fragment>
          );
        })}
        <Text x={plotLeft} y={DATE_LABEL_Y}>
          {labels[0]}
        </Text>
        <Text
          x={(plotLeft + width - columnWidth) / 2}
          y={DATE_LABEL_Y}
          textAnchor="middle"
        >
          {labels[Math.floor(lastIndex / 2)]}
        </Text>
        <Text x={width} y={DATE_LABEL_Y} textAnchor="end">
          {labels[lastIndex]}
        </Text>
      </G>
      {values.map((value, index) => {
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (value / axisMax) * PLOT_HEIGHT,
        );
        const color = value > 0 ? colors.archive : colors.border;
        return (
          <Rect
            key={index}
            x={plotLeft + index * columnWidth}
            y={BASELINE_Y - height}
            width={columnWidth * BAR_WIDTH_RATIO}
            height={height}
            fill={index === selectedIndex ? colors.points : color}
          />
        );
      })}
    </Svg>
  );
};
