import { SCALES, SCORE_KEYS } from '../../check-ins';
import { searchForm } from '../../wording';

export const DIARY_FIELDS = ['date', ...SCORE_KEYS, 'flare', 'note'] as const;
export type DiaryField = (typeof DIARY_FIELDS)[number];

export function fieldName(field: DiaryField): string {
  return field === 'date' || field === 'flare' || field === 'note'
    ? { date: 'Date', flare: 'Flare', note: 'Note' }[field]
    : SCALES[field].name;
}

/** In order of precedence: "Pain notes" is a note. Fatigue is absent because it runs against energy. */
const NAMES: [DiaryField, RegExp][] = [
  ['note', /^(notes?|comments?|remarks?|journal|memo|details|description)$/],
  ['flare', /^flare(s|ups?)?$/],
  ['date', /^(date|datetime|timestamp|datum|fecha)$/],
  ['pain', /^(pain|nrs|nprs|vas)$/],
  ['stiffness', /^stiff(ness)?$/],
  ['sleep', /^(sleep|slept)$/],
  ['energy', /^energy$/],
  ['mood', /^mood$/],
];
const FILLER =
  /^(score|level|rating|scale|quality|intensity|severity|overall|daily|today|my|your|of|out|to|up|entry|\d+)$/;
/** "Sleep hours" and "Pain meds" are about something else than the score. */
const ANOTHER_MEASURE =
  /^(h|hrs?|hours?|mins?|minutes|duration|time|length|k?cal|kj|med\w*|pills?|tablets?|killers?|relief|free|drinks?|location|areas?|site|where|type|kind|side|change|%)$/;
/** "Low mood" and "Sleep disturbance" may rise as the score falls. */
const REVERSED = /^(low|lack|loss|poor|no|disturb\w*|trouble|problems?|difficulty|interference|swings?)$/;
const UNIT = /^[([]?\s*([01]\s*(-|–|to)\s*\d+|(\/|out of)\s*\d+|h|hrs?|hours|mins?|minutes|%)\s*[)\]]?$/i;

export interface HeadingMatch {
  field: DiaryField;
  /** "Pain score (0-10)" is exact; "Knee pain" is not. */
  isExact: boolean;
}

function namesAnotherScale(heading: string): boolean {
  const top = /(?:\b[01]\s*(?:-|–|to)\s*|\/\s*|out of\s*)(\d+)/.exec(heading)?.[1];
  return top !== undefined && top !== '10';
}

export function matchHeading(heading: string): HeadingMatch | null {
  const text = searchForm(heading.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'));
  const words = (text.replace(/(score|level|quality)\b/g, ' $1').match(/[a-z]+|\d+|%/g) ?? []).filter(
    (word) => !FILLER.test(word),
  );
  const field = NAMES.find(([, name]) => words.some((word) => name.test(word)))?.[0];
  if (!field) return null;
  const isScore = SCORE_KEYS.some((key) => key === field);
  if (isScore && (namesAnotherScale(text) || words.some((word) => ANOTHER_MEASURE.test(word)))) return null;
  // "0 = no pain" and "0 low" only word the ends of the scale.
  const nameWords: string[] = text.split(/[(\d]/, 1)[0]?.match(/[a-z]+/g) ?? [];
  if (isScore && nameWords.some((word) => REVERSED.test(word))) return null;
  return { field, isExact: words.length === 1 };
}

/** Such as "hours" or "(1-5)", in a second row of headings. */
export function isUnit(cell: string): boolean {
  return UNIT.test(cell);
}

/** How many different fields a row would name, were it the headings. */
export function countNamedFields(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => matchHeading(cell)?.field ?? [])).size;
}
