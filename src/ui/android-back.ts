import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back do what the screen's own button does, which in a form of several steps is one step. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
