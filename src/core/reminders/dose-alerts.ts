import { groupBy } from '../groups';
import {
  currentInterruption,
  doseId,
  isPlainDaily,
  MISSED_AFTER_MS,
  nameWithDose,
  nextDoseDate,
  scheduledDoses,
  type DoseKey,
  type MedicationPlan,
  type ScheduledDose,
} from '../medications';
import {
  DAY_MS,
  daysBetween,
  instantAt,
  MINUTE_MS,
  momentAt,
  wallClockAt,
  type Instant,
  type WallTime,
} from '../time';
import { joinDetails } from '../wording';
import { oneOff, type Alert, type DailyAlert, type OneOffAlert } from './alert';
import { reminderDates, type PlanningInput } from './facts';

const FOLLOW_UPS_AHEAD_MS = 3 * DAY_MS;

/** The doses that fall at one instant, which share an alert. */
type Group = [ScheduledDose, ...ScheduledDose[]];

export interface DoseAlerts {
  daily: DailyAlert[];
  oneOffs: OneOffAlert[];
  /** When the first dose falls that lies beyond the days planned and has no daily alert. */
  horizon: Instant | null;
}

const byInstant = (doses: readonly ScheduledDose[]): Group[] => [
  ...groupBy(doses, (dose) => dose.dueAt).values(),
];
const keyOf = ({ medicationId, slotId, date }: DoseKey): DoseKey => ({ medicationId, slotId, date });

function remindedPlans({ medications }: PlanningInput): MedicationPlan[] {
  return medications.filter(
    ({ medication, interruptions }) =>
      medication.remindersOn &&
      !medication.hidden &&
      !interruptions.some(({ kind, endsAt }) => kind === 'stop' && endsAt === null),
  );
}

export function remindedDoses(input: PlanningInput): ScheduledDose[] {
  const { doseEntries, moment } = input;
  return scheduledDoses(remindedPlans(input), doseEntries, reminderDates(moment.today).doses, moment);
}

/** Whether a dose would be due at that instant if nobody answered it until then. */
function isDueAt(dose: ScheduledDose, at: Instant, { moment }: PlanningInput): boolean {
  if (dose.state !== 'later' && dose.state !== 'due') return false;
  if (at < dose.dueAt || at >= dose.dueAt + MISSED_AFTER_MS) return false;
  return dose.plan.interruptions.length === 0 || !currentInterruption(dose.plan, momentAt(at, moment.zone));
}

function textOf(group: Group, state: string, input: PlanningInput): Pick<Alert, 'title' | 'body'> {
  const doses = group.length === 1 ? 'Dose' : `${group.length} doses`;
  const lines = group.map(({ plan: { medication }, amount }) =>
    joinDetails(nameWithDose(medication.name, amount), medication.instructions),
  );
  return {
    title: `${doses} due at ${input.formats.time(group[0].local.time)}${state}`,
    body: input.preferences.hideNames ? 'Open the app to see the details.' : lines.join('\n'),
  };
}

function alertFor(
  kind: 'dose' | 'snooze' | 'followUp',
  group: Group,
  at: Instant,
  input: PlanningInput,
): OneOffAlert {
  const text = textOf(group, kind === 'dose' ? '' : ', not logged yet', input);
  return oneOff(kind, `${group[0].dueAt}:${at}`, at, text, { doses: group.map(keyOf) });
}

/** A phone may ring twice, or on the wrong pass, at a time that the clocks go through twice. */
function meetsRepeatedHour(time: WallTime, rings: Instant[], { moment }: PlanningInput): boolean {
  return [instantAt(moment.today, time, moment.zone), ...rings].some((at, index, all) => {
    const setBack = (all[index + 1] ?? at) - at - DAY_MS;
    return setBack > 0 && wallClockAt(at + setBack, moment.zone).time === time;
  });
}

/** A daily alert has no start, end or skip, so its very next ring and all that follow must be the same doses. */
function canRepeat(
  groups: [Group, ...Group[]],
  plainPlans: Set<MedicationPlan>,
  input: PlanningInput,
): boolean {
  const { today, zone, now } = input.moment;
  const [first] = groups;
  const { time } = first[0].local;
  const ringsAhead =
    daysBetween(today, reminderDates(today).doses.to) + Number(instantAt(today, time, zone) > now);
  const isLikeFirst = (group: Group): boolean =>
    group.length === first.length &&
    group.every(
      ({ plan, slotId, amount }, index) =>
        plan === first[index]?.plan && slotId === first[index].slotId && amount === first[index].amount,
    );
  return (
    first.every(({ plan }) => plainPlans.has(plan)) &&
    groups.length === ringsAhead &&
    groups.every(isLikeFirst) &&
    !meetsRepeatedHour(
      time,
      groups.map(([dose]) => dose.dueAt),
      input,
    )
  );
}

function dailyAlertFor(group: Group, doses: readonly ScheduledDose[], input: PlanningInput): DailyAlert {
  const { time } = group[0];
  const answered = doses.filter((dose) => dose.entry && dose.time === time);
  const lastDate = answered.at(-1)?.date;
  return {
    id: `dose:${time}`,
    kind: 'dose',
    repeats: true,
    time,
    zone: input.moment.zone,
    ...textOf(group, '', input),
    slots: group.map(({ medicationId, slotId }) => ({ medicationId, slotId })),
    lastAnswered: lastDate ? `${lastDate} ×${answered.filter(({ date }) => date === lastDate).length}` : null,
  };
}

function horizonOf(
  daily: DailyAlert[],
  plainPlans: Set<MedicationPlan>,
  input: PlanningInput,
): Instant | null {
  const lastDate = reminderDates(input.moment.today).doses.to;
  const beyond = remindedPlans(input).flatMap((plan) => {
    const date = nextDoseDate(plan, lastDate);
    const doses = date ? scheduledDoses([plan], [], { from: date, to: date }, input.moment) : [];
    return doses.filter(({ time }) => !plainPlans.has(plan) || !daily.some((alert) => alert.time === time));
  });
  return beyond.length > 0 ? Math.min(...beyond.map(({ dueAt }) => dueAt)) : null;
}

/** One alert for each time at which doses are still to come. At most `mostDaily` of them may repeat. */
export function upcomingDoseAlerts(
  doses: readonly ScheduledDose[],
  mostDaily: number,
  input: PlanningInput,
): DoseAlerts {
  const plainPlans = new Set(remindedPlans(input).filter((plan) => isPlainDaily(plan, input.moment)));
  const upcoming = byInstant(doses.filter(({ state }) => state === 'later'));
  const daily: DailyAlert[] = [];
  const single: Group[] = [];
  for (const groups of groupBy(upcoming, ([dose]) => dose.local.time).values()) {
    if (daily.length < mostDaily && canRepeat(groups, plainPlans, input)) {
      daily.push(dailyAlertFor(groups[0], doses, input));
    } else single.push(...groups);
  }
  const horizon = horizonOf(daily, plainPlans, input);
  const oneOffs = single
    .filter(([{ dueAt }]) => horizon === null || dueAt < horizon)
    .map((group) => alertFor('dose', group, group[0].dueAt, input));
  return { daily, oneOffs, horizon };
}

function snoozedIds({ snoozes }: PlanningInput): Set<string> {
  return new Set(snoozes.flatMap(({ doses }) => doses.map(doseId)));
}

/** Doses that fell due before their alert rang, because the phone delayed it or the clock jumped forward. */
export function overdueDoseAlerts(
  doses: readonly ScheduledDose[],
  unrung: Set<string>,
  input: PlanningInput,
): OneOffAlert[] {
  const snoozed = snoozedIds(input);
  const overdue = doses.filter(({ id, state }) => state === 'due' && unrung.has(id) && !snoozed.has(id));
  return byInstant(overdue).map((group) => alertFor('dose', group, group[0].dueAt, input));
}

export function snoozeAlerts(doses: readonly ScheduledDose[], input: PlanningInput): OneOffAlert[] {
  return input.snoozes.flatMap(({ at, doses: keys }) => {
    const ids = keys.map(doseId);
    const waiting = doses.filter((dose) => ids.includes(dose.id) && isDueAt(dose, at, input));
    return byInstant(waiting).map((group) => alertFor('snooze', group, at, input));
  });
}

export function followUpAlerts(doses: readonly ScheduledDose[], input: PlanningInput): OneOffAlert[] {
  const { followUpMinutes } = input.preferences;
  if (followUpMinutes === null) return [];
  const delay = followUpMinutes * MINUTE_MS;
  const snoozed = snoozedIds(input);
  const waiting = doses.filter(
    (dose) =>
      dose.dueAt < input.moment.now + FOLLOW_UPS_AHEAD_MS &&
      !snoozed.has(dose.id) &&
      isDueAt(dose, dose.dueAt + delay, input),
  );
  return byInstant(waiting).map((group) => alertFor('followUp', group, group[0].dueAt + delay, input));
}
