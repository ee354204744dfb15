import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Panel } from './Panel';
import { Skeleton } from './Skeleton';

/** The shape of a list row with a sender tile. */
export const RowSkeleton = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Panel
      accessible
      accessibilityLabel={t('common.loading')}
      style={styles.row}
    >
      <Skeleton width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} />
      <View style={styles.lines}>
        <Skeleton width="50%" />
        <Skeleton width="80%" />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
