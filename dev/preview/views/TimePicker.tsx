import type { CSSProperties, ReactElement } from 'react';
import type { TimePickerProps } from '../../../src/types/nativeViews';

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

export const TimePicker = ({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement => (
  <input
    type="time"
    aria-label={accessibilityLabel}
    value={`${padTwoDigits(value.hour)}:${padTwoDigits(value.minute)}`}
    style={inputStyle}
    onChange={event => {
      const time = event.currentTarget.valueAsDate;
      if (time) {
        onChange({ hour: time.getUTCHours(), minute: time.getUTCMinutes() });
      }
    }}
  />
);

// Resembles the compact picker of iOS in dark mode.
const inputStyle: CSSProperties = {
  height: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 8,
  background: 'rgba(118, 118, 128, 0.24)',
  color: '#fff',
  font: '16px SpaceGrotesk-Regular',
};
