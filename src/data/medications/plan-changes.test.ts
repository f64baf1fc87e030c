import { device, taking, timesAt } from '@test/medicine-device';
import { reportOf } from '@test/report';
import { datesListedOn, scheduledDoses } from '@/core/medications';
import { eachDate } from '@/core/time';
import {
  deleteMedication,
  logAsNeededDose,
  pauseMedication,
  readCurrentPlans,
  readDoseDay,
  resumeMedication,
  stopMedication,
} from '.';

describe('editing', () => {
  test('a new time offers no second dose that day', async () => {
    const app = await taking();
    await app.takeEachMorning('2026-03-02', '2026-03-11');
    app.clock.set('2026-03-11 09:00');
    await app.edit(timesAt('10:00'));
    expect([await app.today(), await app.percent()]).toEqual([['08:00 250 mg taken'], '100%']);
    expect(await app.doses('2026-03-12')).toMatchObject([{ time: '10:00' }]);
  });

  test.each(['2026-03-03 20:00', '2026-03-03 23:10', '2026-03-04 00:05'])(
    'a night dose moved past midnight at %s falls once that night',
    async (editedAt) => {
      const app = await taking(timesAt('23:00'));
      app.clock.set(editedAt);
      await app.edit(timesAt('00:30'));
      const doses = await app.doses('2026-03-03', '2026-03-06');
      expect(doses.map(({ date, time }) => `${date.slice(8)} ${time}`)).toEqual([
        '03 23:00',
        '05 00:30',
        '06 00:30',
      ]);
    },
  );

  test('a dose taken early is not offered again when another time moves ahead of it', async () => {
    const app = await taking(timesAt('08:00', '23:00'));
    await app.answer('2026-03-02');
    await app.edit(timesAt('00:30', '08:00'));
    expect(await app.today()).toEqual(['08:00 250 mg taken', '23:00 250 mg later']);
  });

  test('a medicine added in the afternoon does not ask for the morning dose, and its report says from when it counts', async () => {
    const app = await device();
    app.clock.set('2026-03-05 15:00');
    await app.add({ startDate: '2026-03-02', ...timesAt('08:00', '20:00') });
    await app.edit({ name: 'Naprosyn' });
    expect(await app.today()).toEqual(['08:00 250 mg untracked', '20:00 250 mg later']);
    expect(await app.percent()).toBe('—');

    app.clock.set('2026-03-05 20:00');
    await app.answer('2026-03-05', 'taken', '2');
    const { html } = await reportOf(app.store, { from: '2026-03-02', to: '2026-03-05' });
    expect([await app.percent(), html]).toEqual(['100%', expect.stringMatching(/tracked\sfrom\s5\sMar/)]);
  });

  test('a form left open over the start of a step does not bring the old dose back', async () => {
    const app = await taking();
    await (
      await app.openForm('newStep')
    )({ stepDate: '2026-03-03', dose: '125 mg' });
    const save = await app.openForm();
    app.clock.set('2026-03-03 00:05');
    await save({ instructions: 'with food' });
    expect(await app.today()).toEqual(['08:00 125 mg later']);
  });

  test('a form left open does not undo a last day that was set meanwhile', async () => {
    const app = await taking();
    const save = await app.openForm();
    await app.edit({ endDate: '2026-03-03' });
    await save({ instructions: 'with food' });
    expect(await app.doses('2026-03-04')).toEqual([]);
  });

  test('moving a step leaves no copy on its old day', async () => {
    const app = await taking();
    await (
      await app.openForm('newStep')
    )({ stepDate: '2026-03-03', dose: '125 mg' });
    await (
      await app.openForm('step')
    )({ stepDate: '2026-03-04' });
    const amounts = (await app.doses('2026-03-03', '2026-03-04')).map(({ amount }) => amount);
    expect(amounts).toEqual(['250 mg', '125 mg']);
  });

  test('an interval keeps its rhythm through a new dose, and a new interval counts from the last dose', async () => {
    const app = await taking({ repeat: 'weeks', every: 1 });
    const doseDays = async () =>
      (await app.doses('2026-03-01', '2026-03-31')).map(({ date }) => date.slice(8));
    app.clock.set('2026-03-11 09:00');
    await app.edit({ dose: '500 mg' });
    expect(await doseDays()).toEqual(['02', '09', '16', '23', '30']);
    await app.edit({ every: 2 });
    expect(await doseDays()).toEqual(['02', '09', '23']);
  });

  test('an earlier first day, or a later last day, adds no missed doses', async () => {
    const app = await taking({ endDate: '2026-03-03' });
    await app.takeEachMorning('2026-03-02', '2026-03-03');
    app.clock.set('2026-03-10 12:00');
    await app.edit({ startDate: '2026-02-20', endDate: '2026-03-20' });
    expect([await app.percent(), await app.today()]).toEqual(['100%', []]);
    expect(await app.doses('2026-03-11')).toHaveLength(1);
  });

  test('reading only recent versions gives the same doses as the whole history', async () => {
    const app = await taking();
    for (const date of ['2026-03-04', '2026-03-10', '2026-03-28']) {
      app.clock.set(`${date} 07:00`);
      await app.edit({ dose: `from ${date}` });
    }
    const recent = await app.store.read(async (db) => {
      const plans = await readCurrentPlans(db);
      expect(plans[0]?.versions).toHaveLength(2);
      return scheduledDoses(plans, [], datesListedOn(db.moment.today), db.moment);
    });
    const whole = await app.doses('2026-03-19', '2026-03-30');
    expect(recent.map(({ amount }) => amount)).toEqual(whole.map(({ amount }) => amount));
  });
});

describe('pausing, stopping and deleting', () => {
  test('paused days are not counted, and resuming brings back only later doses', async () => {
    const app = await taking(timesAt('08:00', '20:00'));
    await app.takeEachMorning('2026-03-02', '2026-03-02');
    app.clock.set('2026-03-02 12:00');
    await app.store.write((tx) => pauseMedication(tx, app.id, { from: '2026-03-02', resumeOn: null }));
    app.clock.set('2026-03-06 12:00');
    await app.store.write((tx) => resumeMedication(tx, app.id));
    expect([await app.percent(), await app.today()]).toEqual(['100%', ['20:00 250 mg later']]);
  });

  test('a stop holds when a flight turns the clock back', async () => {
    const app = await taking(timesAt('14:00'));
    app.clock.set('2026-03-02 15:00');
    await app.store.write((tx) => stopMedication(tx, app.id));
    app.clock.set('2026-03-02 14:00', 'America/New_York');
    expect(await app.today()).toEqual(['14:00 250 mg withdrawn']);
  });

  test.each([
    ['at midnight', '2026-03-03 00:00', 'Europe/London', '2026-03-02 20:30', 'America/New_York'],
    [
      'across the date line',
      '2026-03-03 20:45',
      'Pacific/Kiritimati',
      '2026-03-02 20:30',
      'Pacific/Pago_Pago',
    ],
  ])('a stop made %s holds after a flight west', async (_, stoppedAt, from, landedAt, to) => {
    const app = await taking(timesAt('20:00'));
    app.clock.set(stoppedAt, from);
    await app.store.write((tx) => stopMedication(tx, app.id));
    app.clock.set(landedAt, to);
    expect(await app.today()).toEqual(['20:00 250 mg withdrawn']);
  });

  test('a restart and a new as-needed amount hold after a flight west', async () => {
    const app = await taking({ asNeeded: true, dose: '1 g' });
    app.clock.set('2026-03-02 10:00');
    await app.store.write((tx) => pauseMedication(tx, app.id, { from: '2026-03-02', resumeOn: null }));
    app.clock.set('2026-03-02 15:00');
    await app.store.write((tx) => resumeMedication(tx, app.id));
    await app.edit({ dose: '500 mg' });
    app.clock.set('2026-03-02 11:00', 'America/New_York');
    await app.store.write((tx) => logAsNeededDose(tx, app.id));
    expect(await app.store.read((db) => readDoseDay(db, '2026-03-02'))).toMatchObject({
      asNeeded: [{ timesIn24Hours: 1 }],
      unscheduled: [{ entry: { amount: '500 mg' } }],
    });
  });

  test('a stopped as-needed medicine can be filled in up to the day of the stop', async () => {
    const app = await taking({ asNeeded: true });
    app.clock.set('2026-03-04 09:00');
    await app.store.write((tx) => stopMedication(tx, app.id));
    app.clock.set('2026-03-06 09:00');
    const offered: string[] = [];
    for (const date of eachDate({ from: '2026-03-01', to: '2026-03-06' }))
      if ((await app.store.read((db) => readDoseDay(db, date))).asNeeded.length > 0) offered.push(date);
    expect(offered).toEqual(['2026-03-02', '2026-03-03', '2026-03-04']);
  });

  test('kept history stays named and counted, with no new doses', async () => {
    const app = await taking();
    await app.takeEachMorning('2026-03-02', '2026-03-09');
    app.clock.set('2026-03-11 21:00');
    await app.store.write((tx) => deleteMedication(tx, app.id, 'keep'));
    app.clock.set('2026-03-25 09:00');
    expect((await app.tally()).medications[0]?.plan.medication.name).toBe('Naproxen');
    expect([await app.percent(), await app.today()]).toEqual(['80%', []]);
  });

  test('deleted history is counted nowhere until Undo', async () => {
    const app = await taking();
    await app.takeEachMorning('2026-03-02', '2026-03-03');
    const deleted = await app.store.write((tx) => deleteMedication(tx, app.id, 'delete'));
    expect(await app.tally()).toMatchObject({ total: { taken: 0 }, medications: [] });
    await deleted.undo();
    expect((await app.tally()).total.taken).toBe(2);
  });
});
