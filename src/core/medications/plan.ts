import { momentAt, wallClockAt, type Instant, type LocalDate, type Moment, type Zone } from '../time';
import type { Interruption, Medication, MedicationPlan, MedicationVersion, Regimen } from './model';
import { dateOfPlanTime, isMidnight, minuteOfPlanTime, planTime, type PlanTime } from './plan-time';

export type PlanStatus = 'upcoming' | 'active' | 'paused' | 'stopped' | 'ended';

const WIDEST_ZONE_GAP_MINUTES = 26 * 60;

export function zoneOfPlan({ homeZone }: Pick<Medication, 'homeZone'>, moment: Moment): Zone {
  return homeZone ?? moment.zone;
}

/** Now, on the medication's own clock. */
export function planTimeAt(medication: Pick<Medication, 'homeZone'>, moment: Moment): PlanTime {
  const { date, time } = wallClockAt(moment.now, zoneOfPlan(medication, moment));
  return planTime(date, time);
}

/**
 * What is entered ahead begins at midnight. Any other time is when something was done on the spot, which stays done
 * after a flight west has turned the clock back.
 */
function hasCome(at: PlanTime, now: PlanTime): boolean {
  if (at <= now) return true;
  return !isMidnight(at) && minuteOfPlanTime(at) - minuteOfPlanTime(now) <= WIDEST_ZONE_GAP_MINUTES;
}

export function versionAt({ versions }: MedicationPlan, at: PlanTime): MedicationVersion {
  return versions.findLast((version) => version.startsAt <= at) ?? versions[0];
}

export function currentVersion(plan: MedicationPlan, moment: Moment): MedicationVersion {
  const now = planTimeAt(plan.medication, moment);
  return plan.versions.findLast(({ startsAt }) => hasCome(startsAt, now)) ?? plan.versions[0];
}

/** What applied to a dose taken then, which may be before the latest change. */
export function regimenWhenTaken(plan: MedicationPlan, takenAt: Instant, moment: Moment): Regimen {
  const then = planTimeAt(plan.medication, momentAt(takenAt, moment.zone));
  const isEarlier = then < planTimeAt(plan.medication, moment);
  return (isEarlier ? versionAt(plan, then) : currentVersion(plan, moment)).regimen;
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
  return plan.interruptions.filter(({ endsAt }) => endsAt === null || !hasCome(endsAt, now));
}

/** A stop is never entered ahead, so it holds until it is ended, whatever the clock says. */
export function currentInterruptions(plan: MedicationPlan, moment: Moment): Interruption[] {
  const now = planTimeAt(plan.medication, moment);
  return unfinishedInterruptions(plan, moment).filter(
    ({ kind, startsAt }) => kind === 'stop' || hasCome(startsAt, now),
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

/** Whether as-needed doses are offered now or, on an earlier day, were offered at its start or its end. */
export function isAsNeededOn(plan: MedicationPlan, date: LocalDate, moment: Moment): boolean {
  if (date === moment.today)
    return planStatus(plan, moment) === 'active' && currentVersion(plan, moment).regimen.asNeeded;
  const { startDate, endDate, hidden } = plan.medication;
  if (hidden || date < startDate || (endDate !== null && endDate < date)) return false;
  return [planTime(date), planTime(date, '23:59')].some(
    (at) =>
      versionAt(plan, at).regimen.asNeeded &&
      !plan.interruptions.some(({ startsAt, endsAt }) => startsAt <= at && (endsAt === null || at < endsAt)),
  );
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
