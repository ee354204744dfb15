import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSettings } from '../../store/selectors/settingsSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { colors } from '../../theme/tokens';
import { ToggleRow } from '../ui/ToggleRow';

export const PrivacyToggles = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <>
      <ToggleRow
        icon="counter"
        iconColor={colors.keep}
        title={t('onboarding.privacy.usageTitle')}
        subtitle={t('onboarding.privacy.usageSubtitle')}
        isOn={settings.isUsageReportingEnabled}
        onChange={isOn =>
          dispatch(settingsChanged({ isUsageReportingEnabled: isOn }))
        }
      />
      <ToggleRow
        icon="bug"
        iconColor={colors.keep}
        title={t('onboarding.privacy.crashTitle')}
        subtitle={t('onboarding.privacy.crashSubtitle')}
        isOn={settings.isCrashReportingEnabled}
        onChange={isOn =>
          dispatch(settingsChanged({ isCrashReportingEnabled: isOn }))
        }
      />
    </>
  );
};
