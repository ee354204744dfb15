import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { useDependencies } from '../../hooks/useDependencies';
import { BORDER_WIDTH, colors, radii } from '../../theme/tokens';

const GRADIENT_COLORS = [colors.surfaceElevated, colors.surface];

interface CardFrameProps {
  /** Applies to the top and the sides. */
  padding: number;
  borderColor?: string;
  children: ReactNode;
}

export const CardFrame = ({
  padding,
  borderColor = colors.primary,
  children,
}: CardFrameProps): ReactElement => {
  const { Gradient } = useDependencies().views;
  const filterColor = useColorFilter();
  return (
    <View
      style={[
        styles.frame,
        {
          paddingTop: padding,
          paddingHorizontal: padding,
          borderColor: filterColor(borderColor),
        },
      ]}
    >
      <Gradient
        colors={GRADIENT_COLORS.map(filterColor)}
        direction="vertical"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
});
