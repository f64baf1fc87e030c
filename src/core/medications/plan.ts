import { instantAt, momentAt, wallClockAt, type LocalDate, type Moment, type Zone } from '../time';
import type { Interruption, Medication, MedicationPlan, MedicationVersion } from './model';
import {
  dateOfPlanTime,
  DAY_MINUTES,
  isMidnight,
  minuteOfPlanTime,
  planTime,
  type PlanTime,
} from './plan-time';

export type PlanStatus = 'upcoming' | 'active' | 'paused' | 'stopped' | 'ended';

export function zoneOfPlan({ homeZone }: Pick<Medication, 'homeZone'>, moment: Moment): Zone {
  return homeZone ?? moment.zone;
}

/** Now, on the medication's own clock. */
export function planTimeAt(medication: Pick<Medication, 'homeZone'>, moment: Moment): PlanTime {
  const { date, time } = wallClockAt(moment.now, zoneOfPlan(medication, moment));
  return planTime(date, time);
}

export function versionAt({ versions }: MedicationPlan, at: PlanTime): MedicationVersion {
  return versions.findLast((version) => version.startsAt <= at) ?? versions[0];
}

export function currentVersion(plan: MedicationPlan, moment: Moment): MedicationVersion {
  return versionAt(plan, planTimeAt(plan.medication, moment));
}

/** The version in force and those after it. */
export function remainingVersions(plan: MedicationPlan, moment: Moment): MedicationVersion[] {
  return plan.versions.slice(plan.versions.indexOf(currentVersion(plan, moment)));
}

/** Steps that were entered ahead and have not begun. */
export function upcomingVersions(plan: MedicationPlan, moment: Moment): MedicationVersion[] {
  return remainingVersions(plan, moment).slice(1);
}

/** The pauses and stops that are in force or still ahead. */
export function unfinishedInterruptions(plan: MedicationPlan, moment: Moment): Interruption[] {
  const now = planTimeAt(plan.medication, moment);
  return plan.interruptions.filter(({ endsAt }) => endsAt === null || endsAt > now);
}

/** One with a time of day was made on the spot, so it holds even after a flight west has turned the clock back. */
export function currentInterruptions(plan: MedicationPlan, moment: Moment): Interruption[] {
  const now = planTimeAt(plan.medication, moment);
  const wasMadeOnTheSpot = (at: PlanTime): boolean =>
    !isMidnight(at) && minuteOfPlanTime(at) - minuteOfPlanTime(now) < DAY_MINUTES;
  return unfinishedInterruptions(plan, moment).filter(
    ({ startsAt }) => startsAt <= now || wasMadeOnTheSpot(startsAt),
  );
}

/** A stop outranks a pause. */
export function currentInterruption(plan: MedicationPlan, moment: Moment): Interruption | undefined {
  const begun = currentInterruptions(plan, moment);
  return begun.find(({ kind }) => kind === 'stop') ?? begun[0];
}

export function planStatus(plan: MedicationPlan, moment: Moment): PlanStatus {
  const { startDate, endDate, hidden } = plan.medication;
  const today = dateOfPlanTime(planTimeAt(plan.medication, moment));
  const interruption = currentInterruption(plan, moment);
  if (hidden || interruption?.kind === 'stop') return 'stopped';
  if (endDate !== null && endDate < today) return 'ended';
  if (interruption) return 'paused';
  return today < startDate ? 'upcoming' : 'active';
}

export function isFinished(plan: MedicationPlan, moment: Moment): boolean {
  return ['stopped', 'ended'].includes(planStatus(plan, moment));
}

/** Whether as-needed doses are offered today or, on an earlier day, were offered at its end. */
export function isAsNeededOn(plan: MedicationPlan, date: LocalDate, moment: Moment): boolean {
  const then = date === moment.today ? moment : momentAt(instantAt(date, '23:59', moment.zone), moment.zone);
  return planStatus(plan, then) === 'active' && currentVersion(plan, then).regimen.asNeeded;
}

/** Whether the same doses fall at the same local times every day from now on, so that a reminder may repeat. */
export function isPlainDaily(plan: MedicationPlan, moment: Moment): boolean {
  const { regimen } = currentVersion(plan, moment);
  const { homeZone, endDate, trackFrom } = plan.medication;
  return (
    !regimen.asNeeded &&
    regimen.repeat.kind === 'daily' &&
    homeZone === null &&
    endDate === null &&
    (trackFrom === null || trackFrom <= planTimeAt(plan.medication, moment)) &&
    planStatus(plan, moment) === 'active' &&
    upcomingVersions(plan, moment).length === 0 &&
    unfinishedInterruptions(plan, moment).length === 0
  );
}
