import { testServices } from '@test/services';
import { LONDON } from '@test/time';
import { readRecord, readRecordList, saveRecord } from './records';

test('the record list gives all that is upcoming, and the latest of the past', async () => {
  const { store } = await testServices('2026-03-10 09:00');
  const visits = ['03-01 16:00', '03-01 09:00', '02-01 10:00', '03-10 08:00', '03-10 11:00', '04-01 10:00'];
  await store.write(async (tx) => {
    for (const id of visits) {
      const when = { date: `2026-${id.slice(0, 5)}`, time: id.slice(6), zone: LONDON };
      await saveRecord(tx, {
        id,
        kind: 'appointment',
        title: 'Physio',
        ...when,
        place: null,
        notes: null,
        reminderMin: null,
      });
    }
  });
  const list = async (query: string, mostPast: number) => {
    const { upcoming, past, hasMore } = await store.read((db) =>
      readRecordList(db, 'appointment', query, mostPast),
    );
    return [upcoming.map(({ id }) => id), past.map(({ id }) => id), hasMore];
  };
  const upcoming = ['03-10 11:00', '04-01 10:00'];
  const past = ['03-10 08:00', '03-01 16:00', '03-01 09:00', '02-01 10:00'];
  expect(await list('', 2)).toEqual([upcoming, past.slice(0, 2), true]);
  expect(await list('', 4)).toEqual([upcoming, past, false]);
  expect(await list('physio', 3)).toEqual([upcoming, past.slice(0, 3), true]);
});

test.each([
  ['1968-05-04', null, LONDON, '1968-05-03T23:00:00Z'],
  ['1900-01-01', '00:00', 'Etc/GMT-14', '1899-12-31T10:00:00Z'],
  ['2999-12-31', '23:59', 'Etc/GMT+12', '3000-01-01T11:59:00Z'],
])('a record dated %s is saved', async (date, time, zone, instant) => {
  const { store } = await testServices();
  const details = { title: 'Hip X-ray', place: null, notes: null, reminderMin: null };
  await store.write((tx) => saveRecord(tx, { id: 'hip', kind: 'imaging', date, time, zone, ...details }));
  expect(await store.read((db) => readRecord(db, 'hip'))).toMatchObject({ date, at: Date.parse(instant) });
});
