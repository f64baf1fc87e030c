import { testServices } from '@test/services';
import type { Measure } from '@/core/progress';
import { readMeasure, saveMeasure, saveReading } from './progress';

async function following(kind: Measure['kind']) {
  const { store, clock } = await testServices('2026-03-10 09:00');
  const { value: id } = await store.write((tx) =>
    saveMeasure(tx, { kind, name: 'Stairs', unit: null, side: null }),
  );
  const read = async (limit = 10) => (await store.read((db) => readMeasure(db, id, limit)))!;
  const { measure } = await read();
  return {
    read,
    values: async () => (await read()).readings.map(({ date, value }) => `${date} ${value}`),
    log(date: string, value: number, readingId?: string) {
      clock.advance(1000);
      return store.write((tx) => saveReading(tx, measure, { date, value, id: readingId }));
    },
  };
}

test('a measurement keeps every reading of a day, and a page of them comes with the whole count', async () => {
  const bend = await following('measurement');
  for (const value of [80, 95, 90]) await bend.log('2026-03-09', value);
  expect(await bend.read(2)).toMatchObject({ total: 3, readings: [{ value: 95 }, { value: 90 }] });
});

test('a second rating on one day replaces the first, and Undo brings the first back', async () => {
  const goal = await following('goal');
  await goal.log('2026-03-09', 3);
  const second = await goal.log('2026-03-09', 5);
  expect(await goal.values()).toEqual(['2026-03-09 5']);
  await second.undo();
  expect(await goal.values()).toEqual(['2026-03-09 3']);
});

test('a rating moves to a free day, but never over another rating', async () => {
  const goal = await following('goal');
  await goal.log('2026-03-08', 3);
  await goal.log('2026-03-09', 5);
  const later = (await goal.read()).readings[1]!.id;
  await expect(goal.log('2026-03-08', 5, later)).rejects.toThrow('That day is already rated 3.');
  await goal.log('2026-03-10', 5, later);
  expect(await goal.values()).toEqual(['2026-03-08 3', '2026-03-10 5']);
});

test('editing a reading that was deleted meanwhile says so', async () => {
  const bend = await following('measurement');
  const { undo } = await bend.log('2026-03-09', 80);
  const [{ id }] = (await bend.read()).readings;
  await undo();
  await expect(bend.log('2026-03-09', 85, id)).rejects.toThrow('has since been deleted');
  expect(await bend.values()).toEqual([]);
});
