import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useDependencies } from '../../hooks/useDependencies';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../theme/tokens';
import { SettingsPage } from './SettingsPage';
import { SettingsSection } from './SettingsSection';

const GOOGLE_CONNECTIONS_URL = 'https://myaccount.google.com/connections';

const STEPS = [
  { key: 'open', icon: 'numeric-1-box' },
  { key: 'select', icon: 'numeric-2-box' },
  { key: 'confirm', icon: 'numeric-3-box' },
] as const;

export const RevokeHelpScreen = ({
  navigation,
}: RootScreenProps<'RevokeHelp'>): ReactElement => {
  const { t } = useTranslation();
  const { links } = useDependencies();
  return (
    <SettingsPage
      title={t('settings.revoke.title')}
      footnote={t('settings.revoke.filtersStay')}
      onBack={navigation.goBack}
    >
      <BodyText size={16} color={colors.textMediumEmphasis}>
        {t('settings.revoke.intro')}
      </BodyText>
      <SettingsSection title={t('settings.revoke.inAppTitle')}>
        <ListRow
          icon="account-remove-outline"
          iconColor={colors.delete}
          title={t('accounts.remove')}
          subtitle={t('settings.revoke.inAppSubtitle')}
          onPress={() => navigation.navigate('ManageAccounts')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.revoke.inGoogleTitle')}>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={colors.archive}
            title={t(`settings.revoke.steps.${key}`)}
          />
        ))}
      </SettingsSection>
      <Button
        icon="open-in-new"
        label={t('settings.revoke.openGoogle')}
        style={styles.button}
        onPress={() => void links.openUrl(GOOGLE_CONNECTIONS_URL)}
      />
    </SettingsPage>
  );
};

const styles = StyleSheet.create({ button: { marginTop: spacing.lg } });
