import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../theme/tokens';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A flat button of at least `MIN_TOUCH_SIZE` that dims while pressed. */
export const Touchable = ({
  style,
  ...pressableProps
}: TouchableProps): ReactElement => (
  <Pressable
    accessibilityRole="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
