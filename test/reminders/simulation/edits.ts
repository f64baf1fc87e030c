import type { Regimen, Repeat } from '@/core/medications';
import { addDays, daysBetween, eachDate, HOUR_MS, MINUTE_MS, weekdayOf } from '@/core/time';
import { stopMedication } from '@/data/medications';
import { medicationInterruptions, medications, medicationVersions } from '@/data/schema';
import { planOf } from '../../medications';
import { putPlan } from '../reminding-phone';
import type { Life } from './life';
import { ownClockAt, type ListedDose, type Medicine } from './prescriptions';

// Each edit is made twice: in the app's database, and by hand in the person's list of doses.

const TIMES = [
  '00:15',
  '01:30',
  '07:00',
  '08:00',
  '08:00',
  '08:00',
  '12:00',
  '14:30',
  '18:00',
  '20:00',
  '20:00',
  '22:00',
  '23:45',
];
export const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Australia/Sydney',
];
const DAYS_LISTED = 110;

type Scheduled = Regimen & { asNeeded: false };
const latestSchedules = new WeakMap<Medicine, { regimen: Scheduled; since: string }>();

const nextMinute = ({ app }: Life, medicine: Pick<Medicine, 'homeZone'>) =>
  ownClockAt(medicine, app.clock.now() + MINUTE_MS, app.clock.zone());

function isDoseDay(repeat: Repeat, date: string) {
  if (repeat.kind === 'weekdays') return repeat.weekdays.includes(weekdayOf(date));
  return repeat.kind === 'daily' || daysBetween(repeat.anchor, date) % repeat.everyDays === 0;
}

export async function addMedicine(life: Life) {
  const { dice, oracle } = life;
  const id = `Medicine${oracle.medicines.length}`;
  const homeZone = dice.chance(0.1) ? dice.pick(ZONES) : null;
  const trackFrom = nextMinute(life, { homeZone });
  const startDate = addDays(trackFrom.slice(0, 10), dice.chance(0.2) ? dice.whole(1, 5) : 0);
  const endDate = dice.chance(0.3) ? addDays(startDate, dice.whole(0, 70)) : null;
  const stepDate = dice.chance(0.15) ? addDays(startDate, dice.whole(1, 50)) : null;
  const repeat: Repeat = dice.chance(0.75)
    ? { kind: 'daily' }
    : dice.pick<Repeat>([
        { kind: 'weekdays', weekdays: [1, 4] },
        { kind: 'interval', everyDays: dice.pick([2, 7, 42]), anchor: startDate },
      ]);
  const times = [...new Set(Array.from({ length: dice.whole(1, 6) }, () => dice.pick(TIMES)))];
  const regimenOf = (unit: string): Scheduled => ({
    asNeeded: false,
    repeat,
    slots: times.map((time, index) => ({
      id: String(index + 1),
      time,
      dose: `${index + 1} ${unit}`,
      units: 1,
    })),
  });

  const medicine: Medicine = { id, homeZone, remindersOn: true, isStopped: false, pauses: [], doses: [] };
  for (const date of eachDate({ from: startDate, to: endDate ?? addDays(startDate, DAYS_LISTED) })) {
    if (!isDoseDay(repeat, date)) continue;
    for (const { id: slotId, time, dose } of regimenOf(stepDate && date >= stepDate ? 'mcg' : 'mg').slots) {
      const untouched = { isAnswered: false, hasRung: false, timesRepeated: 0, timesSnoozed: 0 };
      if (`${date} ${time}` >= trackFrom)
        medicine.doses.push({ medicine, date, slotId, time, label: `${id} ${dose}`, ...untouched });
    }
  }
  oracle.medicines.push(medicine);
  latestSchedules.set(medicine, {
    regimen: regimenOf(stepDate ? 'mcg' : 'mg'),
    since: `${stepDate ?? startDate} 00:00`,
  });

  const changes = stepDate ? { [`${stepDate} 00:00`]: regimenOf('mcg') } : {};
  const plan = planOf(regimenOf('mg'), { id, name: id, startDate, endDate, trackFrom, homeZone, changes });
  await life.app.save((tx) => putPlan(tx, plan));
}

const wallMs = ({ date, time }: ListedDose) => Date.parse(`${date}T${time}Z`);

/** Today's dose moves too, unless its old or its new time has passed. */
async function moveTime(life: Life, medicine: Medicine) {
  const { regimen, since } = latestSchedules.get(medicine)!;
  const startsAt = nextMinute(life, medicine);
  const [slot, time] = [life.dice.pick(regimen.slots), life.dice.pick(TIMES)];
  if (since >= startsAt || regimen.slots.some((other) => other.time === time)) return;
  for (const dose of medicine.doses) {
    const isAhead = [dose.time, time].every((either) => `${dose.date} ${either}` >= startsAt);
    if (dose.slotId === slot.id && isAhead) Object.assign(dose, { time, hasRung: false });
  }
  medicine.doses
    .filter(({ slotId }) => slotId === slot.id)
    .forEach((dose, index, doses) => {
      const before = doses[index - 1];
      const isSameNight = before && wallMs(dose) - wallMs(before) <= 6 * HOUR_MS;
      dose.sameNightAs = isSameNight ? before : undefined;
    });
  const moved = {
    ...regimen,
    slots: regimen.slots.map((other) => (other === slot ? { ...slot, time } : other)),
  };
  latestSchedules.set(medicine, { regimen: moved, since: startsAt });
  const version = { id: `${medicine.id}:${startsAt}`, medicationId: medicine.id, startsAt, regimen: moved };
  await life.app.save((tx) => tx.put(medicationVersions, version));
}

async function pause({ app, dice }: Life, medicine: Medicine) {
  const now = ownClockAt(medicine, app.clock.now(), app.clock.zone());
  const firstDay = addDays(now.slice(0, 10), dice.whole(0, 4));
  const from = firstDay === now.slice(0, 10) ? now : `${firstDay} 00:00`;
  const until = `${addDays(firstDay, dice.whole(1, 10))} 00:00`;
  medicine.pauses.push({ from, until });
  const row = { medicationId: medicine.id, kind: 'pause' as const, startsAt: from, endsAt: until };
  await app.save((tx) => tx.put(medicationInterruptions, { id: tx.newId(), ...row }));
}

async function stop({ app }: Life, medicine: Medicine) {
  medicine.isStopped = true;
  await app.save((tx) => stopMedication(tx, medicine.id));
}

async function switchReminders({ app }: Life, medicine: Medicine) {
  medicine.remindersOn = !medicine.remindersOn;
  await app.save((tx) => tx.put(medications, { id: medicine.id, remindersOn: medicine.remindersOn }));
}

async function switchHomeZone({ app, dice, oracle }: Life, medicine: Medicine) {
  medicine.homeZone = medicine.homeZone ? null : dice.pick(ZONES);
  oracle.timesMoved([medicine]);
  await app.save((tx) => tx.put(medications, { id: medicine.id, homeZone: medicine.homeZone }));
}

export async function editSomething(life: Life) {
  const inUse = life.oracle.medicines.filter(({ isStopped }) => !isStopped);
  if (inUse.length === 0 || (inUse.length < 5 && life.dice.chance(0.25))) return addMedicine(life);
  const edit = life.dice.pick([
    moveTime,
    moveTime,
    moveTime,
    pause,
    pause,
    stop,
    switchReminders,
    switchHomeZone,
  ]);
  await edit(life, life.dice.pick(inUse));
}
