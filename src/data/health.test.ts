import { testServices } from '@test/services';
import { emptyHealthDay, type HealthDay } from '@/core/health';
import {
  healthLink,
  importHealthDays,
  linkHealth,
  planHealthImport,
  readDayOfHealth,
  readHealthDays,
  saveStoreDays,
  unlinkHealth,
} from './health';
import { changes } from './schema';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const day = (date: number, figures: Partial<HealthDay>) => ({
  ...emptyHealthDay(`2026-03-0${date}`),
  ...figures,
});

async function linkedDevice() {
  const { store } = await testServices('2026-03-05 09:00');
  await store.write(linkHealth);
  return {
    store,
    fromStore: (...days: HealthDay[]) => store.write((tx) => saveStoreDays(tx, MARCH, days)),
    fromFile: (...days: HealthDay[]) => store.write((tx) => importHealthDays(tx, days)),
    days: () => store.read(readHealthDays),
    isConnected: async () => (await store.read((db) => readDayOfHealth(db, '2026-03-05'))).isConnected,
  };
}

test('an empty or partial read keeps the old rows, and a new figure replaces its own', async () => {
  const { fromStore, days } = await linkedDevice();
  await fromStore(day(2, { steps: 6000, restingHr: 60 }));
  await fromStore();
  await fromStore(day(2, { steps: 5900 }));
  expect(await days()).toEqual([day(2, { steps: 5900, restingHr: 60 })]);
});

test('the store beats a file whichever came last, and the file fills its gaps', async () => {
  const { fromStore, fromFile, days } = await linkedDevice();
  await fromStore(day(2, { steps: 6500 }));
  await fromFile(day(2, { steps: 6400, sleepHours: 7 }), day(3, { steps: 100 }));
  await fromStore(day(3, { steps: 90 }));
  expect(await days()).toEqual([day(2, { steps: 6500, sleepHours: 7 }), day(3, { steps: 90 })]);
});

test('a newer file finishes an older one’s last day, and the older one does not undo that', async () => {
  const { store, fromFile, days } = await linkedDevice();
  const older = [day(1, { steps: 5000 }), day(2, { steps: 300 })];
  const newer = [day(1, { steps: 5000 }), day(2, { steps: 7000 }), day(3, { steps: 200 })];
  await fromFile(...older);
  expect(await store.read((db) => planHealthImport(db, newer))).toMatchObject({ added: 1, updated: 1 });
  await fromFile(...newer);
  await fromFile(...older);
  expect(await days()).toEqual(newer);
  expect(await store.read((db) => planHealthImport(db, newer))).toEqual({ days: [], added: 0, updated: 0 });
});

test('health days never enter the change log', async () => {
  const { store, fromStore, fromFile } = await linkedDevice();
  await fromStore(day(2, { steps: 1 }));
  await fromFile(day(3, { steps: 1 }));
  expect(await store.read((db) => db.select().from(changes))).toEqual([]);
});

test('it is "not connected" only before any figure and after unlinking', async () => {
  const { store, fromStore, isConnected } = await linkedDevice();
  await fromStore();
  expect(await isConnected()).toBe(false);
  expect((await store.read(healthLink.read)).lastReadAt).toBeNull();
  await fromStore(day(2, { steps: 1 }));
  expect(await isConnected()).toBe(true);
  await store.write(unlinkHealth);
  expect(await isConnected()).toBe(false);
});

test('unlinking keeps finished days, and a read that was under way is dropped', async () => {
  const { store, fromStore, days } = await linkedDevice();
  await fromStore(day(4, { steps: 6000 }), day(5, { steps: 300 }));
  await store.write(unlinkHealth);
  await fromStore(day(5, { steps: 400 }));
  expect(await days()).toEqual([day(4, { steps: 6000 })]);
});
