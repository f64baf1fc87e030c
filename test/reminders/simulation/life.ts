import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { addExercise, saveProgram } from '@/data/exercises';
import { confirmDoses } from '@/data/medications';
import { HOURLY, scheduled } from '../../exercises';
import { phone } from '../fake-phone';
import { remindingPhone, type RemindingPhone } from '../reminding-phone';
import { addMedicine, editSomething, ZONES } from './edits';
import { Fault, Oracle } from './oracle';
import { dueAt, isWanted, type ListedDose } from './prescriptions';

const LIFE_MS = 60 * DAY_MS;
/** Each sixty days hold the clock changes of London, the United States and Sydney. */
const FIRST_DAYS = ['2026-03-02', '2026-09-28'];
const LONGEST_DELAY_MS = 50 * MINUTE_MS;

export interface Life {
  app: RemindingPhone;
  oracle: Oracle;
  dice: ReturnType<typeof diceFor>;
}

function diceFor(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const whole = (least: number, most: number) =>
    least + Math.floor(uniformFloat64(generator) * (most - least + 1));
  return {
    whole,
    chance: (probability: number) => uniformFloat64(generator) < probability,
    pick: <Item>(items: readonly Item[]) => items[whole(0, items.length - 1)]!,
  };
}

const keyOf = ({ medicine, date, slotId }: ListedDose) => ({ medicationId: medicine.id, date, slotId });

function openDosesNear({ app, oracle }: Life, from: number, to: number) {
  const [now, zone] = [app.clock.now(), app.clock.zone()];
  const isNear = (dose: ListedDose) => dueAt(dose, zone) > now + from && dueAt(dose, zone) < now + to;
  return oracle.dosesAround(now, now).filter((dose) => !dose.isAnswered && isNear(dose) && isWanted(dose));
}

/** Often the person acts right around a dose's time, where races are. Now and then, not for weeks. */
function timeUntilNextAct(life: Life) {
  const { app, dice } = life;
  if (dice.chance(0.012)) return dice.whole(2, 45) * DAY_MS;
  const soon = openDosesNear(life, 0, 10 * HOUR_MS);
  if (soon.length === 0 || dice.chance(0.3)) return dice.whole(1, 600) * MINUTE_MS;
  const offset = dice.pick([-5 * MINUTE_MS, -1000, 0, 1000, 2 * MINUTE_MS, 10 * MINUTE_MS, 35 * MINUTE_MS]);
  return Math.max(1000, dueAt(dice.pick(soon), app.clock.zone()) + offset - app.clock.now());
}

async function expectAnswersMatch({ app, oracle }: Life) {
  const stored = (await app.entries()).map(({ id }) => id).sort();
  const answered = oracle.doses().filter(({ isAnswered }) => isAnswered);
  const expected = answered.map(({ medicine, date, slotId }) => `${medicine.id}:${date}:${slotId}`).sort();
  if (stored.join() !== expected.join())
    throw new Fault('wrong dose marked', `${stored.length} stored, ${expected.length} given`);
}

async function pressAnAlert(life: Life) {
  const { app, dice, oracle } = life;
  const ring = dice.pick([...phone.tray.values()]);
  const doses = oracle.rungFor.get(ring);
  const action = doses && dice.pick(['taken', 'taken', 'taken', 'snooze', undefined] as const);
  await app.press(ring, action);
  if (dice.chance(0.2)) await app.press(ring, action);
  oracle.appRan();
  if (action === 'snooze') oracle.snoozed(doses!);
  if (action !== 'taken') return;
  for (const dose of doses!) {
    const isLocked = app.clock.now() > dueAt(dose, app.clock.zone()) + 7 * DAY_MS;
    // An alert from before a pause that covers its dose names nothing any more.
    const isPaused = !isWanted({
      ...dose,
      medicine: { ...dose.medicine, remindersOn: true, isStopped: false },
    });
    dose.isAnswered ||= !isLocked && !isPaused;
  }
  await expectAnswersMatch(life);
}

async function answerInApp(life: Life) {
  const { app, dice } = life;
  const open = openDosesNear(life, -14 * HOUR_MS, dice.pick([0, 10 * MINUTE_MS, 2 * HOUR_MS, 20 * HOUR_MS]));
  const doses = open.filter(() => dice.chance(0.7));
  const saved = await app.save((tx) =>
    confirmDoses(tx, doses.map(keyOf), dice.pick(['taken', 'skipped'] as const)),
  );
  if (dice.chance(0.1)) {
    await saved.undo();
    await app.reconciler().refreshIfDataChanged();
  } else for (const dose of doses) dose.isAnswered = true;
}

async function act(life: Life) {
  const { app, dice, oracle } = life;
  if (dice.chance(0.015) && oracle.knowsItsZone()) {
    app.flyTo(dice.pick(ZONES));
    return oracle.flew();
  }
  if (dice.chance(0.02)) {
    app.close('reboot');
    return oracle.alarmsWereSet();
  }
  if (dice.chance(0.005) && phone.system === 'android') {
    app.close('forceStop');
    return oracle.forceStopped();
  }
  if (phone.tray.size > 0 && dice.chance(0.1)) return phone.tray.clear();

  if (phone.tray.size > 0 && dice.chance(0.6)) await pressAnAlert(life);
  else {
    await app.open();
    oracle.appRan();
    if (dice.chance(0.25)) await editSomething(life);
    else if (dice.chance(0.8)) await answerInApp(life);
  }
  if (phone.queue.size > (phone.system === 'ios' ? 60 : 400))
    throw new Fault('over the limit', `${phone.queue.size} queued`);
  app.close(dice.pick(['background', 'killApp'] as const));
}

/** Sixty days of one person's life, from a seed. Throws the first fault, or gives what was checked. */
export async function liveSixtyDays(seed: number) {
  const dice = diceFor(seed);
  const system = seed % 2 === 0 ? 'ios' : 'android';
  const exactAlarms = system === 'ios' || dice.chance(0.7);
  const firstDay = dice.pick(FIRST_DAYS);
  const lateness = () => dice.whole(0, LONGEST_DELAY_MS);
  const app = await remindingPhone(system, `${firstDay} 06:10`, { exactAlarms, lateness });
  const followUpMinutes = dice.pick([null, null, 15, 60]);
  const oracle = new Oracle(app.clock, 3000 + (exactAlarms ? 0 : LONGEST_DELAY_MS), followUpMinutes !== null);
  const life = { app, oracle, dice };

  await app.prefer({ followUpMinutes, checkInTime: dice.pick([null, '20:00']) });
  if (dice.chance(0.25)) {
    await app.save(async (tx) => {
      const programId = await saveProgram(tx, { name: 'Knee rehab', startDate: firstDay, remindersOn: true });
      const versions = [{ effectiveFrom: firstDay, prescription: scheduled(HOURLY) }];
      await addExercise(tx, programId, { name: 'Ankle pumps', videoLink: null, until: null, versions });
    });
  }
  for (let left = dice.whole(1, 4); left > 0; left--) await addMedicine(life);
  app.close();

  for (const end = app.clock.now() + LIFE_MS; app.clock.now() < end;) {
    const from = app.clock.now();
    oracle.watch(from, phone.runUntil(Math.min(end, from + timeUntilNextAct(life))));
    await act(life);
  }
  await expectAnswersMatch(life);
  return oracle.tally;
}
