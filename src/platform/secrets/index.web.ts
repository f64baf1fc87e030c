import type { SecretStore } from '@/core/sync/secrets';

const KEY = 'injury-recovery-tracker.sync-credentials';

/** A browser has no keychain: this is as private as the browser profile, like the database. */
export const secrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
