import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { colors, fonts } from '../../theme/tokens';

const LINE_HEIGHTS = { 12: 16, 13: 18, 15: 20, 16: 24, 18: 24, 22: 28, 24: 30 };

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
  style,
  ...textProps
}: BodyTextProps): ReactElement => {
  const filterColor = useColorFilter();
  const textStyle: TextStyle = {
    fontFamily: isBold ? fonts.bold : fonts.regular,
    fontSize: size,
    lineHeight: LINE_HEIGHTS[size],
    color: filterColor(color),
    textAlign: align,
  };
  return (
    <Text maxFontSizeMultiplier={2} style={[textStyle, style]} {...textProps} />
  );
};
