import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { ActionType, SwipeType } from '../types/action';
import { colors } from './tokens';

export type IconName = MaterialDesignIconsIconName;

export const ACTION_STYLES: Record<
  ActionType,
  { color: string; icon: IconName }
> = {
  archive: { color: colors.archive, icon: 'archive' },
  delete: { color: colors.delete, icon: 'delete' },
  keep: { color: colors.keep, icon: 'check-bold' },
  unsubscribe: { color: colors.unsubscribe, icon: 'lightning-bolt' },
};

/** In the order of their buttons. */
export const SWIPE_TYPES: readonly SwipeType[] = ['archive', 'delete', 'keep'];

/** The unit vector and the arrow of each swipe. */
export const SWIPE_DIRECTIONS: Record<
  SwipeType,
  { x: number; y: number; icon: IconName }
> = {
  archive: { x: -1, y: 0, icon: 'arrow-left-bold' },
  delete: { x: 0, y: -1, icon: 'arrow-up-bold' },
  keep: { x: 1, y: 0, icon: 'arrow-right-bold' },
};
