import Constants from 'expo-constants';
import type { Transport } from '@/core/sync/transport';
import { iCloudDrive } from './drive';

/** Null in a build made with `ICLOUD_SYNC=0`, which has no iCloud entitlements. */
export const iCloud: Transport | null = Constants.expoConfig?.extra?.iCloud ? iCloudDrive : null;
