import { Linking, Platform } from 'react-native';
import type { AlertCenter, RegisterPressTask } from './contract';
import { createPhoneAlertCenter } from './phone';
import { registerAndroidPressTask } from './phone-presses';

export type * from './contract';

const system = Platform.OS === 'android' ? 'android' : 'ios';

export const alertCenter: AlertCenter = createPhoneAlertCenter(system, () => Linking.openSettings());

// iOS runs no task for a button, and refuses to register one without the push background mode.
export const registerPressTask: RegisterPressTask =
  system === 'android' ? registerAndroidPressTask : () => Promise.resolve();
