import { countOf } from '../wording';
import type { SyncActivity, SyncProgress, Unread } from './activity';
import type { SyncLink, SyncTarget } from './link';

export interface SyncFacts {
  link: SyncLink;
  target: SyncTarget | null;
  hasUnsent: boolean;
  activity: SyncActivity;
}

export interface SyncStatus {
  headline: string;
  detail: string | null;
}

const STEPS: Record<SyncProgress['step'], string> = {
  receiving: 'Receiving entries',
  sending: 'Sending entries',
  attachments: 'Copying attachments',
};

export const QUESTIONS = {
  'erased-elsewhere': 'All data was deleted on another device.',
  'other-account': 'iCloud holds different data than before. The account may have changed.',
} as const;

export const CLOUD_COPY_REMAINS =
  'The cloud copy is not yet erased. Keep the app installed: it erases the copy as soon as it can reach it.';

function unreadInWords(unread: readonly Unread[]): string {
  const sentences: Record<Unread, (files: string) => string> = {
    newer: (files) => `Update the app to read ${files} from a newer version.`,
    damaged: (files) => `${files} arrived damaged and will be tried again.`,
    waiting: (files) => `Waiting for ${files} from another device.`,
  };
  return Object.entries(sentences)
    .flatMap(([reason, sentence]) => {
      const files = unread.filter((each) => each === reason).length;
      return files > 0 ? sentence(countOf(files, 'file')) : [];
    })
    .join(' ');
}

/** Claims no more than this run of the app has seen for itself. */
export function syncStatus({ link, target, hasUnsent, activity }: SyncFacts): SyncStatus {
  const failure = activity.phase === 'failed' ? activity.message : null;
  if (!target) return { headline: 'Not syncing', detail: failure };
  if (link.question) return { headline: 'Not syncing', detail: QUESTIONS[link.question.kind] };
  if (link.member?.erasing) return { headline: 'Cloud copy not yet erased', detail: failure };
  if (failure) return { headline: 'Not syncing', detail: failure };
  if (activity.phase === 'running') {
    return { headline: 'Syncing', detail: activity.progress && STEPS[activity.progress.step] };
  }
  if (activity.phase !== 'finished' || hasUnsent) return { headline: 'Waiting to sync', detail: null };
  if (activity.unread.length > 0)
    return { headline: 'Partly synced', detail: unreadInWords(activity.unread) };
  // The app sees only the device's own copy of iCloud Drive.
  return target === 'icloud'
    ? { headline: 'Saved to iCloud Drive', detail: 'iOS uploads it when it has a connection and space.' }
    : { headline: 'Up to date', detail: null };
}
