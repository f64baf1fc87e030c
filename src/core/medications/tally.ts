import type { Adherence } from '../adherence';
import {
  dateOfDayNumber,
  dayNumber,
  daysBetween,
  instantAt,
  lengthInDays,
  type DateRange,
  type Moment,
} from '../time';
import { datesNearNow, MISSED_AFTER_MS } from './doses';
import type { DoseEntry, DoseSkipReason, MedicationPlan } from './model';
import { zoneOfPlan } from './plan';
import { timetableOf } from './timetable';

/** Entries that differ only in their date, as SQL groups them. `days` holds one day number per entry. */
export interface AnsweredDays extends Pick<
  DoseEntry,
  'medicationId' | 'kind' | 'slotId' | 'status' | 'reason'
> {
  days: readonly number[];
}

export interface DoseCounts {
  taken: number;
  skipped: number;
  /** No answer within 12 hours. Doses still open are in none of these counts. */
  missed: number;
  /** Listed, and never part of the percentage. */
  asNeeded: number;
  extra: number;
}

export interface MedicationTally {
  plan: MedicationPlan;
  counts: DoseCounts;
  /** Most frequent first; skips without a reason are left out. */
  skipReasons: { reason: DoseSkipReason; count: number }[];
  daysWithAsNeeded: number;
  mostAsNeededInADay: number;
}

export interface DoseTally {
  range: DateRange;
  total: DoseCounts;
  /** One for each day of the range, all medications pooled. */
  days: DoseCounts[];
  /** One for each plan given, in the same order. */
  medications: MedicationTally[];
}

const noDoses = (): DoseCounts => ({ taken: 0, skipped: 0, missed: 0, asNeeded: 0, extra: 0 });

function sumOf(parts: readonly DoseCounts[]): DoseCounts {
  const sum = noDoses();
  for (const part of parts) {
    sum.taken += part.taken;
    sum.skipped += part.skipped;
    sum.missed += part.missed;
    sum.asNeeded += part.asNeeded;
    sum.extra += part.extra;
  }
  return sum;
}

/** Taken out of taken, skipped and missed. */
export function doseAdherence({ taken, skipped, missed }: DoseCounts): Adherence {
  return { credit: taken, scheduled: taken + skipped + missed };
}

/** The pooled counts of part of a tally's range, such as a week. */
export function doseCountsIn({ range, days }: DoseTally, part: DateRange): DoseCounts {
  const indexOf = (date: string): number => daysBetween(range.from, date);
  return sumOf(days.slice(Math.max(0, indexOf(part.from)), Math.max(0, indexOf(part.to) + 1)));
}

function eachMissedDay(
  plan: MedicationPlan,
  answered: readonly AnsweredDays[],
  range: DateRange,
  moment: Moment,
  onMissed: (day: number) => void,
): void {
  const first = dayNumber(range.from);
  const hasAnswer = new Map<string | null, Uint8Array>();
  for (const { slotId, days } of answered) {
    const byDay = hasAnswer.get(slotId) ?? new Uint8Array(lengthInDays(range));
    hasAnswer.set(slotId, byDay);
    for (const day of days) byDay[day - first] = 1;
  }

  const timetable = timetableOf(plan);
  const zone = zoneOfPlan(plan.medication, moment);
  const near = datesNearNow(moment);
  const firstNear = dayNumber(near.from);
  const last = Math.min(dayNumber(range.to), dayNumber(near.to));
  for (let day = first; day <= last; day++) {
    for (const slot of timetable.slotsOn(day)) {
      if (hasAnswer.get(slot.id)?.[day - first] || !timetable.isTracked(day, slot)) continue;
      const isPending =
        day >= firstNear && moment.now < instantAt(dateOfDayNumber(day), slot.time, zone) + MISSED_AFTER_MS;
      if (!isPending) onMissed(day);
    }
  }
}

/** The one count of doses that Today, Trends and the report share. `answered` holds the range's entries only. */
export function tallyDoses(
  plans: readonly MedicationPlan[],
  answered: readonly AnsweredDays[],
  range: DateRange,
  moment: Moment,
): DoseTally {
  const first = dayNumber(range.from);
  const days = Array.from({ length: lengthInDays(range) }, noDoses);

  const medications = plans.map((plan): MedicationTally => {
    const own = answered.filter(({ medicationId }) => medicationId === plan.medication.id);
    const counts = noDoses();
    const count = (day: number, outcome: keyof DoseCounts): void => {
      const pooled = days[day - first];
      if (pooled) pooled[outcome]++;
      counts[outcome]++;
    };
    const reasons = new Map<DoseSkipReason, number>();
    const asNeededByDay = new Map<number, number>();

    for (const { kind, status, reason, days: answerDays } of own) {
      for (const day of answerDays) {
        count(day, kind === 'scheduled' ? status : kind);
        if (kind === 'asNeeded') asNeededByDay.set(day, (asNeededByDay.get(day) ?? 0) + 1);
      }
      if (status === 'skipped' && reason) reasons.set(reason, (reasons.get(reason) ?? 0) + answerDays.length);
    }
    eachMissedDay(plan, own, range, moment, (day) => count(day, 'missed'));

    return {
      plan,
      counts,
      skipReasons: Array.from(reasons, ([reason, times]) => ({ reason, count: times })).sort(
        (a, b) => b.count - a.count,
      ),
      daysWithAsNeeded: asNeededByDay.size,
      mostAsNeededInADay: Math.max(0, ...asNeededByDay.values()),
    };
  });

  return { range, days, medications, total: sumOf(medications.map(({ counts }) => counts)) };
}
