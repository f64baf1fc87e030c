import { causeOf } from '../wording';
import { SyncFailure } from './transport';

export interface SyncProgress {
  step: 'receiving' | 'sending' | 'attachments';
  done: number;
  total: number;
}

/** Why a listed file was not taken in. It is tried again by every sync. */
export type Unread = 'waiting' | 'damaged' | 'newer';

/** What sync is doing, or how its last attempt since the app started ended. */
export type SyncActivity =
  | { phase: 'idle' }
  | { phase: 'running'; progress: SyncProgress | null }
  | { phase: 'finished'; unread: Unread[] }
  | { phase: 'failed'; message: string; needsSignIn: boolean };

export function failedWith(error: unknown): SyncActivity {
  return {
    phase: 'failed',
    message: causeOf(error),
    needsSignIn: error instanceof SyncFailure && error.needsSignIn,
  };
}
