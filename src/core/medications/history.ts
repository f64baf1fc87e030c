import {
  addDays,
  byDate,
  earlierOf,
  includesDate,
  laterOf,
  type DateRange,
  type Formats,
  type LocalDate,
} from '../time';
import type { Interruption, MedicationPlan, MedicationVersion, Regimen } from './model';
import { dateOfPlanTime, isMidnight, type PlanTime } from './plan-time';
import { doseFrequencyInWords, nameWithDose, regimenInWords, singleDose } from './wording';

/** A stretch of days on one regimen, such as one step of a taper. `to` is null while it has no end. */
export interface DoseStep {
  version: MedicationVersion;
  from: LocalDate;
  to: LocalDate | null;
}

export interface MedicationChange {
  date: LocalDate;
  medicationId: string;
  kind: 'started' | 'changed' | 'paused' | 'resumed' | 'stopped' | 'ended';
  /** "Naproxen 500 mg to 250 mg" */
  text: string;
}

/** The last day that holds any time before `end`. */
export function lastDayBefore(end: PlanTime): LocalDate {
  return addDays(dateOfPlanTime(end), isMidnight(end) ? -1 : 0);
}

/** The end date or the day of a stop that still holds, whichever is first. */
export function lastDayOfPlan({ medication, interruptions }: MedicationPlan): LocalDate | null {
  const stops = interruptions.filter(({ kind, endsAt }) => kind === 'stop' && endsAt === null);
  const ends = stops.map(({ startsAt }) => lastDayBefore(startsAt)).concat(medication.endDate ?? []);
  return ends.length > 0 ? ends.reduce(earlierOf) : null;
}

/** A plan's steps, oldest first. Of several versions begun on one day, the last stands for the day. */
export function doseSteps(plan: MedicationPlan): DoseStep[] {
  const { startDate } = plan.medication;
  const lastDay = lastDayOfPlan(plan);
  return plan.versions.flatMap((version, index) => {
    const next = plan.versions[index + 1];
    const from = index === 0 ? startDate : laterOf(startDate, dateOfPlanTime(version.startsAt));
    const dayBeforeNext = next ? addDays(dateOfPlanTime(next.startsAt), -1) : null;
    const to = dayBeforeNext && lastDay ? earlierOf(dayBeforeNext, lastDay) : (dayBeforeNext ?? lastDay);
    return to !== null && to < from ? [] : [{ version, from, to }];
  });
}

/** The steps that touch a range; none means that the medication was not in use then. */
export function doseStepsIn(plan: MedicationPlan, range: DateRange): DoseStep[] {
  return doseSteps(plan).filter(({ from, to }) => from <= range.to && (to === null || to >= range.from));
}

/** Null when only the times of day moved. */
function changeInWords(before: Regimen, after: Regimen, formats: Formats): string | null {
  const [old, next] = [regimenInWords(before, formats), regimenInWords(after, formats)];
  if (old === next) return null;
  const [oldDose, nextDose] = [singleDose(before), singleDose(after)];
  const sameFrequency = doseFrequencyInWords(before, formats) === doseFrequencyInWords(after, formats);
  return sameFrequency && oldDose && nextDose ? `${oldDose} to ${nextDose}` : `${old} to ${next}`;
}

interface InterruptionEvent {
  at: PlanTime;
  kind: 'paused' | 'stopped' | 'resumed';
}

/** Only those that changed anything: none outside the course, and no resuming while it is stopped. */
function interruptionEvents({
  medication: { startDate, endDate },
  interruptions,
}: MedicationPlan): InterruptionEvent[] {
  const gaps = interruptions.filter(({ startsAt, endsAt }) => !endsAt || endsAt > startsAt);
  const changesAnything = (at: PlanTime, overruling: Interruption[]): boolean =>
    includesDate({ from: startDate, to: endDate ?? dateOfPlanTime(at) }, dateOfPlanTime(at)) &&
    !overruling.some(({ startsAt, endsAt }) => startsAt <= at && (endsAt === null || at < endsAt));
  return gaps.flatMap((gap) => {
    const { kind, startsAt, endsAt } = gap;
    const others = gaps.filter((other) => other !== gap);
    const stops = others.filter((other) => other.kind === 'stop');
    const events: InterruptionEvent[] = [];
    if (changesAnything(startsAt, stops))
      events.push({ at: startsAt, kind: kind === 'pause' ? 'paused' : 'stopped' });
    if (endsAt && changesAnything(endsAt, others)) events.push({ at: endsAt, kind: 'resumed' });
    return events;
  });
}

/** Starts, dose changes, pauses and ends within a range, oldest first. */
export function medicationChanges(
  plans: readonly MedicationPlan[],
  range: DateRange,
  formats: Formats,
): MedicationChange[] {
  const changes: MedicationChange[] = [];
  for (const plan of plans) {
    const { id, name, endDate } = plan.medication;
    const add = (date: LocalDate, kind: MedicationChange['kind'], text: string): void => {
      if (includesDate(range, date)) changes.push({ date, medicationId: id, kind, text });
    };

    const steps = doseSteps(plan);
    steps.forEach(({ from, version: { regimen } }, index) => {
      if (!includesDate(range, from)) return;
      const before = steps[index - 1];
      if (!before) return add(from, 'started', `${nameWithDose(name, singleDose(regimen))} started`);
      const change = changeInWords(before.version.regimen, regimen, formats);
      if (change) add(from, 'changed', `${name} ${change}`);
    });
    for (const { at, kind } of interruptionEvents(plan)) add(dateOfPlanTime(at), kind, `${name} ${kind}`);
    if (endDate && endDate === lastDayOfPlan(plan)) add(endDate, 'ended', `${name} ended`);
  }
  return changes.sort(byDate);
}
