import { march } from '@test/programs';
import { putCheckIns, seedThirtyDays, storeWith } from '@test/report';
import { excerptOf, noteSearch } from '@/core/search';
import { readNotes } from './notes';
import { saveQuestion } from './records';
import { doseNotes } from './schema';

async function searcher() {
  const { store } = await storeWith('2026-04-01 09:00', async (tx) => {
    await seedThirtyDays(tx);
    await putCheckIns(tx, [
      { date: march(7), note: 'Café stairs: couldn’t kneel' },
      { date: march(8), note: '50% of the stairs (a_b)' },
    ]);
    await tx.put(doseNotes, {
      id: 'd',
      medicationId: 'paracetamol',
      date: march(9),
      text: 'Queasy on the stairs',
    });
    await saveQuestion(tx, { text: 'When can I drive?', askedOn: march(2), answer: 'After the stairs' });
  });
  const search = noteSearch(await store.read(readNotes));
  return (query: string) => search(query).map(({ kind, date }) => `${date.slice(8)} ${kind}`);
}

test('search finds check-in notes, dose notes, records and answers, latest first', async () => {
  const find = await searcher();
  expect(find('stairs')).toEqual(['09 dose', '08 checkIn', '07 checkIn', '02 question']);
  expect(find('wound brace')).toEqual(['02 record']);
  expect(find('paracetamol')).toEqual(['09 dose']);
});

test('search ignores case, accents and the kind of apostrophe, in any script', async () => {
  const find = await searcher();
  expect(find("COULDN'T  cafe")).toEqual(['07 checkIn']);
  for (const query of ['БОЛИТ', '痛い', 'ألم', '<3 &']) expect(find(query)).toEqual(['06 checkIn']);
});

test('no character of a query is a wildcard or code', async () => {
  const find = await searcher();
  for (const query of ['%', '_', '(a']) expect(find(query)).toEqual(['08 checkIn']);
  for (const query of ['.*', '\\', "' or 1=1 --"]) expect(find(query)).toEqual([]);
});

test('a long note is cut around the match, and never through an emoji', () => {
  const excerpt = excerptOf(`${'née '.repeat(60)}Swollen ${'🦵'.repeat(200)}`, 'swollen');
  expect(excerpt).toMatch(/^…(née )+Swollen (🦵)+…$/u);
  expect(excerptOf('word '.repeat(60), '')).toMatch(/^word .+…$/);
});
