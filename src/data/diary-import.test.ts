import { testServices } from '@test/services';
import { NO_ANSWERS } from '@/core/check-ins';
import { importDiary } from './diary-import';
import { changes, checkIns } from './schema';

const diary = [
  { ...NO_ANSWERS, date: '2026-03-01', pain: 7, flare: false },
  { ...NO_ANSWERS, date: '2026-03-02', pain: 4, mood: 8 },
];

async function deviceWithACheckIn() {
  const { store } = await testServices();
  await store.write((tx) =>
    tx.put(checkIns, { id: '2026-03-02', date: '2026-03-02', pain: 6, note: 'Sore' }),
  );
  return {
    run: (onClash: 'keep' | 'replace') => store.write((tx) => importDiary(tx, diary, onClash)),
    rows: () => store.read((db) => db.select().from(checkIns).orderBy(checkIns.id)),
    log: () => store.read((db) => db.select().from(changes)),
  };
}

test('a diary adds days and fills blanks, and keeps what is entered unless told otherwise', async () => {
  const { run, rows } = await deviceWithACheckIn();
  await run('keep');
  expect(await rows()).toMatchObject([{ pain: 7 }, { pain: 6, mood: 8, note: 'Sore' }]);
  await run('replace');
  expect(await rows()).toMatchObject([{ pain: 7 }, { pain: 4, mood: 8, note: 'Sore' }]);
});

test.each(['keep', 'replace'] as const)('importing twice with "%s" changes nothing', async (onClash) => {
  const { run, log } = await deviceWithACheckIn();
  await run(onClash);
  const before = await log();
  expect((await run(onClash)).value).toBe(0);
  expect(await log()).toEqual(before);
});

test('an import can be undone', async () => {
  const { run, rows } = await deviceWithACheckIn();
  const before = await rows();
  await (await run('replace')).undo();
  expect(await rows()).toEqual(before);
});
