import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface ToggleRowProps
  extends Pick<ListRowProps, 'icon' | 'iconColor' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const ToggleRow = ({
  isOn,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement => (
  <Touchable
    accessibilityRole="switch"
    accessibilityLabel={rowProps.title}
    accessibilityHint={rowProps.subtitle}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
  >
    <ListRow {...rowProps} trailing={<Toggle isOn={isOn} />} />
  </Touchable>
);
