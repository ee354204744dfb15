import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSettings } from '../../store/selectors/settingsSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { colors } from '../../theme/tokens';
import { ToggleRow } from '../ui/ToggleRow';

export const EarlyArchiveToggle = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { earlyArchive } = useAppSelector(selectSettings);
  return (
    <ToggleRow
      icon="fast-forward"
      iconColor={colors.archive}
      title={t('settings.earlyArchive.title')}
      subtitle={t('settings.earlyArchive.subtitle')}
      isOn={earlyArchive === 'on'}
      onChange={isOn =>
        dispatch(settingsChanged({ earlyArchive: isOn ? 'on' : 'off' }))
      }
    />
  );
};
