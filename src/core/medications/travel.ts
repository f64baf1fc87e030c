import { wallClockAt, type Moment, type WallTime, type Zone } from '../time';
import type { MedicationPlan } from './model';
import { isFinished, remainingVersions } from './plan';

/** Medications that could follow either the clock where the person now is or that of `homeZone`. */
export interface ZoneChoice {
  plans: MedicationPlan[];
  homeZone: Zone;
  /** One of their dose times, with which to show the difference. */
  exampleTime: WallTime;
}

export function clockDiffers(zone: Zone, moment: Moment): boolean {
  const { date, time } = wallClockAt(moment.now, zone);
  return date !== moment.today || time !== moment.time;
}

function timesOf(plan: MedicationPlan, moment: Moment): WallTime[] {
  if (isFinished(plan, moment)) return [];
  return remainingVersions(plan, moment).flatMap(({ regimen }) =>
    regimen.asNeeded ? [] : regimen.slots.map(({ time }) => time),
  );
}

/** What to ask after the zone has changed. A medication that was pinned on purpose isn't swept up with others. */
export function zoneChoice(
  plans: readonly MedicationPlan[],
  lastZone: Zone | null,
  moment: Moment,
): ZoneChoice | null {
  if (lastZone === null || !clockDiffers(lastZone, moment)) return null;
  for (const pin of [null, ...plans.flatMap(({ medication }) => medication.homeZone ?? [])]) {
    const homeZone = pin ?? lastZone;
    const alike = plans.filter(
      (plan) => plan.medication.homeZone === pin && timesOf(plan, moment).length > 0,
    );
    const times = alike.flatMap((plan) => timesOf(plan, moment)).sort();
    const exampleTime = times.find((time) => time > moment.time) ?? times[0];
    if (exampleTime && clockDiffers(homeZone, moment)) return { plans: alike, homeZone, exampleTime };
  }
  return null;
}
