import { entryOf, planOf, regimenAt } from '@test/medications';
import { sendChanges, testServices } from '@test/services';
import { readCheckIn, saveCheckIn } from '../check-ins';
import { checkIns, doseEntries, medications } from '../schema';

/** One device deletes the row. Another, which has not heard of that, edits it a moment later. */
async function deletedThenEdited(table, row, edit) {
  const [a, b] = [await testServices(), await testServices()];
  await a.store.write((tx) => tx.put(table, row));
  await sendChanges(a.store, b.store);
  await a.store.write((tx) => tx.remove(table, row.id));
  b.clock.advance(1000);
  await b.store.write((tx) => tx.put(table, { id: row.id, ...edit }));
  await sendChanges(a.store, b.store);
  await sendChanges(b.store, a.store);
  const rows = () => Promise.all([a, b].map(({ store }) => store.read((db) => db.select().from(table))));
  return { a, b, rows };
}

test('a course brought back by another device’s edit keeps its last day, also after further edits', async () => {
  const { medication } = planOf(regimenAt(['08:00']), { endDate: '2026-03-08', instructions: 'with food' });
  const { a, b, rows } = await deletedThenEdited(medications, medication, { remindersOn: false });
  await a.store.write((tx) => tx.put(medications, { id: medication.id, name: 'Naprosyn' }));
  await sendChanges(a.store, b.store);
  const expected = [{ ...medication, remindersOn: false, name: 'Naprosyn' }];
  expect(await rows()).toEqual([expected, expected]);
});

test('a dose brought back by another device’s edit still answers its slot', async () => {
  const entry = entryOf('2026-03-02 08:00');
  const { rows } = await deletedThenEdited(doseEntries, entry, { amount: '500 mg' });
  const expected = [{ ...entry, amount: '500 mg' }];
  expect(await rows()).toEqual([expected, expected]);
});

test('a row that was brought back, deleted and made again starts clean', async () => {
  const date = '2026-03-02';
  const { a } = await deletedThenEdited(checkIns, { id: date, date, note: 'private' }, { pain: 6 });
  await a.store.write((tx) => tx.remove(checkIns, date));
  await a.store.write((tx) => saveCheckIn(tx, date, { mood: 7 }));
  expect(await a.store.read((db) => readCheckIn(db, date))).toMatchObject({
    note: null,
    pain: null,
    mood: 7,
  });
});
