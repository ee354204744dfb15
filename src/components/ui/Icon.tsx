import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useColorFilter } from '../../hooks/useColorFilter';
import type { IconName } from '../../theme/actionStyles';
import { colors } from '../../theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control supplies the accessible name. */
export const Icon = ({
  name,
  size = 22,
  color = colors.text,
}: IconProps): ReactElement => {
  const filterColor = useColorFilter();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={filterColor(color)}
    />
  );
};
