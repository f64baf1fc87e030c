import { DAY_MINUTES, MINUTE_MS, type Instant } from '../time';
import { countOf } from '../wording';

/** The reminders on offer, in minutes before a record. */
export const REMINDER_LEADS = [30, 60, 120, DAY_MINUTES, 2 * DAY_MINUTES];

export function reminderAt(at: Instant, leadMinutes: number): Instant {
  return at - leadMinutes * MINUTE_MS;
}

export function leadsStillAhead(at: Instant, now: Instant): number[] {
  return REMINDER_LEADS.filter((lead) => reminderAt(at, lead) > now);
}

/** "1 day before" would never ring for a visit booked that morning, so the longest lead left stands in for it. */
export function leadThatRings(wanted: number | null, at: Instant, now: Instant): number | null {
  if (wanted === null || reminderAt(at, wanted) > now) return wanted;
  return leadsStillAhead(at, now).at(-1) ?? wanted;
}

/** "2 hours before" */
export function leadInWords(minutes: number): string {
  if (minutes % DAY_MINUTES === 0) return `${countOf(minutes / DAY_MINUTES, 'day')} before`;
  return `${minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute')} before`;
}
