import type { HealthStore } from '@/core/health';
import { wallClockAt, type Formats, type Instant, type Moment } from '@/core/time';
import type { HealthLink } from '@/data/health';
import { healthStore } from '@/platform/health/store';
import { useServices } from '@/state/services';

/** Null in a browser and in the demo. */
export function useHealthStore(): HealthStore | null {
  return useServices().isDemo ? null : healthStore;
}

/** "Updated 08:04", or from an earlier day "Updated 26 Apr" */
export function updatedText(readAt: Instant, { zone, today }: Moment, formats: Formats): string {
  const { date, time } = wallClockAt(readAt, zone);
  return `Updated ${date === today ? formats.time(time) : formats.day(date)}`;
}

/** Apple does not say whether access was given, so a link that has brought nothing is not called connected. */
export function linkText({ state, lastReadAt, problem }: HealthLink): string {
  if (state !== 'linked') return 'Not connected';
  if (problem) return 'Not updating';
  return lastReadAt === null ? 'No data yet' : 'Connected';
}
