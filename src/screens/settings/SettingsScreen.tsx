import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EarlyArchiveToggle } from '../../components/settings/EarlyArchiveToggle';
import { PrivacyToggles } from '../../components/settings/PrivacyToggles';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDependencies } from '../../hooks/useDependencies';
import { selectSettings } from '../../store/selectors/settingsSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { AccountLinks } from './AccountLinks';
import { ReminderSettings } from './ReminderSettings';
import { ResetGameRow } from './ResetGameRow';
import { SettingsPage } from './SettingsPage';
import { SettingsSection } from './SettingsSection';

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { appVersion } = useDependencies();
  const settings = useAppSelector(selectSettings);
  return (
    <SettingsPage
      title={t('settings.title')}
      footnote={t('settings.version', { version: appVersion })}
    >
      <SettingsSection title={t('accounts.title')}>
        <AccountLinks />
      </SettingsSection>
      <SettingsSection title={t('settings.section.game')}>
        <ReminderSettings />
        <ToggleRow
          icon="vibrate"
          title={t('settings.haptics')}
          isOn={settings.isHapticsEnabled}
          onChange={isHapticsEnabled =>
            dispatch(settingsChanged({ isHapticsEnabled }))
          }
        />
        <EarlyArchiveToggle />
      </SettingsSection>
      <SettingsSection title={t('settings.section.privacy')}>
        <PrivacyToggles />
      </SettingsSection>
      <SettingsSection>
        <ResetGameRow />
      </SettingsSection>
    </SettingsPage>
  );
};
