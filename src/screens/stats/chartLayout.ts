import { CHART_DAY_COUNT } from '../../game/dailyTotals';
import { formatNumber } from '../../utils/formatNumber';

const MIN_AXIS_MAX = 10;
/** Multiples of a power of ten that stay round when halved for the middle gridline. */
const AXIS_MULTIPLIERS = [1, 1.2, 1.6, 2, 3, 4, 6, 8];
const AXIS_CHARACTER_WIDTH = 8;
export const AXIS_LABEL_GAP = 6;

export interface ChartLayout {
  width: number;
  axisMax: number;
  /** The x at which the first bar starts, to the right of the axis labels. */
  plotLeft: number;
  /** A bar and the gap after it. */
  columnWidth: number;
}

const calculateAxisMax = (maxValue: number): number => {
  const value = Math.max(MIN_AXIS_MAX, maxValue);
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const multiplier = AXIS_MULTIPLIERS.find(
    candidate => candidate * magnitude >= value,
  );
  return (multiplier ?? 10) * magnitude;
};

export const calculateChartLayout = (
  width: number,
  maxValue: number,
): ChartLayout => {
  const axisMax = calculateAxisMax(maxValue);
  const plotLeft =
    formatNumber(axisMax).length * AXIS_CHARACTER_WIDTH + AXIS_LABEL_GAP;
  return {
    width,
    axisMax,
    plotLeft,
    columnWidth: (width - plotLeft) / CHART_DAY_COUNT,
  };
};
