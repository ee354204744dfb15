import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { UncountedMailNote } from '../../components/game/UncountedMailNote';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { listRecentDailyTotals } from '../../game/dailyTotals';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLocalDate } from '../../hooks/useLocalDate';
import { selectGame } from '../../store/selectors/gameSelectors';
import { spacing } from '../../theme/tokens';
import { ChartPanel } from './ChartPanel';
import { LevelPanel } from './LevelPanel';
import { TotalsGrid } from './TotalsGrid';
import { TrashPanel } from './TrashPanel';

export const StatsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const game = useAppSelector(selectGame);
  const currentDate = useLocalDate();
  const { points, trashBytes, deletedCount } = game.totals;
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Stats')} />
      <UncountedMailNote />
      <ScrollView contentContainerStyle={styles.content}>
        <LevelPanel points={points} />
        <TotalsGrid game={game} currentDate={currentDate} />
        <ChartPanel
          days={listRecentDailyTotals(game.dailyTotals, currentDate)}
        />
        <TrashPanel sizeBytes={trashBytes} messageCount={deletedCount} />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
