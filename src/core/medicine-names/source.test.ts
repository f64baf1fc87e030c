import { bundledMedNames, createMedNameSource, describeSuggestion } from './source';

const namesFor = async (prefix: string, limit = 5) =>
  (await bundledMedNames.suggest(prefix, limit)).map(({ name }) => name);

test('a brand is suggested with its ingredient', async () => {
  const [advil] = await bundledMedNames.suggest('advi', 5);
  expect(advil).toMatchObject({ name: 'Advil', genericName: ['Ibuprofen'] });
  expect(describeSuggestion(advil!)).toBe('Ibuprofen');
});

test('a generic is suggested with its name in other countries', async () => {
  const [paracetamol] = await bundledMedNames.suggest('parac', 5);
  expect(paracetamol!.name).toBe('Paracetamol');
  expect(describeSuggestion(paracetamol!)).toBe('Acetaminophen · Tylenol · Panadol');
});

test.each([
  ['PARACÉT', 'Paracetamol'],
  ['  ibup ', 'Ibuprofen'],
  ['co codamol', 'Co-codamol'],
  ['st. john’s', "St John's wort"],
])('case, accents and punctuation are ignored in "%s"', async (typed, name) => {
  expect((await namesFor(typed))[0]).toBe(name);
});

test('generics come before brands, and first words before later ones', async () => {
  expect(await namesFor('napr')).toEqual(['Naproxen', 'Naproxen and esomeprazole', 'Naprelan', 'Naprosyn']);
  expect(await namesFor('codeine')).toEqual([
    'Codeine',
    'Acetaminophen and codeine',
    'Paracetamol and codeine',
  ]);
});

test('no more than the limit is returned', async () => {
  expect(await namesFor('a', 3)).toHaveLength(3);
});

test.each(['', '  ', '-', 'grandma’s tonic', 'profen', '.*'])('"%s" matches nothing', async (typed) => {
  expect(await namesFor(typed)).toEqual([]);
});

test('the list loads once, and again after a load that failed', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue([{ brandName: [], genericName: ['Naproxen'], route: ['oral'] }]);
  const source = createMedNameSource(load);
  await expect(source.suggest('n', 5)).rejects.toThrow('offline');
  expect(await source.suggest('na', 5)).toHaveLength(1);
  expect(await source.suggest('nap', 5)).toHaveLength(1);
  expect(load).toHaveBeenCalledTimes(2);
});
