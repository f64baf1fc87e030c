import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(true);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** True until the device has answered, so that nothing moves before it is known to be welcome. */
export function useReducedMotionSetting(): boolean {
  const [isReduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
