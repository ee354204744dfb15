import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/actionStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: string;
  size?: number;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  color,
  size = 26,
  isDisabled = false,
}: IconButtonProps): ReactElement => (
  <Touchable
    accessibilityLabel={accessibilityLabel}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, isDisabled && styles.disabled]}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
