import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { DeviceLock } from './contract';

const FULL_BLUR = 1;

export const deviceLock: DeviceLock | null = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  // With the fallback on, both systems offer the passcode when a sensor fails, is locked out or is gone.
  ask: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, disableDeviceFallback: false })).success,

  hideInAppSwitcher: (hidden) => {
    if (Platform.OS === 'ios')
      return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
    // Android blanks the preview only for a window that also refuses screenshots.
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },

  // iOS will not present one modal beside another, and Android has no overlay but a modal.
  Cover: ({ children }) =>
    Platform.OS === 'ios' ? (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    ) : (
      <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
        {children}
      </Modal>
    ),
};
