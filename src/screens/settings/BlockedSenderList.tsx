import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { BodyText } from '../../components/ui/BodyText';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { colors, spacing } from '../../theme/tokens';
import type { BlockedSender } from '../../types/blockedSender';
import { findDeletedFilters } from '../../usecases/blockedSenders/findDeletedFilters';
import { BlockedSenderRow } from './BlockedSenderRow';

interface BlockedSenderListProps {
  senders: BlockedSender[];
  onUnblock: () => void;
}

export const BlockedSenderList = ({
  senders,
  onUnblock,
}: BlockedSenderListProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletedFilters = useAsyncResult(
    useCallback(
      () => dispatch(findDeletedFilters(senders)),
      [dispatch, senders],
    ),
  );
  return (
    <FlatList
      data={senders}
      keyExtractor={sender => sender.actionId}
      renderItem={({ item: sender }) => (
        <BlockedSenderRow
          sender={sender}
          isFilterDeleted={deletedFilters.value?.has(sender.actionId) ?? false}
          onUnblock={onUnblock}
        />
      )}
      ListHeaderComponent={
        deletedFilters.hasFailed ? (
          <Banner
            icon="cloud-alert"
            title={t('settings.blocked.checkFailed')}
            action={{
              label: t('common.retry'),
              onPress: deletedFilters.reload,
            }}
          />
        ) : (
          <BodyText color={colors.textMediumEmphasis}>
            {t('settings.blocked.intro')}
          </BodyText>
        )
      }
      // Each mounted row makes a Gmail request.
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
