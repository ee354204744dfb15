import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { ActionRow } from '../../components/actions/ActionRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { getContribution } from '../../game/actionTotals';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDependencies } from '../../hooks/useDependencies';
import {
  selectHasOlderHistory,
  selectHistoryRows,
  selectHistoryStatus,
} from '../../store/selectors/historySelectors';
import { spacing } from '../../theme/tokens';
import { loadOlderHistory } from '../../usecases/loadOlderHistory';
import { formatRelativeDate } from '../../utils/formatDate';
import { groupByDay, type DaySection } from './groupByDay';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFooter } from './HistoryFooter';
import { QueueNotice } from './QueueNotice';

/** With fewer rows the list may not scroll, so older rows load unasked. */
const MIN_ROW_COUNT = 20;

const RowSeparator = (): ReactElement => <View style={styles.separator} />;

export const HistoryList = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const rows = useAppSelector(selectHistoryRows);
  const status = useAppSelector(selectHistoryStatus);
  const hasOlderRows = useAppSelector(selectHasOlderHistory);
  const sections = useMemo(() => groupByDay(rows), [rows]);
  const loadOlderRows = (): void => void dispatch(loadOlderHistory());

  useEffect(() => {
    if (rows.length < MIN_ROW_COUNT && status === 'idle') {
      void dispatch(loadOlderHistory());
    }
  }, [dispatch, rows, status]);

  const renderHeader = ({ key, data }: DaySection): ReactElement => {
    const isPartial = hasOlderRows && key === rows[rows.length - 1]?.localDate;
    const count = data.reduce(
      (sum, action) => sum + getContribution(action).cleanedCount,
      0,
    );
    return (
      <SectionHeader
        title={formatRelativeDate(key, clock.now(), t)}
        detail={isPartial ? undefined : t('history.cleanedCount', { count })}
      />
    );
  };

  if (rows.length === 0 && !hasOlderRows) {
    return <HistoryEmptyState />;
  }
  return (
    <SectionList
      testID="history-list"
      sections={sections}
      renderItem={({ item }) => <ActionRow action={item} />}
      renderSectionHeader={({ section }) => renderHeader(section)}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={QueueNotice}
      ListFooterComponent={
        hasOlderRows ? (
          <HistoryFooter
            hasFailed={status === 'failed'}
            onRetry={loadOlderRows}
          />
        ) : null
      }
      onEndReached={status === 'idle' ? loadOlderRows : undefined}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  separator: { height: spacing.md },
});
