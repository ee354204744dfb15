import type { TFunction } from 'i18next';
import type { DailyTotal } from '../../game/dailyTotals';
import { formatMonthDay } from '../../utils/formatDate';

/** The chart as one sentence for a screen reader. `days` is not empty. */
export const formatChartSummary = (
  days: DailyTotal[],
  t: TFunction,
): string => {
  const dayCount = days.length;
  const totalCount = days.reduce((total, day) => total + day.cleanedCount, 0);
  if (totalCount === 0) {
    return t('stats.chart.emptySummary', { dayCount });
  }
  const bestDay = days.reduce((best, day) =>
    day.cleanedCount > best.cleanedCount ? day : best,
  );
  return t('stats.chart.summary', {
    dayCount,
    total: t('common.emailCount', { count: totalCount }),
    bestDate: formatMonthDay(bestDay.date),
    bestTotal: t('common.emailCount', { count: bestDay.cleanedCount }),
  });
};
