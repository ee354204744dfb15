import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { ListRow } from '../../components/ui/ListRow';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDependencies } from '../../hooks/useDependencies';
import { selectSettings } from '../../store/selectors/settingsSelectors';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { colors } from '../../theme/tokens';
import { enableReminder } from '../../usecases/reminders/enableReminder';
import { formatTime } from '../../utils/formatDate';

export const ReminderSettings = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock, links, views } = useDependencies();
  const { isReminderEnabled, reminderTime } = useAppSelector(selectSettings);
  const [isDenied, setIsDenied] = useState(false);
  const time = formatTime(
    new Date(clock.now()).setHours(reminderTime.hour, reminderTime.minute),
  );

  const toggleReminder = async (isOn: boolean): Promise<void> => {
    if (isOn) {
      setIsDenied(!(await dispatch(enableReminder())));
    } else {
      dispatch(settingsChanged({ isReminderEnabled: false }));
    }
  };

  return (
    <>
      <ToggleRow
        icon="bell-ring"
        iconColor={colors.points}
        title={t('settings.reminder.title')}
        subtitle={
          isReminderEnabled
            ? t('settings.reminder.subtitleOn', { time })
            : t('settings.reminder.subtitleOff')
        }
        isOn={isReminderEnabled}
        onChange={isOn => void toggleReminder(isOn)}
      />
      {isDenied && (
        <Banner
          icon="bell-off"
          title={t('settings.reminder.deniedTitle')}
          message={t('settings.reminder.deniedMessage')}
          action={{
            label: t('settings.reminder.openSystemSettings'),
            onPress: () => void links.openSystemSettings(),
          }}
        />
      )}
      {isReminderEnabled && (
        <ListRow
          icon="clock-outline"
          iconColor={colors.points}
          title={t('settings.reminder.time')}
          subtitle={t('settings.reminder.timeSubtitle')}
          trailing={
            <views.TimePicker
              value={reminderTime}
              label={time}
              accessibilityLabel={t('settings.reminder.time')}
              onChange={value =>
                dispatch(settingsChanged({ reminderTime: value }))
              }
            />
          }
        />
      )}
    </>
  );
};
