import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import medicines from '../../../assets/medications.json';

const brands: string[] = medicines.flatMap(({ brandName }) => brandName);

test('the list holds at least 600 medicines, each with a generic name and a route', () => {
  expect(medicines.length).toBeGreaterThanOrEqual(600);
  expect(medicines.filter(({ genericName, route }) => !genericName.length || !route.length)).toEqual([]);
});

test('no name belongs to two medicines', () => {
  const names = [...brands, ...medicines.flatMap(({ genericName }) => genericName)].map((name) =>
    name.toLowerCase(),
  );
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('brands whose ingredient depends on the country or the pack are left out', () => {
  const ambiguous = [
    ...['Allegra', 'Benadryl', 'Calan', 'Canesten', 'Dilacor', 'Dramamine', 'Dulcolax', 'Flomax'],
    ...['Glynase', 'Norpramin', 'Nytol', 'Sominex', 'Sudafed', 'Unisom', 'Zantac'],
  ];
  expect(brands.filter((brand) => ambiguous.includes(brand))).toEqual([]);
});

const samples = process.env.SAMPLES_DIR;

(samples ? describe : describe.skip)('against the Drugs@FDA product file', () => {
  function readProducts() {
    const file = readFileSync(`${samples}/medications/drugsatfda-products-2022-08.tsv.gz`);
    const { data } = Papa.parse<string[]>(gunzipSync(file).toString('latin1').toLowerCase(), {
      delimiter: '\t',
      fastMode: true,
      skipEmptyLines: true,
    });
    const ingredientsByProduct = new Map<string, Set<string>>();
    for (const [, , , , , product, ingredients] of data) {
      ingredientsByProduct.set(product!, (ingredientsByProduct.get(product!) ?? new Set()).add(ingredients!));
    }
    return ingredientsByProduct;
  }

  /** The FDA adds salts and reorders words, so compare words and the number of ingredients. */
  function isSameMedicine(generic: string, fdaIngredients: string) {
    const parts = generic.toLowerCase().split(/, | and /);
    const words = parts.flatMap((part) => part.split(' ')).filter((word) => word !== 'acid');
    const fdaParts = fdaIngredients.replace(/\(.*?\)/g, '').split(';');
    return (
      words.every((word) => fdaIngredients.includes(word)) &&
      fdaParts.every((fdaPart) => words.some((word) => fdaPart.includes(word)))
    );
  }

  test('every brand that the FDA lists has the ingredients that we give it', () => {
    const products = readProducts();
    const pairs = medicines.flatMap(({ brandName, genericName }) =>
      brandName.flatMap((brand) =>
        [...(products.get(brand.toLowerCase()) ?? [])].map((fda) => ({ brand, genericName, fda })),
      ),
    );
    expect(new Set(pairs.map(({ brand }) => brand)).size).toBeGreaterThan(650);
    expect(
      pairs.filter(({ genericName, fda }) => !genericName.some((generic) => isSameMedicine(generic, fda))),
    ).toEqual([]);
  });

  test('at least 600 generic names are spelled as the FDA spells them', () => {
    const fdaWords = new Set(
      [...readProducts().values()].flatMap((set) => [...set].join(' ').split(/[ ;,]+/)),
    );
    const confirmed = medicines.filter(({ genericName }) =>
      genericName.some((generic) =>
        generic
          .toLowerCase()
          .split(/, | and | /)
          .every((word) => fdaWords.has(word)),
      ),
    );
    expect(confirmed.length).toBeGreaterThanOrEqual(600);
  });
});
