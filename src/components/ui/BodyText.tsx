import { createContext, useContext, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { colors, fonts } from '../../theme/tokens';

export const LINE_HEIGHTS = {
  12: 16,
  13: 18,
  15: 20,
  16: 24,
  18: 24,
  22: 28,
  24: 30,
};

/** Limits the system font scale for all body text in a subtree. */
export const MaxFontScaleContext = createContext(2);

interface BodyTextProps extends TextProps {
  size?: keyof typeof LINE_HEIGHTS;
  color?: string;
  isBold?: boolean;
  align?: TextStyle['textAlign'];
}

export const BodyText = ({
  size = 15,
  color = colors.text,
  isBold = false,
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: BodyTextProps): ReactElement => {
  const filterColor = useColorFilter();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    maxFontSizeMultiplier ?? Infinity,
  );
  const textStyle: TextStyle = {
    fontFamily: isBold ? fonts.bold : fonts.regular,
    fontSize: size,
    lineHeight: LINE_HEIGHTS[size],
    color: filterColor(color),
    textAlign: align,
  };
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyle, style]}
      {...textProps}
    />
  );
};
