import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_TWO_COLUMN_WIDTH = 300;

const useScaledWidth = (): number => {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
};

/** True on a narrow screen, or when large text leaves as little room. */
export const useIsNarrow = (): boolean => useScaledWidth() < MIN_REGULAR_WIDTH;

/** True when large text leaves no room for two items side by side. */
export const useIsSingleColumn = (): boolean =>
  useScaledWidth() < MIN_TWO_COLUMN_WIDTH;
