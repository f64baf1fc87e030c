import { MINUTE_MS } from '../time';
import type { SyncActivity } from './activity';

/** Long enough for a check-in's taps to share one file. */
const AFTER_EDIT_MS = 3000;
const WHILE_OPEN_MS = 5 * MINUTE_MS;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * MINUTE_MS;

export interface SyncSchedule {
  /** Syncs now, and forgets any back-off. */
  now(): void;
  afterEdit(): void;
  /** Plans the next sync from how one ended. */
  after(activity: SyncActivity): void;
  /** Sends a waiting edit at once, since a phone may suspend the app before the wait is over. */
  flush(): void;
  stop(): void;
}

export function createSchedule(sync: () => void): SyncSchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let setbacks = 0;
  let isFailing = false;
  let isEditWaiting = false;

  function start(): void {
    clearTimeout(timer);
    isEditWaiting = false;
    sync();
  }
  function plan(delay: number | null): void {
    clearTimeout(timer);
    if (delay !== null) timer = setTimeout(start, delay);
  }
  const backOff = (longest: number): number => Math.min(FIRST_RETRY_MS * 2 ** setbacks++, longest);

  return {
    now() {
      setbacks = 0;
      start();
    },
    afterEdit() {
      if (isFailing || isEditWaiting) return;
      isEditWaiting = true;
      plan(AFTER_EDIT_MS);
    },
    after(activity) {
      if (activity.phase === 'running') return;
      isFailing = activity.phase === 'failed';
      if (activity.phase === 'failed') {
        isEditWaiting = false;
        plan(activity.needsSignIn ? null : backOff(LONGEST_RETRY_MS));
      } else if (!isEditWaiting) {
        const isIncomplete = activity.phase === 'finished' && activity.unread.includes('waiting');
        if (!isIncomplete) setbacks = 0;
        plan(activity.phase === 'idle' ? null : isIncomplete ? backOff(WHILE_OPEN_MS) : WHILE_OPEN_MS);
      }
    },
    flush() {
      if (isEditWaiting) start();
    },
    stop: () => plan(null),
  };
}
