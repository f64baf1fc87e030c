import type { ComponentType, ReactElement } from 'react';

export interface DeviceLock {
  /** The device has a passcode, or biometrics, to ask for. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics or the passcode. */
  ask(prompt: string): Promise<boolean>;
  hideInAppSwitcher(hidden: boolean): Promise<void>;
  /** Draws above everything, open sheets included. */
  Cover: ComponentType<{ children: ReactElement }>;
}
