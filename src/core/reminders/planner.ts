import { doseId, type ScheduledDose } from '../medications';
import { DAY_MS, type Instant, type Moment } from '../time';
import {
  dosesAwaiting,
  dosesRungFor,
  isAboutDoses,
  type Alert,
  type DeliveredAlert,
  type OneOffAlert,
  type StoredAlert,
} from './alert';
import {
  followUpAlerts,
  overdueDoseAlerts,
  remindedDoses,
  snoozeAlerts,
  upcomingDoseAlerts,
} from './dose-alerts';
import type { PlanningInput } from './facts';
import { appointmentAlerts, checkInAlerts, exerciseAlerts, supplyAlerts } from './other-alerts';
import { fitIntoQueue } from './queue-room';

const ROOM_FOR_A_MESSAGE = 1;

export interface AlertCapacity {
  /** How many alerts may be queued at once. */
  limit: number;
  canRepeat: boolean;
}

export interface DeviceAlerts extends AlertCapacity {
  queued: readonly StoredAlert[];
  delivered: readonly DeliveredAlert[];
}

export interface AlertPlan {
  /** Everything that should be queued. One whose time has passed should ring at once. */
  alerts: Alert[];
  /** The ids of delivered alerts that no longer hold. */
  outdated: string[];
  /** When a dose, supply or appointment would first go without its alert; null if never. */
  runsOutAt: Instant | null;
}

export type Planner = (input: PlanningInput, device: DeviceAlerts) => AlertPlan;

/** The doses whose first alert is still queued. */
function unrungDoseIds({ queued, delivered }: DeviceAlerts, { now, zone }: Moment): Set<string> {
  const awaited = queued.flatMap(({ alert }) => (alert?.kind === 'dose' ? dosesAwaiting(alert, now) : []));
  const rung = new Set(delivered.flatMap((shown) => dosesRungFor(shown, zone).map(doseId)));
  return new Set(awaited.map(doseId).filter((id) => !rung.has(id)));
}

/** Android may hold an alert past its time, and cancelling it then would silence it. */
function yetToRing(alerts: OneOffAlert[], { queued }: DeviceAlerts, now: Instant): OneOffAlert[] {
  const isHeldBack = ({ id, at }: OneOffAlert): boolean =>
    now - at < DAY_MS && queued.some(({ alert }) => alert?.id === id && !alert.repeats && alert.at === at);
  return alerts.filter((alert) => alert.at > now || isHeldBack(alert));
}

function outdatedIds(
  { delivered }: DeviceAlerts,
  doses: readonly ScheduledDose[],
  otherAlerts: OneOffAlert[],
  { now, zone }: Moment,
): string[] {
  const due = new Set(doses.filter(({ state }) => state === 'due').map(({ id }) => id));
  const stillHolds = (shown: DeliveredAlert): boolean => {
    if (shown.alert?.kind === 'message') return true;
    if (!shown.alert || !isAboutDoses(shown.alert))
      return otherAlerts.some(({ id, at }) => id === shown.id && at <= now);
    // An alert that lists even one answered dose could prompt a second one.
    const rungFor = dosesRungFor(shown, zone);
    return rungFor.length > 0 && rungFor.every((key) => due.has(doseId(key)));
  };
  return delivered.filter((shown) => !stillHolds(shown)).map(({ id }) => id);
}

/** What should be queued, given what is stored and what the device holds. It reads no clock and changes nothing. */
export const planAlerts: Planner = (input, device) => {
  const { moment } = input;
  const doses = remindedDoses(input);
  const mostDaily = device.canRepeat ? device.limit / 2 : 0;
  const { daily, oneOffs, horizon } = upcomingDoseAlerts(doses, mostDaily, input);
  const overdue = overdueDoseAlerts(doses, unrungDoseIds(device, moment), input);
  const dated = [...snoozeAlerts(doses, input), ...supplyAlerts(input), ...appointmentAlerts(input)];
  const routine = [...followUpAlerts(doses, input), ...exerciseAlerts(input), ...checkInAlerts(input)];

  const { alerts, runsOutAt } = fitIntoQueue(
    {
      essential: [...overdue, ...oneOffs, ...yetToRing(dated, device, moment.now)],
      routine: yetToRing(routine, device, moment.now),
      horizon,
    },
    device.limit - daily.length - ROOM_FOR_A_MESSAGE,
    moment.now,
  );
  return {
    alerts: [...daily, ...alerts],
    outdated: outdatedIds(device, doses, [...dated, ...routine], moment),
    runsOutAt,
  };
};
