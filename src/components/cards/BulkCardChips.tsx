import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { colors, spacing } from '../../theme/tokens';
import type { SenderGroup } from '../../types/deck';
import { Chip } from '../ui/Chip';
import { describeDateRange } from './cardText';

const MAX_DATE_RANGE_LENGTH = 21;

interface BulkCardChipsProps {
  group: SenderGroup;
  isNarrow: boolean;
}

export const BulkCardChips = ({
  group,
  isNarrow,
}: BulkCardChipsProps): ReactElement => {
  const { t } = useTranslation();
  const nowMs = useDependencies().clock.now();
  return (
    <View style={styles.row}>
      <Chip
        icon={isNarrow ? undefined : 'calendar-range'}
        label={describeDateRange(group, nowMs, t, MAX_DATE_RANGE_LENGTH)}
      />
      {group.unsubscribeMethods.length > 0 && (
        <Chip
          icon={isNarrow ? undefined : 'email-off-outline'}
          color={colors.unsubscribe}
          label={t(
            isNarrow
              ? 'common.action.unsubscribe'
              : 'swipe.card.canUnsubscribe',
          )}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
});
