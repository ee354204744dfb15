import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/ui/Panel';
import { Skeleton } from '../../components/ui/Skeleton';
import { spacing } from '../../theme/tokens';

export const MessageSkeleton = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('detail.loading')}
      style={styles.container}
    >
      <Skeleton width="80%" height={24} />
      <View style={styles.sender}>
        <Skeleton width={45} height={45} />
        <View style={styles.senderLines}>
          <Skeleton width="40%" />
          <Skeleton width="60%" />
        </View>
      </View>
      <Panel style={styles.body}>
        <Skeleton height={56} />
        <Skeleton width="55%" />
        <Skeleton />
        <Skeleton />
        <Skeleton width="75%" />
        <Skeleton width={136} height={40} />
      </Panel>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg, paddingTop: spacing.xs },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  senderLines: { flex: 1, gap: spacing.sm },
  body: { flex: 1, gap: spacing.lg, padding: spacing.lg, overflow: 'hidden' },
});
