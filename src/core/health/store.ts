import {
  addDays,
  earlierOf,
  instantAt,
  lastDays,
  wallClockAt,
  type DateRange,
  type Instant,
  type LocalDate,
  type Moment,
  type Zone,
} from '../time';
import type { HealthDay } from './day';
import type { AsleepSpan } from './sleep';

/** Apple hides a refusal, so there `readable` means only that the question has been put. */
export type HealthAccess = 'unavailable' | 'needs-update' | 'not-granted' | 'readable';

/** The phone's health store. It is only ever read. */
export interface HealthStore {
  name: string;
  /** Where the person changes what is shared. */
  whereToAllow: string;
  access(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** The days that have any figure. A Refusal explains a failure that is to be expected. */
  read(range: DateRange, moment: Moment): Promise<HealthDay[]>;
  openSettings(): Promise<void>;
}

export const HEALTH_HISTORY_DAYS = 90;
/** A watch can hand over its data days late. */
const REREAD_DAYS = 7;

export function rangeToRead(lastRead: LocalDate | null, today: LocalDate): DateRange {
  if (!lastRead) return lastDays(HEALTH_HISTORY_DAYS, today);
  return { from: addDays(earlierOf(lastRead, today), -REREAD_DAYS), to: today };
}

/** From the midnight that opens a range to the one that closes it. */
export function instantsOf({ from, to }: DateRange, zone: Zone): { start: Instant; end: Instant } {
  return { start: instantAt(from, '00:00', zone), end: instantAt(addDays(to, 1), '00:00', zone) };
}

/** A day earlier than the range, where the first night began. */
export function sleepRangeFor({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to };
}

export function asleepSpan(start: Instant, end: Instant, zone: Zone): AsleepSpan {
  return { start, end, endDate: wallClockAt(end, zone).date };
}
