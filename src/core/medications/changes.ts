import { laterOf, minutesIntoDay, type Moment } from '../time';
import type { MedicationPlan, Regimen, Slot } from './model';
import { planTimeAt } from './plan';
import { isMidnight, type PlanTime } from './plan-time';

type Timed = Pick<Slot, 'time'>;

const inTimeOrder = (a: Timed, b: Timed): number => minutesIntoDay(a.time) - minutesIntoDay(b.time);

/** As many of `items` as there are `others`, choosing those nearest to one of them. */
function nearest<Item extends Timed>(items: readonly Item[], others: readonly Timed[]): Item[] {
  const gap = (item: Timed): number => Math.min(...others.map((other) => Math.abs(inTimeOrder(item, other))));
  return [...items]
    .sort((a, b) => gap(a) - gap(b))
    .slice(0, others.length)
    .sort(inTimeOrder);
}

/**
 * An unchanged time keeps its id, and a new one takes that of the one it replaces. It goes by the times alone, so
 * deleting 08:00 and adding 10:00 is the same as moving it, and cannot offer today's dose twice.
 */
export function withSlotIds(times: readonly Omit<Slot, 'id'>[], previous: Regimen | null): Slot[] {
  const oldSlots = previous && !previous.asNeeded ? previous.slots : [];
  const atTimeOf = <Item extends Timed>(items: readonly Item[], { time }: Timed): Item | undefined =>
    items.find((item) => item.time === time);
  const dropped = oldSlots.filter((slot) => !atTimeOf(times, slot));
  const added = times.filter((slot) => !atTimeOf(oldSlots, slot));
  const replaced = nearest(dropped, added);
  const replacing = nearest(added, dropped);
  const usedIds = new Set(oldSlots.map(({ id }) => id));
  const freshId = (): string => {
    let number = 1;
    while (usedIds.has(String(number))) number++;
    usedIds.add(String(number));
    return String(number);
  };
  return [...times].sort(inTimeOrder).map((slot) => ({
    ...slot,
    id: (atTimeOf(oldSlots, slot) ?? replaced[replacing.indexOf(slot)])?.id ?? freshId(),
  }));
}

export function versionId(medicationId: string, startsAt: PlanTime): string {
  return `${medicationId}:${startsAt}`;
}

/**
 * When a change made now begins. After a flight west the wall clock repeats itself, and a change made before the
 * flight would otherwise come back into force. Steps entered ahead start at midnight and are left in place.
 */
export function startOfChangeNow(plan: MedicationPlan, moment: Moment): PlanTime {
  return plan.versions
    .map(({ startsAt }) => startsAt)
    .filter((startsAt, index) => index === 0 || !isMidnight(startsAt))
    .reduce(laterOf, planTimeAt(plan.medication, moment));
}

/** The plan with `regimen` in force from `startsAt`, replacing a version that starts at that same time. */
export function withVersion(plan: MedicationPlan, startsAt: PlanTime, regimen: Regimen): MedicationPlan {
  const medicationId = plan.medication.id;
  const added = { id: versionId(medicationId, startsAt), medicationId, startsAt, regimen };
  const versions: [typeof added, ...(typeof added)[]] = [
    added,
    ...plan.versions.filter((version) => version.startsAt !== startsAt),
  ];
  return { ...plan, versions: versions.sort((a, b) => (a.startsAt < b.startsAt ? -1 : 1)) };
}
