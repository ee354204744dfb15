import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { mixColors } from '../../theme/colorUtils';
import {
  BORDER_WIDTH,
  colors,
  HARD_SHADOW_OFFSET,
  radii,
} from '../../theme/tokens';

interface RaisedPressableProps extends PressableProps {
  /** Colour of the border; the shadow is a darker shade of it. */
  color: string;
  fillColor?: string;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bordered surface that moves onto its hard shadow while pressed. */
export const RaisedPressable = ({
  color,
  fillColor = colors.surface,
  style,
  contentStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement => {
  const filterColor = useColorFilter();
  const shadowColor = filterColor(mixColors(color, colors.background, 0.52));
  const surfaceColors = {
    borderColor: filterColor(color),
    backgroundColor: filterColor(fillColor),
  };
  return (
    <Pressable
      accessibilityRole="button"
      style={[styles.container, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.shadow, { backgroundColor: shadowColor }]} />
          <View
            style={[
              styles.surface,
              surfaceColors,
              contentStyle,
              pressed && styles.pressed,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  container: { paddingBottom: HARD_SHADOW_OFFSET },
  shadow: {
    position: 'absolute',
    top: HARD_SHADOW_OFFSET,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.panel,
  },
  surface: {
    flexGrow: 1,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.panel,
  },
  pressed: { transform: [{ translateY: HARD_SHADOW_OFFSET }] },
});
