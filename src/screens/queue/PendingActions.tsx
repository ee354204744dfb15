import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../components/actions/ActionRow';
import { EarlyArchiveToggle } from '../../components/settings/EarlyArchiveToggle';
import { BodyText } from '../../components/ui/BodyText';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectQueueProgress,
  selectUnsettledActions,
} from '../../store/selectors/actionSelectors';
import { colors, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';

const MAX_ROW_COUNT = 20;

export const PendingActions = (): ReactElement => {
  const { t } = useTranslation();
  const actions = useAppSelector(selectUnsettledActions);
  const { remainingMs } = useAppSelector(selectQueueProgress);
  if (actions.length === 0) {
    return (
      <BodyText
        align="center"
        color={colors.textMediumEmphasis}
        style={styles.idle}
      >
        {t('queue.idle')}
      </BodyText>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('queue.pending')}
        detail={t('queue.timeLeft', {
          duration: formatDuration(remainingMs, t),
        })}
      />
      <View style={styles.list}>
        <BodyText size={13} color={colors.textLowEmphasis}>
          {t('queue.explanation')}
        </BodyText>
        <EarlyArchiveToggle />
        {actions.slice(0, MAX_ROW_COUNT).map(action => (
          <ActionRow key={action.id} action={action} />
        ))}
        {actions.length > MAX_ROW_COUNT && (
          <BodyText align="center" size={13} color={colors.textLowEmphasis}>
            {t('queue.more', { count: actions.length - MAX_ROW_COUNT })}
          </BodyText>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  idle: { paddingVertical: spacing.xl },
  list: { gap: spacing.md },
});
