import type { DeviceLock } from './contract';

/** A page has no way to ask for the device's passcode. */
export const deviceLock: DeviceLock | null = null;
