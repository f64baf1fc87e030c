import { reportOf } from '@test/report';
import { sendChanges, testServices } from '@test/services';
import { at } from '@test/time';
import { percentText } from '@/core/adherence';
import {
  currentVersion,
  datesListedOn,
  doseAdherence,
  doseDraftOf,
  dosesListedOn,
  medicationDraftOf,
  scheduledDoses,
  timeSinceInWords,
  type Dose,
  type DoseDraft,
  type MedicationDraft,
  type MedicationEdit,
} from '@/core/medications';
import { eachDate } from '@/core/time';
import {
  confirmDoses,
  deleteMedication,
  logAsNeededDose,
  pauseMedication,
  readCurrentPlans,
  readDoseDay,
  readDoseEntries,
  readDoseNotes,
  readDoseTally,
  readRecentUse,
  readSupplies,
  requirePlan,
  resumeMedication,
  saveDose,
  saveMedication,
  saveSupply,
  stopMedication,
  type QuickAnswer,
} from '.';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const timesAt = (...times: string[]) => ({ times: times.map((time) => ({ time, dose: null, units: 1 })) });

async function device(id = '') {
  const { store, clock } = await testServices('2026-03-02 07:00');
  const app = {
    store,
    clock,
    id,
    async add(fields: Partial<MedicationDraft> = {}) {
      const { value } = await store.write((tx) =>
        saveMedication(
          tx,
          { ...medicationDraftOf(null, tx.moment), name: 'Naproxen', dose: '250 mg', ...fields },
          null,
        ),
      );
      app.id = value;
      return app;
    },
    /** Opens the form now and gives the function that saves it. */
    async openForm(purpose: MedicationEdit['purpose'] = 'details') {
      const { edit, draft } = await store.read(async (db) => {
        const plan = await requirePlan(db, app.id);
        const opened = purpose === 'details' ? currentVersion(plan, db.moment) : plan.versions.at(-1)!;
        return {
          edit: { plan, opened, purpose },
          draft: medicationDraftOf({ plan, opened, purpose }, db.moment),
        };
      });
      return (fields: Partial<MedicationDraft>) =>
        store.write((tx) => saveMedication(tx, { ...draft, ...fields }, edit));
    },
    edit: async (fields: Partial<MedicationDraft>) => (await app.openForm())(fields),
    answer: (date: string, answer?: QuickAnswer, slotId = '1') =>
      store.write((tx) => confirmDoses(tx, [{ medicationId: app.id, date, slotId }], answer)),
    async takeEachMorning(from: string, to: string) {
      for (const date of eachDate({ from, to })) {
        clock.set(`${date} 08:00`);
        await app.answer(date);
      }
    },
    doses: (from: string, to = from) =>
      store.read(async (db) =>
        scheduledDoses(
          [await requirePlan(db, app.id)],
          await readDoseEntries(db, MARCH),
          { from, to },
          db.moment,
        ),
      ),
    today: () =>
      store.read(async (db) => {
        const { today } = db.moment;
        const entries = await readDoseEntries(db, datesListedOn(today));
        const doses = dosesListedOn(today, await readCurrentPlans(db), entries, db.moment);
        return doses.map(({ time, amount, state }) => `${time} ${amount} ${state}`);
      }),
    correct: (dose: Dose, fields: Partial<DoseDraft>) =>
      store.write((tx) => saveDose(tx, dose, { ...doseDraftOf(dose, null, tx.moment), ...fields })),
    entries: () => store.read((db) => readDoseEntries(db, MARCH)),
    tally: () => store.read((db) => readDoseTally(db, MARCH)),
    percent: async () => percentText(doseAdherence((await app.tally()).total)),
    recentUse: () => store.read((db) => readRecentUse(db, app.id)),
    supply: async () => (await store.read(readSupplies))[0],
  };
  return app;
}

const taking = async (fields?: Partial<MedicationDraft>) => (await device()).add(fields);

async function secondDevice(first: Awaited<ReturnType<typeof device>>) {
  const second = await device(first.id);
  await sendChanges(first.store, second.store);
  return second;
}

describe('answering', () => {
  test('a second Taken, or one after a skip, changes nothing', async () => {
    const app = await taking(timesAt('08:00', '12:00'));
    app.clock.set('2026-03-02 12:10');
    await app.answer('2026-03-02');
    expect(await app.today()).toEqual(['08:00 250 mg taken', '12:00 250 mg due']);
    await app.answer('2026-03-02', 'skipped', '2');
    const before = await app.entries();

    app.clock.set('2026-03-02 12:30');
    expect((await app.answer('2026-03-02')).value).toEqual([]);
    await app.answer('2026-03-02', 'taken', '2');
    expect(await app.entries()).toEqual(before);
  });

  test('a dose that is not in the plan cannot be answered', async () => {
    const app = await taking({ endDate: '2026-03-02' });
    await app.answer('2026-03-03');
    await app.answer('2026-03-02', 'taken', '7');
    expect(await app.entries()).toEqual([]);
  });

  test.each([true, false])(
    'an idle device never turns a taken dose into a missed one',
    async (idleSendsFirst) => {
      const phone = await taking();
      const idle = await secondDevice(phone);
      phone.clock.set('2026-03-02 08:05');
      await phone.answer('2026-03-02');
      idle.clock.set('2026-03-02 20:30');
      expect(await idle.today()).toEqual(['08:00 250 mg missed']);

      const [first, second] = idleSendsFirst ? [idle, phone] : [phone, idle];
      await sendChanges(first.store, second.store);
      await sendChanges(second.store, first.store);
      for (const app of [phone, idle]) {
        expect(await app.entries()).toMatchObject([{ status: 'taken', takenAt: at('2026-03-02 08:05') }]);
        expect(await app.percent()).toBe('100%');
      }
    },
  );

  test('two different answers merge into one whole answer', async () => {
    const phone = await taking();
    const tablet = await secondDevice(phone);
    await phone.answer('2026-03-02');
    tablet.clock.set('2026-03-02 09:00');
    await tablet.answer('2026-03-02', 'skipped');
    await sendChanges(tablet.store, phone.store);
    expect(await phone.entries()).toMatchObject([{ status: 'skipped', takenAt: null }]);
  });

  test('after seven days only the note can change, also on a missed dose', async () => {
    const app = await taking();
    app.clock.set('2026-03-09 08:01');
    const [dose] = await app.doses('2026-03-02');
    await expect(app.correct(dose!, { status: 'taken' })).rejects.toThrow('only its note can change');
    await app.answer('2026-03-02');
    await app.correct(dose!, { note: 'Was in hospital' });
    expect(await app.entries()).toEqual([]);
    expect(await app.store.read((db) => readDoseNotes(db, MARCH))).toMatchObject([
      { text: 'Was in hospital' },
    ]);
  });
});

describe('as-needed doses', () => {
  test('are counted over a rolling 24 hours and have no percentage', async () => {
    const app = await taking({ asNeeded: true });
    for (const written of ['2026-03-02 09:00', '2026-03-02 22:00', '2026-03-03 02:00']) {
      app.clock.set(written);
      await app.store.write((tx) => logAsNeededDose(tx, app.id));
    }
    app.clock.set('2026-03-03 08:00');
    const { timesIn24Hours, lastTakenAt } = await app.recentUse();
    expect([timesIn24Hours, timeSinceInWords(lastTakenAt!, app.clock.now())]).toEqual([3, '6 h ago']);
    expect(await app.percent()).toBe('—');
    expect((await app.tally()).medications).toMatchObject([{ daysWithAsNeeded: 2, mostAsNeededInADay: 2 }]);

    app.clock.set('2026-03-05 08:00');
    expect(await app.recentUse()).toEqual({ timesIn24Hours: 0, lastTakenAt });
  });

  test('are timed from when they were taken, not from when they were entered', async () => {
    const app = await taking({ asNeeded: true });
    app.clock.set('2026-03-02 13:00');
    const plan = await app.store.read((db) => requirePlan(db, app.id));
    await app.correct({ plan, entry: null }, { takenTime: '08:00' });
    app.clock.set('2026-03-02 14:00');
    expect(timeSinceInWords((await app.recentUse()).lastTakenAt!, app.clock.now())).toBe('6 h ago');
  });

  test('one filled in for an earlier day has the kind and amount of that day', async () => {
    const app = await taking({ asNeeded: true, dose: '1 g' });
    app.clock.set('2026-03-04 07:00');
    await app.edit({ asNeeded: false, dose: '500 mg' });
    await app.store.write(async (tx) => {
      const dose = { plan: await requirePlan(tx, app.id), entry: null };
      await saveDose(tx, dose, doseDraftOf(dose, null, tx.moment, '2026-03-03'));
    });
    expect(await app.entries()).toMatchObject([{ date: '2026-03-03', kind: 'asNeeded', amount: '1 g' }]);
  });

  test('switching to as needed leaves earlier counts alone, and an extra dose is counted apart', async () => {
    const app = await taking();
    await app.takeEachMorning('2026-03-02', '2026-03-04');
    await app.correct({ plan: await app.store.read((db) => requirePlan(db, app.id)), entry: null }, {});
    app.clock.set('2026-03-05 21:00');
    await app.edit({ asNeeded: true });
    app.clock.set('2026-03-20 09:00');
    expect((await app.tally()).total).toEqual({ taken: 3, skipped: 0, missed: 1, asNeeded: 0, extra: 1 });
  });
});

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

describe('supply', () => {
  const counted = async (quantity: number, fields?: Partial<MedicationDraft>) => {
    const app = await taking({ ...timesAt('08:00', '20:00'), ...fields });
    const uses = [{ dose: '250 mg', units: 2 }];
    await app.store.write((tx) => saveSupply(tx, app.id, { quantity, warnDays: 3, uses }));
    return app;
  };

  test('falls with each dose taken, and is right after a skip, Undo and sync', async () => {
    const phone = await counted(20);
    const tablet = await secondDevice(phone);
    expect(await phone.supply()).toMatchObject({ left: 20, daysLeft: 5, warnOn: '2026-03-04', isLow: false });

    const taken = await phone.answer('2026-03-02');
    await phone.answer('2026-03-02', 'skipped', '2');
    expect((await phone.supply())?.left).toBe(18);
    await taken.undo();
    expect((await phone.supply())?.left).toBe(20);

    await phone.answer('2026-03-02');
    await tablet.answer('2026-03-02');
    await sendChanges(tablet.store, phone.store);
    expect((await phone.supply())?.left).toBe(18);
  });

  test('is low within its warning, and not when it outlasts the course', async () => {
    expect(await (await counted(9)).supply()).toMatchObject({ runsOutOn: '2026-03-04', isLow: true });
    expect(await (await counted(8, { endDate: '2026-03-03' })).supply()).toMatchObject({
      runsOutOn: null,
      isLow: false,
    });
  });
});
