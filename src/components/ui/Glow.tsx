import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColorFilter } from '../../hooks/useColorFilter';
import { colors } from '../../theme/tokens';

interface GlowProps {
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A radial gradient. It is absolute, so its parent's alignment positions it. */
export const Glow = ({ size, style }: GlowProps): ReactElement => {
  const gradientId = useId();
  const color = useColorFilter()(colors.border);
  return (
    <View aria-hidden style={[styles.glow, style]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={0.9} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={size} height={size} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});
