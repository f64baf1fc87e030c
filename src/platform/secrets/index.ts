import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/core/sync/secrets';

const KEY = 'sync-credentials';
/** Kept out of device backups, and still readable by a sync that runs as the screen locks. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The Keychain on iOS and the Keystore on Android. */
export const secrets: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
