import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyToggles } from '../../components/settings/PrivacyToggles';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDependencies } from '../../hooks/useDependencies';
import { selectSettings } from '../../store/selectors/settingsSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { colors } from '../../theme/tokens';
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
        <ToggleRow
          icon="fast-forward"
          iconColor={colors.archive}
          title={t('settings.earlyArchive.title')}
          subtitle={t('settings.earlyArchive.subtitle')}
          isOn={settings.earlyArchive === 'on'}
          onChange={isOn =>
            dispatch(settingsChanged({ earlyArchive: isOn ? 'on' : 'off' }))
          }
        />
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
