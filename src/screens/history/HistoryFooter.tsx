import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { RowSkeleton } from '../../components/ui/RowSkeleton';
import { spacing } from '../../theme/tokens';

interface HistoryFooterProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands in for the older rows that are not loaded yet. */
export const HistoryFooter = ({
  hasFailed,
  onRetry,
}: HistoryFooterProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {hasFailed ? (
        <Banner
          icon="alert-circle"
          title={t('history.loadFailed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      ) : (
        <RowSkeleton />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
