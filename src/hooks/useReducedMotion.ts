import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

export const ReducedMotionContext = createContext(false);

/** Subscribes to the system setting. `App` provides the result as context. */
export const useSystemReducedMotion = (): boolean => {
  const [isEnabled, setIsEnabled] = useState(useReducedMotionAtLaunch());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
};

export const useReducedMotion = (): boolean => useContext(ReducedMotionContext);
