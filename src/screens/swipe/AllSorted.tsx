import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedBar } from '../../components/ui/SegmentedBar';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectIsQueueArchivedEarly,
  selectQueueProgress,
} from '../../store/selectors/actionSelectors';
import { colors } from '../../theme/tokens';

interface AllSortedProps {
  level: number;
}

/** No card is left, but pending actions are still moving mail. */
export const AllSorted = ({ level }: AllSortedProps): ReactElement => {
  const { t } = useTranslation();
  const { processedCount, messageCount } = useAppSelector(selectQueueProgress);
  const isArchivedEarly = useAppSelector(selectIsQueueArchivedEarly);
  return (
    <EmptyState
      level={level}
      title={t('swipe.empty.moving.title')}
      titleColor={colors.archive}
      message={
        isArchivedEarly
          ? t('swipe.empty.moving.checking')
          : t('swipe.empty.moving.message', {
              count: messageCount - processedCount,
            })
      }
    >
      <SegmentedBar
        progress={messageCount > 0 ? processedCount / messageCount : 1}
        color={colors.archive}
        endColor={colors.keep}
        height={12}
        style={styles.bar}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch' },
});
