import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Chip } from '../../components/ui/Chip';
import { ErrorText } from '../../components/ui/ErrorText';
import { SenderPanel } from '../../components/ui/SenderPanel';
import { SmallButton } from '../../components/ui/SmallButton';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useOperation } from '../../hooks/useOperation';
import {
  selectAccount,
  selectAccounts,
} from '../../store/selectors/accountSelectors';
import { colors, spacing } from '../../theme/tokens';
import type { BlockedSender } from '../../types/blockedSender';
import { checkStillSending } from '../../usecases/blockedSenders/checkStillSending';
import { unblockSender } from '../../usecases/blockedSenders/unblockSender';
import { formatFullDate } from '../../utils/formatDate';

interface BlockedSenderRowProps {
  sender: BlockedSender;
  isFilterDeleted: boolean;
  onUnblock: () => void;
}

export const BlockedSenderRow = ({
  sender,
  isFilterDeleted,
  onUnblock,
}: BlockedSenderRowProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accountEmail = useAppSelector(state =>
    selectAccounts(state).length > 1
      ? selectAccount(state, sender.accountId)?.email
      : undefined,
  );
  const isStillSending = useAsyncResult(
    useCallback(() => dispatch(checkStillSending(sender)), [dispatch, sender]),
  ).value;
  const unblock = useOperation(() =>
    dispatch(unblockSender(sender)).then(onUnblock),
  );
  const buttonKey = isFilterDeleted
    ? 'settings.blocked.remove'
    : 'settings.blocked.unblock';
  return (
    <SenderPanel
      address={sender.filterCriteria.from}
      name={sender.senderName}
      buttons={
        <SmallButton
          label={t(buttonKey)}
          accessibilityLabel={t(`${buttonKey}Label`, {
            sender: sender.senderName,
          })}
          isDisabled={unblock.isRunning}
          onPress={unblock.start}
        />
      }
    >
      <BodyText size={12} numberOfLines={1} color={colors.textLowEmphasis}>
        {sender.filterCriteria.from}
      </BodyText>
      <BodyText size={12} color={colors.textMediumEmphasis}>
        {[
          formatFullDate(sender.blockedAt),
          t(`history.unsubscribeResult.${sender.unsubscribeResult}`),
          accountEmail,
        ]
          .filter(Boolean)
          .join(' · ')}
      </BodyText>
      {(isStillSending || isFilterDeleted) && (
        <View style={styles.chips}>
          {isStillSending && (
            <Chip
              icon="email-alert-outline"
              label={t('settings.blocked.stillSending')}
              color={colors.warning}
            />
          )}
          {isFilterDeleted && (
            <Chip
              label={t('settings.blocked.filterDeleted')}
              color={colors.delete}
              maxLineCount={2}
            />
          )}
        </View>
      )}
      {unblock.failureReason && (
        <ErrorText
          message={t('settings.blocked.unblockFailed', {
            reason: unblock.failureReason,
          })}
        />
      )}
    </SenderPanel>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
