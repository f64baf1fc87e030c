import { MARCH, secondDevice, taking, timesAt } from '@test/medicine-device';
import { sendChanges } from '@test/services';
import { at } from '@test/time';
import { doseDraftOf, timeSinceInWords } from '@/core/medications';
import { wallClockAt } from '@/core/time';
import { doseEntries } from '../schema';
import { logAsNeededDose, readDoseNotes, requirePlan, saveDose } from '.';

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

  test('a dose taken in a zone that this device has never heard of is still taken', async () => {
    const phone = await taking();
    const older = await secondDevice(phone);
    phone.clock.set('2026-03-02 08:05');
    await phone.answer('2026-03-02');
    const [entry] = await phone.entries();
    await phone.store.write((tx) => tx.put(doseEntries, { ...entry, zone: 'Europe/Renamed' }));
    await sendChanges(phone.store, older.store);

    expect(await older.today()).toEqual(['08:00 250 mg taken']);
    const takenAt = new Date(entry.takenAt);
    expect(wallClockAt(entry.takenAt, 'Europe/Renamed').time).toBe(takenAt.toTimeString().slice(0, 5));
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
