import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useConnectAccount } from '../../hooks/useConnectAccount';
import {
  selectAccounts,
  selectActiveAccountId,
} from '../../store/selectors/accountSelectors';
import { colors } from '../../theme/tokens';
import type { Account } from '../../types/account';
import { switchAccount } from '../../usecases/switchAccount';
import { Chip } from '../ui/Chip';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { getAccountColor } from './getAccountColor';

interface AccountSwitcherProps {
  onSwitch: () => void;
}

/** A row per account, which switches to it or reconnects it, and Add account. */
export const AccountSwitcher = ({
  onSwitch,
}: AccountSwitcherProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const activeAccountId = useAppSelector(selectActiveAccountId);
  const { startSignIn, isConnecting, errorMessage } = useConnectAccount();

  const renderAccount = (account: Account, index: number): ReactElement => {
    const isActive = account.id === activeAccountId;
    const rowProps = {
      icon: 'account',
      iconColor: getAccountColor(index),
      title: account.displayName,
      subtitle: account.email,
      isSelected: isActive,
    } as const;
    return account.status === 'reauth_needed' ? (
      <ListRow
        key={account.id}
        {...rowProps}
        accessibilityLabel={t('accounts.reconnectLabel', {
          email: account.email,
        })}
        trailing={<Chip label={t('common.reconnect')} color={colors.warning} />}
        onPress={() => startSignIn(account)}
      />
    ) : (
      <ListRow
        key={account.id}
        {...rowProps}
        accessibilityLabel={t('accounts.useLabel', { email: account.email })}
        trailing={
          isActive ? <Icon name="check-bold" color={colors.keep} /> : null
        }
        onPress={() => {
          dispatch(switchAccount(account.id));
          onSwitch();
        }}
      />
    );
  };

  return (
    <View>
      {accounts.map(renderAccount)}
      <ListRow
        icon="plus"
        iconColor={colors.textMediumEmphasis}
        title={t(isConnecting ? 'accounts.connecting' : 'accounts.add')}
        trailing={null}
        onPress={() => startSignIn()}
      />
      {errorMessage && <ErrorText message={errorMessage} />}
    </View>
  );
};
