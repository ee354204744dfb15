import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../types/services';

const FEEDBACK_TYPE_BY_EFFECT = {
  tick: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const createHapticsService = (): HapticsService => ({
  playEffect: effect => trigger(FEEDBACK_TYPE_BY_EFFECT[effect]),
});
