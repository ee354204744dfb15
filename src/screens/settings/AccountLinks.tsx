import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccounts } from '../../store/selectors/accountSelectors';
import { colors } from '../../theme/tokens';
import { useBlockedSenders } from './useBlockedSenders';

export const AccountLinks = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useAppSelector(selectAccounts);
  const blockedSenders = useBlockedSenders().value;
  return (
    <>
      <ListRow
        icon="account-multiple"
        title={t('accounts.manage')}
        subtitle={t('settings.connectedCount', { count: accounts.length })}
        onPress={() => navigation.navigate('ManageAccounts')}
      />
      <ListRow
        icon="email-off-outline"
        iconColor={colors.unsubscribe}
        title={t('settings.blocked.title')}
        subtitle={
          blockedSenders &&
          t('settings.blocked.count', { count: blockedSenders.length })
        }
        onPress={() => navigation.navigate('BlockedSenders')}
      />
      <ListRow
        icon="key-remove"
        iconColor={colors.archive}
        title={t('settings.revoke.rowTitle')}
        onPress={() => navigation.navigate('RevokeHelp')}
      />
    </>
  );
};
