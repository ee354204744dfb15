import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { BodyText } from '../../components/ui/BodyText';
import { Panel } from '../../components/ui/Panel';
import { PixelText } from '../../components/ui/PixelText';
import type { DailyTotal } from '../../game/dailyTotals';
import { colors, spacing } from '../../theme/tokens';
import { formatMonthDay } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatNumber';
import { BarChart, CHART_HEIGHT } from './BarChart';
import { calculateChartLayout } from './chartLayout';
import { formatChartSummary } from './formatChartSummary';
import { useBarSelection } from './useBarSelection';

interface ChartPanelProps {
  /** Oldest first; the last one is today. */
  days: DailyTotal[];
}

export const ChartPanel = ({ days }: ChartPanelProps): ReactElement => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const values = days.map(day => day.cleanedCount);
  const labels = days.map((day, index) =>
    index === days.length - 1 ? t('common.today') : formatMonthDay(day.date),
  );
  const maxValue = Math.max(...values);
  const layout = calculateChartLayout(width, maxValue);
  const { selectedIndex, gesture, accessibilityProps } =
    useBarSelection(layout);
  const selectedLabel = labels[selectedIndex];
  const selectedValue = formatNumber(values[selectedIndex] ?? 0);

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <PixelText accessibilityRole="header" size={10} color={colors.primary}>
          {t('stats.chart.title', { dayCount: days.length })}
        </PixelText>
        <BodyText size={13} color={colors.textMediumEmphasis}>
          {selectedLabel}:{' '}
          <BodyText isBold size={13} color={colors.points}>
            {selectedValue}
          </BodyText>
        </BodyText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...accessibilityProps}
          accessibilityLabel={formatChartSummary(days, t)}
          aria-valuetext={`${selectedLabel}: ${selectedValue}`}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <BarChart
              values={values}
              labels={labels}
              layout={layout}
              selectedIndex={selectedIndex}
            />
          )}
          {maxValue === 0 && (
            <BodyText
              size={13}
              color={colors.textMediumEmphasis}
              align="center"
              style={styles.emptyHint}
            >
              {t('stats.chart.empty')}
            </BodyText>
          )}
        </View>
      </GestureDetector>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chart: { height: CHART_HEIGHT },
  emptyHint: {
    position: 'absolute',
    top: spacing.xl,
    left: spacing.xl,
    right: 0,
  },
});
