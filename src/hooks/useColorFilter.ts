import { createContext, useContext } from 'react';
import { convertToGreyscale } from '../theme/colorUtils';

/** Greys out a subtree. The `grayscale` style filter is Android only. */
export const GreyscaleContext = createContext(false);

const keepColor = (color: string): string => color;

export const useColorFilter = (): ((color: string) => string) =>
  useContext(GreyscaleContext) ? convertToGreyscale : keepColor;
