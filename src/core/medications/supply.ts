import { addDays, dateOfDayNumber, dayNumber, type Instant, type LocalDate, type Moment } from '../time';
import { datesNearNow, scheduledDoses } from './doses';
import type { DoseEntry, MedicationPlan, SupplyCount } from './model';
import { currentVersion, planStatus } from './plan';
import { timetableOf } from './timetable';

const FURTHEST_FORECAST_DAYS = 730;
/** With no schedule to forecast from, a supply is low at this many usual doses. */
export const FEW_DOSES = 5;

/** The doses taken since the count. */
interface SupplyUse {
  unitsUsed: number;
  lastUsedAt: Instant | null;
}

export interface Supply {
  plan: MedicationPlan;
  count: SupplyCount;
  left: number;
  lastUsedAt: Instant | null;
  /** The day of the first dose that it doesn't cover; null when it outlasts the plan or there is no schedule. */
  runsOutOn: LocalDate | null;
  daysLeft: number | null;
  /** The day on which to remind the person; it may have passed. */
  warnOn: LocalDate | null;
  isLow: boolean;
}

/** Tenths of a millilitre don't add up exactly in floating point. */
const rounded = (units: number): number => Math.round(units * 1000) / 1000;

function firstUncoveredDate(
  plan: MedicationPlan,
  left: number,
  entries: readonly DoseEntry[],
  moment: Moment,
): LocalDate | null {
  const near = datesNearNow(moment);
  let needed = 0;
  for (const { state, units, date } of scheduledDoses([plan], entries, near, moment)) {
    if (state === 'due' || state === 'later') needed += units;
    if (rounded(needed) > left) return date;
  }
  const timetable = timetableOf(plan);
  const first = dayNumber(near.to) + 1;
  for (let day = first; day < first + FURTHEST_FORECAST_DAYS; day++) {
    for (const slot of timetable.slotsOn(day)) needed += slot.units;
    if (rounded(needed) > left) return dateOfDayNumber(day);
  }
  return null;
}

/** `entries` cover the dates near now. */
export function supplyOf(
  plan: MedicationPlan,
  count: SupplyCount,
  { unitsUsed, lastUsedAt }: SupplyUse,
  entries: readonly DoseEntry[],
  moment: Moment,
): Supply {
  const left = Math.max(0, rounded(count.quantity - unitsUsed));
  const runsOutOn = firstUncoveredDate(plan, left, entries, moment);
  const warnOn = runsOutOn && addDays(runsOutOn, -count.warnDays);
  const { regimen } = currentVersion(plan, moment);
  const fewDosesLeft =
    regimen.asNeeded && planStatus(plan, moment) === 'active' && left <= FEW_DOSES * regimen.units;
  return {
    plan,
    count,
    left,
    lastUsedAt,
    runsOutOn,
    daysLeft: runsOutOn === null ? null : Math.max(0, dayNumber(runsOutOn) - dayNumber(moment.today)),
    warnOn,
    isLow: fewDosesLeft || (warnOn !== null && warnOn <= moment.today),
  };
}
