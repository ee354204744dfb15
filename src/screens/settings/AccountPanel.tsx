import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Chip } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { SmallButton } from '../../components/ui/SmallButton';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { colors, spacing } from '../../theme/tokens';
import type { Account } from '../../types/account';
import { removeAccount } from '../../usecases/removeAccount';
import { formatFullDate } from '../../utils/formatDate';
import { EraseDialog } from './EraseDialog';
import { SettingsSection } from './SettingsSection';

interface AccountPanelProps {
  account: Account;
  color: string;
  isActive: boolean;
  onReconnect: () => void;
}

export const AccountPanel = ({
  account,
  color,
  isActive,
  onReconnect,
}: AccountPanelProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRemoving, setIsRemoving] = useState(false);
  const { email } = account;
  return (
    <SettingsSection>
      <ListRow
        icon="account"
        iconColor={color}
        title={account.displayName}
        subtitle={email}
        trailing={
          isActive && <Chip label={t('accounts.active')} color={colors.keep} />
        }
      />
      <View style={styles.footer}>
        <BodyText size={13} color={colors.textLowEmphasis}>
          {t('accounts.addedOn', { date: formatFullDate(account.addedAt) })}
        </BodyText>
        <View style={styles.buttons}>
          {account.status === 'reauth_needed' && (
            <SmallButton
              label={t('common.reconnect')}
              accessibilityLabel={t('accounts.reconnectLabel', { email })}
              color={colors.warning}
              onPress={onReconnect}
            />
          )}
          <SmallButton
            label={t('accounts.removeButton')}
            accessibilityLabel={t('accounts.removeLabel', { email })}
            color={colors.delete}
            onPress={() => setIsRemoving(true)}
          />
        </View>
      </View>
      {isRemoving && (
        <EraseDialog
          icon="account-remove-outline"
          title={t('accounts.removal.title', { email })}
          message={t('accounts.removal.message')}
          confirmLabel={t('accounts.remove')}
          eraseData={isForced => dispatch(removeAccount(account.id, isForced))}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
