import { confirmDoses, deleteMedication, pauseMedication, stopMedication } from '@/data/medications';
import { medicationVersions } from '@/data/schema';
import { planOf, regimenAt } from '@test/medications';
import { phone } from '@test/reminders/fake-phone';
import { remindingPhone, SYSTEMS, type RemindingPhone } from '@test/reminders/reminding-phone';
import { at } from '@test/time';

const EIGHT_TIMES = ['06:00', '08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00'];
const NOTICE = 'Open the app to keep your reminders';
const vitaminD = { id: 'vitamin', name: 'Vitamin D' };

const take = (app: RemindingPhone, date: string, slotId = '1', medicationId = 'naproxen') =>
  app.save((tx) => confirmDoses(tx, [{ medicationId, date, slotId }]));
const repeating = () => [...phone.queue.values()].filter(({ request }) => request.trigger.type === 'daily');

describe.each(SYSTEMS)('on %s', (system) => {
  test('medicines due at one time share one alert, with their doses and instructions', async () => {
    const app = await remindingPhone(system);
    await app.add(
      planOf(regimenAt(['08:00']), { instructions: 'with food' }),
      planOf(regimenAt(['08:00'], '10 mcg'), vitaminD),
    );
    expect(app.runUntil('2026-03-02 23:00').map(({ request }) => request.content)).toMatchObject([
      { title: '2 doses due at 08:00', body: 'Naproxen 250 mg · with food\nVitamin D 10 mcg' },
    ]);
  });

  test('eight open-ended times all ring on day 30 with the app closed', async () => {
    const app = await remindingPhone(system, '2026-03-02 05:00');
    await app.add(planOf(regimenAt(EIGHT_TIMES)));
    app.close();
    expect(app.runUntil('2026-03-31 00:00')).toHaveLength(29 * 8);
    expect(app.titlesUntil('2026-04-01 00:00')).toEqual(
      EIGHT_TIMES.map((time) => `03-31 ${time} Dose due at ${time}`),
    );
  });

  test('a dose taken at 07:55 does not ring at 08:00, and tomorrow’s does', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00'])));
    app.runUntil('2026-03-02 07:55');
    await take(app, '2026-03-02');
    app.close();
    expect(app.titlesUntil('2026-03-03 09:00')).toEqual(['03-03 08:00 Dose due at 08:00']);
    await app.open();
    expect([phone.queue.size, repeating().length]).toEqual([1, 1]);
  });

  test('undoing an early answer brings its alert back', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00'])));
    await (await take(app, '2026-03-02')).undo();
    await app.reconciler().refreshIfDataChanged();
    expect(app.runUntil('2026-03-02 09:00')).toHaveLength(1);
  });

  test('when one of two doses is taken early, the alert names only the other', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00'])), planOf(regimenAt(['08:00'], '10 mcg'), vitaminD));
    await take(app, '2026-03-02');
    expect(app.runUntil('2026-03-03 09:00').map(({ request }) => request.content.body)).toEqual([
      'Vitamin D 10 mcg',
      'Naproxen 250 mg\nVitamin D 10 mcg',
    ]);
  });

  test('nothing rings before a medicine starts or after its last day', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00']), { startDate: '2026-03-04', endDate: '2026-03-05' }));
    app.close();
    expect(app.titlesUntil('2026-06-01 00:00')).toEqual([
      '03-04 08:00 Dose due at 08:00',
      '03-05 08:00 Dose due at 08:00',
    ]);
  });

  test('an ended medicine, an as-needed one and one with reminders off have no alerts', async () => {
    const app = await remindingPhone(system, '2026-03-10 07:00');
    await app.add(
      planOf(regimenAt(['08:00']), { endDate: '2026-03-09' }),
      planOf({ asNeeded: true, dose: '1 g', units: 1 }, { id: 'paracetamol' }),
      planOf(regimenAt(['09:00']), { ...vitaminD, remindersOn: false }),
    );
    expect(phone.queue.size).toBe(0);
  });

  test('after a taken dose moves from 08:00 to 10:00, the next reminder is tomorrow at 10:00', async () => {
    const app = await remindingPhone(system, '2026-03-11 07:00');
    await app.add(planOf(regimenAt(['08:00'])));
    app.runUntil('2026-03-11 09:00');
    await take(app, '2026-03-11');
    const version = { id: 'later', medicationId: 'naproxen', startsAt: '2026-03-11 09:00' };
    await app.save((tx) => tx.put(medicationVersions, { ...version, regimen: regimenAt(['10:00']) }));
    expect(app.titlesUntil('2026-03-12 23:00')).toEqual(['03-12 10:00 Dose due at 10:00']);
  });

  test('a Monday injection rings four times from 2 to 29 March', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00'], '15 mg', { kind: 'weekdays', weekdays: [1] })));
    app.close();
    expect(app.titlesUntil('2026-03-29 23:59').map((ring) => ring.slice(0, 5))).toEqual([
      '03-02',
      '03-09',
      '03-16',
      '03-23',
    ]);
  });

  test('each step of a taper rings with its own dose', async () => {
    const app = await remindingPhone(system);
    const changes = { '2026-03-04 00:00': regimenAt(['08:00'], '5 mg') };
    await app.add(planOf(regimenAt(['08:00'], '10 mg'), { changes }));
    app.close();
    expect(app.runUntil('2026-03-04 09:00').map(({ request }) => request.content.body)).toEqual([
      'Naproxen 10 mg',
      'Naproxen 10 mg',
      'Naproxen 5 mg',
    ]);
  });

  test.each([
    ['stopped', stopMedication],
    ['deleted', (tx, id) => deleteMedication(tx, id, 'delete')],
    ['deleted with its history kept', (tx, id) => deleteMedication(tx, id, 'keep')],
  ])(
    'a medicine %s at noon has no 20:00 reminder, and its morning alert is taken down',
    async (_, change) => {
      const app = await remindingPhone(system);
      await app.add(planOf(regimenAt(['08:00', '20:00'])));
      app.runUntil('2026-03-02 12:00');
      await app.save((tx) => change(tx, 'naproxen'));
      expect([phone.queue.size, phone.tray.size]).toEqual([0, 0]);
    },
  );

  test('a pause is silent, and reminders resume by themselves', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00'])));
    await app.save((tx) => pauseMedication(tx, 'naproxen', { from: '2026-03-03', resumeOn: '2026-03-06' }));
    app.close();
    expect(app.titlesUntil('2026-03-06 09:00').map((ring) => ring.slice(0, 5))).toEqual(['03-02', '03-06']);
  });

  test('when one-offs run out, the last alerts say to open the app, starting before the first dose left out', async () => {
    const app = await remindingPhone(system, '2026-03-02 05:00');
    await app.add(planOf(regimenAt(EIGHT_TIMES), { endDate: '2026-12-31' }));
    expect(phone.queue.size).toBeLessThanOrEqual(system === 'ios' ? 60 : 400);
    app.close();
    expect(app.titlesUntil('2026-06-01 00:00').slice(-3)).toEqual(
      system === 'ios'
        ? ['03-09 06:00 Dose due at 06:00', `03-09 07:59 ${NOTICE}`, `03-10 07:59 ${NOTICE}`]
        : ['04-06 20:00 Dose due at 20:00', `04-07 05:59 ${NOTICE}`, `04-08 05:59 ${NOTICE}`],
    );
    await app.open();
    expect(app.runUntil('2026-06-02 00:00')).toHaveLength(8);
  });

  test('a dose months away is not forgotten', async () => {
    const app = await remindingPhone(system, '2026-03-02 09:00');
    await app.add(
      planOf(regimenAt(['08:00'], '60 mg', { kind: 'interval', everyDays: 182, anchor: '2026-03-02' })),
    );
    app.close();
    expect(app.titlesUntil('2026-08-31 08:00')).toEqual([`08-31 07:59 ${NOTICE}`]);
  });

  test('more times of day than the queue holds stay within the limit', async () => {
    const app = await remindingPhone(system, '2026-03-02 00:00');
    const hourly = (minute: string) =>
      Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:${minute}`);
    await app.add(...['10', '25', '40'].map((minute) => planOf(regimenAt(hourly(minute)), { id: minute })));
    expect(phone.queue.size).toBeLessThanOrEqual(system === 'ios' ? 60 : 400);
    expect(app.runUntil('2026-03-02 12:00')).toHaveLength(36);
  });

  test.each([
    ['2026-03-28 12:00', '2026-03-29 12:00', Date.UTC(2026, 2, 29, 1, 30)],
    ['2026-10-24 12:00', '2026-10-25 12:00', Date.UTC(2026, 9, 25, 0, 30)],
  ])('01:30 rings once on the night that the clocks change after %s', async (from, until, instant) => {
    const app = await remindingPhone(system, from);
    await app.add(planOf(regimenAt(['01:30'])));
    app.close();
    expect(app.runUntil(until).map(({ date }) => date)).toEqual([instant]);
  });

  test.each([
    [null, '20:00'],
    ['Europe/London', '15:00'],
  ])('after a flight to New York, the second dose with home zone %s rings at %s', async (homeZone, time) => {
    const app = await remindingPhone(system, '2026-06-10 07:00');
    await app.add(planOf(regimenAt(['08:00', '20:00']), { homeZone }));
    app.runUntil('2026-06-10 08:05');
    await take(app, '2026-06-10');
    app.runUntil('2026-06-10 12:00');
    app.flyTo('America/New_York');
    await app.reconciler().refreshIfZoneChanged();
    expect(app.titlesUntil('2026-06-10 23:59')).toEqual([`06-10 ${time} Dose due at ${time}`]);
  });

  test('a dose whose time a flight east jumped over rings when the app next runs', async () => {
    const app = await remindingPhone(system, '2026-06-10 07:00');
    await app.add(planOf(regimenAt(['08:00'])));
    app.close();
    app.flyTo('Asia/Dubai');
    await app.open();
    expect(app.titlesUntil('2026-06-10 23:00')).toEqual(['06-10 10:00 Dose due at 08:00']);
    await app.open();
    expect(app.titlesUntil('2026-06-11 09:00')).toEqual(['06-11 08:00 Dose due at 08:00']);
  });

  test('a stopped medicine stays silent when a flight puts the clock back before the stop', async () => {
    const app = await remindingPhone(system, '2026-06-10 12:00');
    await app.add(planOf(regimenAt(['08:00'])));
    await app.save((tx) => stopMedication(tx, 'naproxen'));
    app.flyTo('America/New_York');
    await app.open();
    expect(phone.queue.size).toBe(0);
  });

  test('the follow-up rings once, and only for a dose still unanswered', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00', '20:00'])));
    await app.prefer({ followUpMinutes: 30 });
    expect(app.titlesUntil('2026-03-02 20:10')).toEqual([
      '03-02 08:00 Dose due at 08:00',
      '03-02 08:30 Dose due at 08:00, not logged yet',
      '03-02 20:00 Dose due at 20:00',
    ]);
    await take(app, '2026-03-02', '2');
    expect(app.runUntil('2026-03-03 07:00')).toEqual([]);
  });

  test('a delivered alert is taken down once any of its doses is answered', async () => {
    const app = await remindingPhone(system);
    await app.add(planOf(regimenAt(['08:00'])), planOf(regimenAt(['08:00']), vitaminD));
    app.runUntil('2026-03-02 08:10');
    await app.open();
    expect(phone.tray.size).toBe(1);
    await take(app, '2026-03-02');
    expect(phone.tray.size).toBe(0);
  });
});

describe('on Android', () => {
  const ends = [null, '2026-03-20'];

  test.each(ends)('a delayed alert outlives a refresh (last day %s)', async (endDate) => {
    const app = await remindingPhone('android', '2026-03-02 07:00', { exactAlarms: false });
    await app.add(planOf(regimenAt(['08:00']), { endDate }));
    app.runUntil('2026-03-02 08:10');
    await app.open();
    expect(app.titlesUntil('2026-03-02 23:00')).toEqual(['03-02 08:40 Dose due at 08:00']);
  });

  test.each(ends)('a delayed alert is withdrawn by an answer (last day %s)', async (endDate) => {
    const app = await remindingPhone('android', '2026-03-02 07:00', { exactAlarms: false });
    await app.add(planOf(regimenAt(['08:00']), { endDate }));
    app.runUntil('2026-03-02 08:10');
    await take(app, '2026-03-02');
    expect(app.runUntil('2026-03-02 23:00')).toEqual([]);
  });

  test('allowing exact alarms sets every alarm again', async () => {
    const app = await remindingPhone('android', '2026-03-02 07:00', { exactAlarms: false });
    await app.add(planOf(regimenAt(['08:00'])));
    phone.exactAlarms = true;
    await app.open();
    expect(phone.nextFiringTime()).toBe(at('2026-03-02 08:00'));
  });

  test('a launch brings back the alarms that a force stop removed', async () => {
    const app = await remindingPhone('android');
    await app.add(
      planOf(regimenAt(['08:00'])),
      planOf(regimenAt(['09:00']), { ...vitaminD, endDate: '2026-03-09' }),
    );
    app.close('forceStop');
    await app.open();
    expect(app.runUntil('2026-03-02 10:00')).toHaveLength(2);
  });
});
