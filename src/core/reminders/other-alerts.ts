import { isOpen, roundsOn } from '../exercises';
import type { Supply } from '../medications';
import { reminderAt } from '../records';
import { addDays, eachDate, instantAt, placeOfZone, wallClockAt, type LocalDate, type Zone } from '../time';
import { countOf, joinDetails, listInWords } from '../wording';
import { oneOff, type OneOffAlert } from './alert';
import { reminderDates, type PlanningInput } from './facts';

const SUPPLY_TIME = '10:00';

export function exerciseAlerts(input: PlanningInput): OneOffAlert[] {
  const { exercises, sessionEntries, moment, preferences } = input;
  if (!exercises.some(({ program }) => program.remindersOn)) return [];
  return eachDate(reminderDates(moment.today).routine).flatMap((date) => {
    // Every program shapes the day's rounds, so the ones without reminders are dropped only afterwards.
    const namesByTime = new Map<string, string[]>();
    for (const { time, slots } of roundsOn(exercises, sessionEntries, date)) {
      const names = slots
        .filter((slot) => slot.plan.program.remindersOn && isOpen(slot))
        .map((slot) => slot.plan.exercise.name);
      if (names.length > 0) namesByTime.set(time, [...(namesByTime.get(time) ?? []), ...names]);
    }
    return [...namesByTime].map(([time, names]) => {
      const title = `Exercises at ${input.formats.time(time)}`;
      const body = preferences.hideNames ? countOf(names.length, 'exercise') : listInWords(names);
      return oneOff(
        'exercise',
        `${date}:${time}`,
        instantAt(date, time, moment.zone),
        { title, body },
        { subject: date },
      );
    });
  });
}

export function checkInAlerts({ preferences, checkInDates, moment }: PlanningInput): OneOffAlert[] {
  const time = preferences.checkInTime;
  if (time === null) return [];
  const text = { title: 'Daily check-in', body: 'How was today?' };
  return eachDate(reminderDates(moment.today).routine)
    .filter((date) => !checkInDates.includes(date))
    .map((date) => oneOff('checkIn', date, instantAt(date, time, moment.zone), text, { subject: date }));
}

/**
 * With a schedule: the day the person chose, and the day before it runs out in case the first was already past.
 * As-needed doses can't be foreseen, so a low supply is announced on the morning after each use.
 */
function supplyAlertDates({ warnOn, runsOutOn, isLow, lastUsedAt }: Supply, zone: Zone): LocalDate[] {
  if (warnOn !== null && runsOutOn !== null) {
    const eve = addDays(runsOutOn, -1);
    return warnOn < eve ? [warnOn, eve] : [eve];
  }
  if (!isLow || lastUsedAt === null) return [];
  const { date, time } = wallClockAt(lastUsedAt, zone);
  return [time < SUPPLY_TIME ? date : addDays(date, 1)];
}

export function supplyAlerts({ supplies, preferences, moment, formats }: PlanningInput): OneOffAlert[] {
  if (!preferences.supplyOn) return [];
  return supplies.flatMap((supply) => {
    const { plan, runsOutOn, left } = supply;
    const { medication } = plan;
    if (medication.hidden) return [];
    const name = preferences.hideNames ? 'a medicine' : medication.name;
    const outlook = runsOutOn
      ? `runs out on ${formats.weekdayAndDay(runsOutOn)}`
      : `has ${formats.number(left)} left`;
    const text = { title: 'Supply running low', body: `By your count, ${name} ${outlook}.` };
    return supplyAlertDates(supply, moment.zone).map((date) =>
      oneOff('supply', `${medication.id}:${date}`, instantAt(date, SUPPLY_TIME, moment.zone), text, {
        subject: medication.id,
      }),
    );
  });
}

export function appointmentAlerts({
  appointments,
  preferences,
  moment,
  formats,
}: PlanningInput): OneOffAlert[] {
  return appointments.map(({ id, title, place, at, zone, reminderMin }) => {
    const ringAt = reminderAt(at, reminderMin);
    const { date, time } = wallClockAt(at, zone);
    const isElsewhere = time !== wallClockAt(at, moment.zone).time;
    const day = formats.relativeDay(date, wallClockAt(ringAt, zone).date);
    const when = `${day} at ${formats.time(time)}${isElsewhere ? ` ${placeOfZone(zone)} time` : ''}`;
    const text = preferences.hideNames
      ? { title: 'Appointment', body: when }
      : { title, body: joinDetails(when, place) };
    return oneOff('appointment', id, ringAt, text, { subject: id });
  });
}
