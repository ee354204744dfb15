import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short screen, or when large text leaves as little room. */
export const useIsCompact = (): boolean => {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
};
