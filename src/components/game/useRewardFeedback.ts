import { useEffect } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';

/** Announces `message` and plays the success haptic when a reward appears. */
export const useRewardFeedback = (message: string): void => {
  const playHaptic = useHaptics();
  useAnnouncement(message);
  useEffect(() => playHaptic('success'), [playHaptic, message]);
};
