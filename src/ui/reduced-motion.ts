import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True until the device has answered, so that nothing moves before it is known to be welcome. */
export function useReducedMotion(): boolean {
  const [isReduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
