import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { colors, COMPACT_FONT_SCALE, fonts } from '../../theme/tokens';
import { MaxFontScaleContext } from './BodyText';

/** The font draws each glyph on a grid of this many pixels per side. */
const GLYPH_GRID_SIZE = 8;
const MIN_DISPLAY_SIZE = 24;

interface PixelTextProps extends TextProps {
  size?: 8 | 10 | 12 | 16 | 24 | 32;
  color?: string;
  /** Adds a hard shadow, offset by one glyph pixel. */
  shadowColor?: string;
  align?: TextStyle['textAlign'];
}

/** Upper-case pixel type for titles, scores and stamps; never for mail. */
export const PixelText = ({
  size = 12,
  color = colors.text,
  shadowColor,
  align,
  style,
  ...textProps
}: PixelTextProps): ReactElement => {
  const filterColor = useColorFilter();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    COMPACT_FONT_SCALE,
  );
  const pixelSize = size / GLYPH_GRID_SIZE;
  const textStyle: TextStyle = {
    fontSize: size,
    // An even height centres the glyphs on whole points.
    lineHeight: 2 * Math.round(size * 0.7),
    color: filterColor(color),
    textAlign: align,
  };
  const shadowStyle: TextStyle = {
    textShadowColor: shadowColor,
    textShadowOffset: { width: pixelSize, height: pixelSize },
    // Android draws no shadow with a radius of 0.
    textShadowRadius: 0.01,
  };
  return (
    <Text
      maxFontSizeMultiplier={size >= MIN_DISPLAY_SIZE ? 1 : maxFontScale}
      style={[
        styles.text,
        textStyle,
        shadowColor !== undefined && shadowStyle,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: {
    fontFamily: fonts.pixel,
    textTransform: 'uppercase',
    includeFontPadding: false,
  },
});
