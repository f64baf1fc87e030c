import { wallClockAt, type Moment, type Zone } from '../time';
import type { MedicationPlan } from './model';
import { isFinished, remainingVersions } from './plan';

/** Medications that could follow either the clock where the person now is or that of `homeZone`. */
export interface ZoneChoice {
  plans: MedicationPlan[];
  homeZone: Zone;
}

/** "New York" */
export function placeOfZone(zone: Zone): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function clockDiffers(zone: Zone, moment: Moment): boolean {
  const { date, time } = wallClockAt(moment.now, zone);
  return date !== moment.today || time !== moment.time;
}

/** What to ask after the zone has changed. A medication that was pinned on purpose isn't swept up with others. */
export function zoneChoice(
  plans: readonly MedicationPlan[],
  lastZone: Zone | null,
  moment: Moment,
): ZoneChoice | null {
  if (lastZone === null || !clockDiffers(lastZone, moment)) return null;
  const timed = plans.filter(
    (plan) =>
      !isFinished(plan, moment) && remainingVersions(plan, moment).some(({ regimen }) => !regimen.asNeeded),
  );
  const pinnedTo = (zone: Zone | null): MedicationPlan[] =>
    timed.filter(({ medication }) => medication.homeZone === zone);
  if (pinnedTo(null).length > 0) return { plans: pinnedTo(null), homeZone: lastZone };
  const homeZone = timed
    .map(({ medication }) => medication.homeZone)
    .find((zone) => zone && clockDiffers(zone, moment));
  return homeZone ? { plans: pinnedTo(homeZone), homeZone } : null;
}
