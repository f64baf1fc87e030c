import { confirmDoses, readDoseTally } from '@/data/medications';
import { planOf, regimenAt } from '@test/medications';
import { phone } from '@test/reminders/fake-phone';
import { remindingPhone, SYSTEMS, type RemindingPhone, type System } from '@test/reminders/reminding-phone';
import { at } from '@test/time';

const morningDose = [{ medicationId: 'naproxen', date: '2026-03-02', slotId: '1' }];

async function closedWith(system: System, times: string[], endDate: string | null = null) {
  const app = await remindingPhone(system);
  await app.add(planOf(regimenAt(times), { endDate }));
  app.close();
  return app;
}

/** iOS opens the app for a button, so the app can say it. Android says it in another alert. */
function problemShown(app: RemindingPhone) {
  return phone.system === 'ios'
    ? app.outcomes.at(-1)?.problem
    : phone.runUntil(app.clock.now() + 5000)[0]?.request.content.body;
}

describe.each(SYSTEMS)('on %s', (system) => {
  test.each([null, '2026-03-20'])(
    'Taken on the older of two alerts marks only its dose (last day %s)',
    async (endDate) => {
      const app = await closedWith(system, ['08:00', '12:00'], endDate);
      const [morning] = app.runUntil('2026-03-02 12:10');
      await app.press(morning!, 'taken');
      expect(await app.entries()).toMatchObject([
        { date: '2026-03-02', time: '08:00', status: 'taken', takenAt: at('2026-03-02 12:10') },
      ]);
      expect([...phone.tray.values()].map(({ request }) => request.content.title)).toEqual([
        'Dose due at 12:00',
      ]);
    },
  );

  test('Taken after midnight marks the evening before', async () => {
    const app = await closedWith(system, ['22:00']);
    await app.press(app.runUntil('2026-03-03 00:30')[0]!, 'taken');
    expect(await app.entries()).toMatchObject([{ date: '2026-03-02' }]);
  });

  test('Taken after a flight west marks the day on which the alert rang', async () => {
    const app = await closedWith(system, ['08:00']);
    const ring = app.runUntil('2026-03-03 09:00')[1]!;
    app.flyTo('America/Los_Angeles');
    await app.press(ring, 'taken');
    expect(await app.entries()).toMatchObject([{ date: '2026-03-03' }]);
  });

  test('Taken on an alert that rang after a flight, before the app had run, marks that day', async () => {
    const app = await closedWith(system, ['08:00']);
    app.runUntil('2026-03-02 22:00');
    app.flyTo('Asia/Dubai');
    await app.press(app.runUntil('2026-03-03 13:00')[0]!, 'taken');
    expect(await app.entries()).toMatchObject([{ date: '2026-03-03' }]);
  });

  test('an alert that fits no day marks nothing, and says so', async () => {
    const app = await closedWith(system, ['08:00']);
    const [ring] = app.runUntil('2026-03-02 22:00');
    await app.press({ ...ring!, date: at('2026-03-02 21:00') }, 'taken');
    expect(await app.entries()).toEqual([]);
    expect(problemShown(app)).toMatch(/^Nothing was changed/);
  });

  test('a second Taken changes nothing, also when the app is opened later', async () => {
    const app = await closedWith(system, ['08:00']);
    const [ring] = app.runUntil('2026-03-02 08:02');
    await app.press(ring!, 'taken');
    app.runUntil('2026-03-02 08:30');
    await app.press(ring!, 'taken');
    await app.open();
    expect(await app.entries()).toMatchObject([{ takenAt: at('2026-03-02 08:02') }]);
    expect(app.outcomes.filter(({ problem }) => problem)).toEqual([]);
  });

  test('Taken never overwrites a skip', async () => {
    const app = await closedWith(system, ['08:00']);
    const [ring] = app.runUntil('2026-03-02 08:02');
    await app.store.write((tx) => confirmDoses(tx, morningDose, 'skipped'));
    await app.press(ring!, 'taken');
    expect(await app.entries()).toMatchObject([{ status: 'skipped' }]);
    expect(problemShown(app)).toMatch(/^Nothing was changed/);
  });

  test('a dose snoozed four times rings every 15 minutes and is still missed at 20:00', async () => {
    const app = await closedWith(system, ['08:00']);
    let [ring] = app.runUntil('2026-03-02 08:00');
    for (const time of ['08:15', '08:30', '08:45', '09:00']) {
      await app.press(ring!, 'snooze');
      expect(phone.tray.size).toBe(0);
      app.close();
      const rings = app.runUntil(`2026-03-02 ${time}`);
      expect(rings.map(({ date }) => date)).toEqual([at(`2026-03-02 ${time}`)]);
      [ring] = rings;
    }
    const missed = async () =>
      (await app.store.read((db) => readDoseTally(db, { from: '2026-03-02', to: '2026-03-02' }))).total
        .missed;
    expect(app.runUntil('2026-03-02 19:59')).toEqual([]);
    expect(await missed()).toBe(0);
    app.runUntil('2026-03-02 20:00');
    expect(await missed()).toBe(1);
  });

  test('a Snooze that is reported again when the app opens rings once', async () => {
    const app = await closedWith(system, ['08:00']);
    await app.press(app.runUntil('2026-03-02 08:00')[0]!, 'snooze');
    expect(app.runUntil('2026-03-02 09:00')).toHaveLength(1);
    await app.open();
    expect(app.runUntil('2026-03-02 23:00')).toEqual([]);
  });

  test('answering in the app cancels the snooze', async () => {
    const app = await closedWith(system, ['08:00']);
    await app.press(app.runUntil('2026-03-02 08:00')[0]!, 'snooze');
    await app.save((tx) => confirmDoses(tx, morningDose));
    expect(app.runUntil('2026-03-02 23:00')).toEqual([]);
  });

  test('a snooze takes the place of the follow-up', async () => {
    const app = await closedWith(system, ['08:00']);
    await app.prefer({ followUpMinutes: 15 });
    await app.press(app.runUntil('2026-03-02 08:05')[0]!, 'snooze');
    expect(app.titlesUntil('2026-03-02 23:00')).toEqual(['03-02 08:20 Dose due at 08:00, not logged yet']);
  });

  test('a missed dose cannot be snoozed, and the person is told', async () => {
    const app = await closedWith(system, ['08:00']);
    await app.press(app.runUntil('2026-03-02 21:00')[0]!, 'snooze');
    expect(problemShown(app)).toMatch(/^Not snoozed/);
    expect(app.runUntil('2026-03-03 07:00')).toEqual([]);
  });

  test('tapping an alert is no answer', async () => {
    const app = await closedWith(system, ['08:00']);
    await app.press(app.runUntil('2026-03-02 08:00')[0]!);
    expect(await app.entries()).toEqual([]);
    expect(app.outcomes).toEqual([{ alert: expect.objectContaining({ kind: 'dose' }) }]);
  });

  test('a Taken that cannot be saved says why', async () => {
    const app = await closedWith(system, ['08:00']);
    const [ring] = app.runUntil('2026-03-02 08:00');
    jest.spyOn(app.store, 'write').mockRejectedValue(new Error('database or disk is full'));
    await app.press(ring!, 'taken');
    expect(problemShown(app)).toBe('Not saved. database or disk is full');
  });
});
