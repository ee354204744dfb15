import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a narrow screen, or when large text leaves as little room. */
export const useIsNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH;
};
