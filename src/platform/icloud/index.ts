import type { Transport } from '@/core/sync/transport';

/** iCloud exists on iOS only. */
export const iCloud: Transport | null = null;
