import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { Mascot } from '../../components/ui/Mascot';
import { Screen } from '../../components/ui/Screen';
import { Wordmark } from '../../components/ui/Wordmark';
import { useDependencies } from '../../hooks/useDependencies';
import type { LoadStatus } from '../../hooks/useRuntimeLoader';
import { spacing } from '../../theme/tokens';

interface StartupScreenProps {
  status: LoadStatus;
  onRetry: () => void;
}

export const StartupScreen = ({
  status,
  onRetry,
}: StartupScreenProps): ReactElement => {
  const { t } = useTranslation();
  const { splash } = useDependencies();
  useEffect(() => {
    splash.hideSplash();
  }, [splash]);

  return (
    <Screen hasStars hasGrid>
      {status === 'loading' ? (
        <View
          accessible
          accessibilityRole="progressbar"
          accessibilityLabel={t('common.loading')}
          style={styles.loading}
        >
          <Mascot scale={6} isHopping />
          <Wordmark size={24} />
        </View>
      ) : (
        <EmptyState
          title={t(`common.startup.${status}Title`)}
          message={t(`common.startup.${status}Message`)}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: onRetry,
          }}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
