import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../theme/tokens';

/** The window width that a row needs at a font scale of 1. */
const MIN_ROW_WIDTH = 300;

/** The largest font scale at which a full-width row stays on one line. */
export const useMaxRowFontScale = (): number => {
  const { width } = useWindowDimensions();
  return Math.min(COMPACT_FONT_SCALE, Math.max(1, width / MIN_ROW_WIDTH));
};
