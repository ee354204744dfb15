import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectIsLevelUpVisible,
  selectShieldNotice,
} from '../../store/selectors/gameSelectors';
import { BadgeBanner } from './BadgeBanner';
import { LevelUpOverlay } from './LevelUpOverlay';
import { ShieldBanner } from './ShieldBanner';

/** Shows one reward at a time, and holds them while another screen has focus. */
export const GameOverlays = (): ReactElement | null => {
  const isFocused = useIsFocused();
  const isLevelUpVisible = useAppSelector(selectIsLevelUpVisible);
  const shieldEvent = useAppSelector(selectShieldNotice);
  if (!isFocused) {
    return null;
  }
  if (isLevelUpVisible) {
    return <LevelUpOverlay />;
  }
  return shieldEvent ? <ShieldBanner event={shieldEvent} /> : <BadgeBanner />;
};
