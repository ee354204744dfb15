import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { RowSkeleton } from '../../components/ui/RowSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { BlockedSenderList } from './BlockedSenderList';
import { useBlockedSenders } from './useBlockedSenders';

export const BlockedSendersScreen = ({
  navigation,
}: RootScreenProps<'BlockedSenders'>): ReactElement => {
  const { t } = useTranslation();
  const { value: senders, hasFailed, reload } = useBlockedSenders();

  const renderContent = (): ReactElement => {
    if (hasFailed) {
      return (
        <EmptyState
          title={t('settings.blocked.loadFailedTitle')}
          message={t('settings.blocked.loadFailed')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      );
    }
    if (senders === undefined) {
      return (
        <View style={styles.skeleton}>
          <RowSkeleton />
        </View>
      );
    }
    if (senders.length === 0) {
      return (
        <EmptyState
          title={t('settings.blocked.emptyTitle')}
          message={t('settings.blocked.emptyMessage')}
        />
      );
    }
    return <BlockedSenderList senders={senders} onUnblock={reload} />;
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('settings.blocked.screenTitle')}
        onBack={navigation.goBack}
      />
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg } });
