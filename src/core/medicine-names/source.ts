import { joinDetails, searchForm } from '@/core/wording';

export interface Medicine {
  brandName: string[];
  /** The names that one ingredient, or one combination, goes by in different countries. */
  genericName: string[];
  route: string[];
}

export interface MedSuggestion extends Medicine {
  /** The brand or generic name that matched what was typed. */
  name: string;
}

export interface MedNameSource {
  suggest(prefix: string, limit: number): Promise<MedSuggestion[]>;
}

interface IndexedName {
  /** The name in search form, with a space before every word. */
  words: string;
  suggestion: MedSuggestion;
}

function wordsOf(text: string): string {
  return ` ${searchForm(text)
    .replace(/['’]/g, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim()}`;
}

/** Generic names come before brands, and each group is in alphabetical order. */
function indexNames(medicines: Medicine[]): IndexedName[] {
  return (['genericName', 'brandName'] as const).flatMap((field) =>
    medicines
      .flatMap((medicine) =>
        medicine[field].map((name) => ({ words: wordsOf(name), suggestion: { ...medicine, name } })),
      )
      .sort((a, b) => (a.words < b.words ? -1 : 1)),
  );
}

/** Names that start with the text come first, then names with a later word that does. */
function search(index: IndexedName[], prefix: string, limit: number): MedSuggestion[] {
  const typed = wordsOf(prefix);
  if (!typed.trim()) return [];
  const matches = index.filter(({ words }) => words.includes(typed));
  return [
    ...matches.filter(({ words }) => words.startsWith(typed)),
    ...matches.filter(({ words }) => !words.startsWith(typed)),
  ]
    .slice(0, limit)
    .map(({ suggestion }) => suggestion);
}

/** Loads the list on the first keystroke. A load that fails rejects, and the next keystroke tries again. */
export function createMedNameSource(load: () => Promise<Medicine[]>): MedNameSource {
  let index: IndexedName[] | undefined;
  return {
    async suggest(prefix, limit) {
      index ??= indexNames(await load());
      return search(index, prefix, limit);
    },
  };
}

export const bundledMedNames = createMedNameSource(
  async () => (await import('../../../assets/medications.json')).default,
);

/** The line under a suggested name: a brand's ingredient, or a generic's other names. */
export function describeSuggestion({ name, brandName, genericName }: MedSuggestion): string {
  if (brandName.includes(name)) return genericName.join(' / ');
  return joinDetails(...genericName.filter((other) => other !== name), ...brandName.slice(0, 2));
}
