import { HOUR_MS, type Instant, type LocalDate } from '../time';
import type { DailyValues } from './day';

/** A stretch of being asleep, in any stage. Time in bed or awake is not one. */
export interface AsleepSpan {
  start: Instant;
  end: Instant;
  /** The local date of `end`. */
  endDate: LocalDate;
}

const LONGEST_WAKING_WITHIN_A_SLEEP = 2 * HOUR_MS;

/**
 * Overlapping spans count once, spans under two hours apart are one sleep, and a sleep belongs to the
 * date on which it ends. So 22:00–23:30 and 00:15–06:15 give 7.5 hours on the second date.
 */
export function sleepHoursByDate(spans: readonly AsleepSpan[]): DailyValues {
  const sleeps: { asleepMs: number; last: AsleepSpan }[] = [];
  for (const span of spans.filter(({ start, end }) => end > start).sort((a, b) => a.start - b.start)) {
    const sleep = sleeps.at(-1);
    if (!sleep || span.start - sleep.last.end >= LONGEST_WAKING_WITHIN_A_SLEEP) {
      sleeps.push({ asleepMs: span.end - span.start, last: span });
    } else if (span.end > sleep.last.end) {
      sleep.asleepMs += span.end - Math.max(span.start, sleep.last.end);
      sleep.last = span;
    }
  }

  const hours = new Map<LocalDate, number>();
  for (const { asleepMs, last } of sleeps) {
    hours.set(last.endDate, (hours.get(last.endDate) ?? 0) + asleepMs / HOUR_MS);
  }
  return hours;
}
