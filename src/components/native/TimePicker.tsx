import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '../../theme/tokens';
import type { TimePickerProps } from '../../types/nativeViews';
import { SmallButton } from '../ui/SmallButton';

export const TimePicker = ({
  value,
  label,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement => {
  const pickerProps = {
    mode: 'time',
    // A fixed date, because the day of a daylight-saving change lacks an hour.
    value: new Date(2020, 0, 1, value.hour, value.minute),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  } as const;

  // The Android picker is a dialog, without a control that opens it.
  return Platform.OS === 'android' ? (
    <SmallButton
      label={label}
      icon="clock-outline"
      accessibilityLabel={`${accessibilityLabel}, ${label}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  ) : (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant="dark"
      accentColor={colors.primary}
      accessibilityLabel={accessibilityLabel}
    />
  );
};
