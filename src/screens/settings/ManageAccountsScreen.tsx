import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAccountColor } from '../../components/accounts/getAccountColor';
import { Button } from '../../components/ui/Button';
import { ErrorText } from '../../components/ui/ErrorText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useConnectAccount } from '../../hooks/useConnectAccount';
import type { RootScreenProps } from '../../navigation/routes';
import {
  selectAccounts,
  selectActiveAccountId,
} from '../../store/selectors/accountSelectors';
import { spacing } from '../../theme/tokens';
import { AccountPanel } from './AccountPanel';
import { SettingsPage } from './SettingsPage';

export const ManageAccountsScreen = ({
  navigation,
}: RootScreenProps<'ManageAccounts'>): ReactElement => {
  const { t } = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const activeAccountId = useAppSelector(selectActiveAccountId);
  const { startSignIn, isConnecting, errorMessage } = useConnectAccount();
  return (
    <SettingsPage
      title={t('accounts.title')}
      footnote={t('accounts.sharedProgress')}
      onBack={navigation.goBack}
    >
      {accounts.map((account, index) => (
        <AccountPanel
          key={account.id}
          account={account}
          color={getAccountColor(index)}
          isActive={account.id === activeAccountId}
          onReconnect={() => startSignIn(account)}
        />
      ))}
      <View style={styles.addAccount}>
        <Button
          icon="plus"
          label={t('accounts.add')}
          isBusy={isConnecting}
          onPress={() => startSignIn()}
        />
        {errorMessage && <ErrorText message={errorMessage} />}
      </View>
    </SettingsPage>
  );
};

const styles = StyleSheet.create({
  addAccount: { gap: spacing.sm, marginTop: spacing.lg },
});
