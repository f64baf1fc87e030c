import { AS_PRESCRIBED } from '@/core/exercises';
import { addExercise, logSlot, readExerciseDay, saveProgram } from '@/data/exercises';
import { logAsNeededDose, saveSupply } from '@/data/medications';
import { deleteRecord, saveRecord, type RecordDraft } from '@/data/records';
import { checkIns } from '@/data/schema';
import { allTables } from '@/data/store';
import { HOURLY, scheduled, timesADay } from '@test/exercises';
import { planOf, regimenAt } from '@test/medications';
import { phone } from '@test/reminders/fake-phone';
import { putPlan, remindingPhone, SYSTEMS, type RemindingPhone } from '@test/reminders/reminding-phone';
import { sendChanges, testServices } from '@test/services';
import { at, LONDON } from '@test/time';

const physio: RecordDraft = {
  id: 'physio',
  kind: 'appointment',
  title: 'Physio',
  date: '2026-03-10',
  time: '10:00',
  zone: LONDON,
  place: 'Riverside Clinic',
  notes: null,
  reminderMin: 1440,
};

const prescribe = (app: RemindingPhone, schedule = timesADay(2), remindersOn = true) =>
  app.save(async (tx) => {
    const programId = await saveProgram(tx, { name: 'Knee rehab', startDate: '2026-03-02', remindersOn });
    const versions = [{ effectiveFrom: '2026-03-02', prescription: scheduled(schedule) }];
    await addExercise(tx, programId, { name: 'Heel slides', videoLink: null, until: null, versions });
  });

async function countSupply(app: RemindingPhone, quantity: number) {
  await app.add(planOf(regimenAt(['08:00']), { remindersOn: false }));
  await app.save((tx) => saveSupply(tx, 'naproxen', { quantity, warnDays: 5, uses: [] }));
}

const bodies = (rings: { request: { content: { body?: string | null } } }[]) =>
  rings.map(({ request }) => request.content.body);

describe.each(SYSTEMS)('on %s', (system) => {
  test('an exercise round rings unless it is already logged', async () => {
    const app = await remindingPhone(system);
    await prescribe(app);
    await app.save(async (tx) =>
      logSlot(tx, (await readExerciseDay(tx, '2026-03-02')).rounds[0]!.slots[0]!, AS_PRESCRIBED),
    );
    expect(app.titlesUntil('2026-03-03 12:00')).toEqual([
      '03-02 19:00 Exercises at 19:00',
      '03-03 09:00 Exercises at 09:00',
    ]);
  });

  test('a program with reminders off is silent', async () => {
    await prescribe(await remindingPhone(system), timesADay(2), false);
    expect(phone.queue.size).toBe(0);
  });

  test('the check-in reminder is quiet on a day that has an answer', async () => {
    const app = await remindingPhone(system);
    await app.prefer({ checkInTime: '20:00' });
    await app.save((tx) => tx.put(checkIns, { id: '2026-03-02', date: '2026-03-02', pain: 0 }));
    expect(app.titlesUntil('2026-03-03 23:00')).toEqual(['03-03 20:00 Daily check-in']);
  });

  test('the last routine reminder says to open the app', async () => {
    const app = await remindingPhone(system);
    await prescribe(app);
    app.close();
    expect(bodies(app.runUntil('2026-04-01 00:00'))).toEqual([
      ...Array(13).fill('Heel slides'),
      'Heel slides\nOpen the app to keep these reminders coming.',
    ]);
  });

  test('a week of doses is queued before any exercise round', async () => {
    const app = await remindingPhone(system, '2026-03-02 05:00');
    await prescribe(app, HOURLY);
    const times = ['06:00', '08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00'];
    await app.add(planOf(regimenAt(times), { endDate: '2026-12-31' }));
    app.close();
    const rings = app.titlesUntil('2026-03-09 05:00');
    expect(rings.filter((ring) => ring.includes('Dose due'))).toHaveLength(56);
    expect(rings.filter((ring) => ring.includes('Exercises'))).toHaveLength(system === 'ios' ? 1 : 91);
  });

  test('an appointment booked from New York for 10:00 London has one reminder, which follows an edit', async () => {
    const app = await remindingPhone(system);
    app.flyTo('America/New_York');
    await app.save((tx) => saveRecord(tx, { ...physio, date: '2026-03-05' }));
    await app.save((tx) => saveRecord(tx, physio));
    const rings = app.runUntil('2026-03-20 00:00');
    expect(rings.map(({ date }) => date)).toEqual([at('2026-03-09 10:00', LONDON)]);
    expect(rings[0]!.request.content).toMatchObject({
      title: 'Physio',
      body: 'Tomorrow at 10:00 London time · Riverside Clinic',
    });
  });

  test('a deleted appointment takes its queued and delivered reminders with it', async () => {
    const app = await remindingPhone(system);
    await app.save((tx) => saveRecord(tx, physio));
    await app.save((tx) => saveRecord(tx, { ...physio, id: 'scan', date: '2026-09-01' }));
    app.runUntil('2026-03-09 12:00');
    await app.open();
    expect([phone.queue.size, phone.tray.size]).toEqual([1, 1]);
    await app.save((tx) => deleteRecord(tx, 'physio'));
    await app.save((tx) => deleteRecord(tx, 'scan'));
    expect([phone.queue.size, phone.tray.size]).toEqual([0, 0]);
  });

  test('a supply is announced on the chosen day and on the day before it runs out', async () => {
    const app = await remindingPhone(system);
    await countSupply(app, 10);
    app.close();
    const rings = app.runUntil('2026-04-01 00:00');
    expect(rings.map(({ date }) => date)).toEqual([at('2026-03-07 10:00'), at('2026-03-11 10:00')]);
    expect(bodies(rings)[0]).toBe('By your count, Naproxen runs out on Thu 12 Mar.');
  });

  test('an as-needed supply is announced on the morning after a dose leaves five or fewer', async () => {
    const app = await remindingPhone(system, '2026-03-02 15:00');
    await app.add(planOf({ asNeeded: true, dose: '250 mg', units: 2 }));
    await app.save((tx) => saveSupply(tx, 'naproxen', { quantity: 14, warnDays: 7, uses: [] }));
    await app.save((tx) => logAsNeededDose(tx, 'naproxen'));
    expect(app.runUntil('2026-03-04 15:00')).toEqual([]);
    await app.save((tx) => logAsNeededDose(tx, 'naproxen'));
    app.close();
    const rings = app.runUntil('2026-04-01 00:00');
    expect(rings.map(({ date }) => date)).toEqual([at('2026-03-05 10:00')]);
    expect(bodies(rings)).toEqual(['By your count, Naproxen has 10 left.']);
  });

  test('with names hidden, no kind of alert holds one, not even in its data', async () => {
    const app = await remindingPhone(system);
    await countSupply(app, 10);
    await app.add(planOf(regimenAt(['08:00']), { id: 'a', name: 'Oxycodone', instructions: 'with food' }));
    await app.add(planOf(regimenAt(['09:30']), { id: 'b', name: 'Enoxaparin', endDate: '2026-03-05' }));
    await prescribe(app);
    await app.save((tx) => saveRecord(tx, physio));
    await app.prefer({ followUpMinutes: 30 });
    await app.press(app.runUntil('2026-03-02 08:00')[0]!, 'snooze');
    const everything = () => JSON.stringify([...phone.queue.values()]);
    const names = [
      'Naproxen',
      'Oxycodone',
      'Enoxaparin',
      '250 mg',
      'with food',
      'Heel',
      'Physio',
      'Riverside',
    ];
    expect(names.filter((name) => everything().includes(name))).toEqual(names);

    await app.prefer({ hideNames: true });
    expect(names.filter((name) => everything().includes(name))).toEqual([]);
    expect(new Set([...phone.queue.keys()].map((id) => id.split(':')[0]))).toEqual(
      new Set(['dose', 'snooze', 'followUp', 'exercise', 'supply', 'appointment']),
    );
  });

  test('a medicine that arrives by sync or restore gets its reminders', async () => {
    const app = await remindingPhone(system);
    const other = await testServices();
    await other.store.write((tx) => putPlan(tx, planOf(regimenAt(['08:00']))));
    await sendChanges(other.store, app.store);
    await app.reconciler().refreshIfDataChanged();
    expect(app.runUntil('2026-03-02 09:00')).toHaveLength(1);
  });

  test('clearing after all data is deleted leaves nothing queued, snoozed or showing', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00', '09:00'])));
    await app.press(app.runUntil('2026-03-02 09:00')[0]!, 'snooze');
    await app.reconciler().sendMessage('Test reminder', '', 5000);
    await app.store.write(async (tx) => {
      for (const table of allTables) await tx.delete(table);
    });
    await app.reconciler().clear();
    expect([phone.queue.size, phone.tray.size]).toEqual([0, 0]);
  });

  test('nothing is queued without the permission, and everything once it is given', async () => {
    const app = await remindingPhone(system, '2026-03-02 07:00', { permission: 'denied' });
    await app.add(planOf(regimenAt(['08:00'])));
    expect([phone.queue.size, phone.timesAsked]).toEqual([0, 0]);
    phone.permission = 'granted';
    await app.open();
    expect(phone.queue.size).toBe(1);
  });

  test('an unchanged plan queues nothing again', async () => {
    const app = await remindingPhone(system);
    await prescribe(app);
    await app.add(planOf(regimenAt(['08:00', '20:00']), { endDate: '2026-03-20' }));
    const schedule = jest.spyOn(phone, 'schedule');
    await app.open();
    expect(schedule).not.toHaveBeenCalled();
    schedule.mockRestore();
  });

  test('an alert that the system refuses is reported, spares the others, and is tried again', async () => {
    const app = await remindingPhone(system);
    const schedule = jest.spyOn(phone, 'schedule').mockImplementationOnce(() => {
      throw new Error('The notification service is busy.');
    });
    await expect(app.add(planOf(regimenAt(['08:00', '20:00'])))).rejects.toThrow('service is busy');
    expect(phone.queue.size).toBe(1);
    await app.reconciler().refreshIfDataChanged();
    expect([phone.queue.size, app.reconciler().status()!.problem]).toEqual([2, null]);
    schedule.mockRestore();
  });
});
