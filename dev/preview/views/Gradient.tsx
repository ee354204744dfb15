import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../../src/types/nativeViews';

const CSS_DIRECTIONS = { vertical: 'to bottom', horizontal: 'to right' };

export const Gradient = ({
  colors,
  direction,
  style,
  children,
}: GradientProps): ReactElement => {
  const stops = [CSS_DIRECTIONS[direction], ...colors].join(', ');
  // react-native-web accepts CSS properties that ViewStyle does not declare.
  const background = { backgroundImage: `linear-gradient(${stops})` };
  return <View style={[background as ViewStyle, style]}>{children}</View>;
};
