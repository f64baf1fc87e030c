import { DAY_MS, dayNumber, isLocalDate, MINUTE_MS, minutesIntoDay, type Instant } from '../../time';

export interface Timestamp {
  instant: Instant;
  /** The wall clock's distance from UTC, as written. */
  offsetMs: number;
}

/** `2026-03-02 09:00:00 -0500`. Phones set to a 12-hour clock have written `9:00:00 PM`. */
const WRITTEN =
  /^(\d{4}-\d\d-\d\d)[ T](\d\d?):([0-5]\d):([0-5]\d)\s?(?:([ap])\.?m\.?\s?)?(?:Z|([+-])(\d\d):?(\d\d))$/i;

/** Makes a reader that checks each date once, since an export repeats it thousands of times. */
export function timestampReader(): (text: string | undefined) => Timestamp | null {
  const midnights = new Map<string, number>();
  return (text) => {
    const [, date, hour, minute, second, half, sign, offsetHours = '00', offsetMinutes = '00'] =
      WRITTEN.exec(text ?? '') ?? [];
    if (!date) return null;
    if (!midnights.has(date) && isLocalDate(date)) midnights.set(date, dayNumber(date) * DAY_MS);
    const midnight = midnights.get(date);
    const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
    if (midnight === undefined || hours > 23) return null;

    const offsetMs = (sign === '-' ? -1 : 1) * minutesIntoDay(`${offsetHours}:${offsetMinutes}`) * MINUTE_MS;
    const wall = midnight + (hours * 60 + Number(minute)) * MINUTE_MS + Number(second) * 1000;
    return { instant: wall - offsetMs, offsetMs };
  };
}

/** The day number of an instant on the wall clock of a timestamp. */
export function localDayOf({ instant, offsetMs }: Timestamp): number {
  return Math.floor((instant + offsetMs) / DAY_MS);
}
