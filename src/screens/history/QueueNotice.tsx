import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectQueueProgress,
  selectUnsettledActions,
} from '../../store/selectors/actionSelectors';
import { selectConnectionProblem } from '../../store/selectors/statusSelectors';
import { colors, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';

/** The time that the unsettled actions need, or why they are paused. */
export const QueueNotice = (): ReactElement | null => {
  const { t } = useTranslation();
  const hasUnsettledAction = useAppSelector(
    state => selectUnsettledActions(state).length > 0,
  );
  const problem = useAppSelector(selectConnectionProblem);
  const { remainingMs } = useAppSelector(selectQueueProgress);
  if (!hasUnsettledAction) {
    return null;
  }
  return (
    <BodyText
      size={13}
      color={problem ? colors.warning : colors.archive}
      style={styles.notice}
    >
      {problem
        ? t(`queue.paused.${problem}`)
        : t('queue.keepOpen', { duration: formatDuration(remainingMs, t) })}
    </BodyText>
  );
};

const styles = StyleSheet.create({ notice: { paddingTop: spacing.sm } });
