import type { LocalDate } from './time';
import { searchForm } from './wording';

const EXCERPT_LENGTH = 140;
const EXCERPT_LEAD = 40;

/** Something the person wrote, wherever they wrote it. */
export interface Note {
  kind: 'checkIn' | 'dose' | 'record' | 'question' | 'milestone';
  id: string;
  date: LocalDate;
  /** What it is about: "Check-in", a medicine's name, a record's title. */
  subject: string;
  text: string;
}

const wordsOf = (query: string): string[] => searchForm(query).split(/\s+/).filter(Boolean);

/** Finds the notes that hold every word of a query, in any order, case or accent. No character is special. */
export function noteSearch(notes: readonly Note[]): (query: string) => Note[] {
  const texts = notes.map(({ kind, subject, text }) =>
    searchForm(kind === 'dose' || kind === 'record' ? `${subject} ${text}` : text),
  );
  return (query) => {
    const words = wordsOf(query);
    return notes.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

/** The part of a long text around the query's first word. */
export function excerptOf(text: string, query: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length <= EXCERPT_LENGTH) return characters.join('');
  const forms = characters.map(searchForm);
  const found = forms.join('').indexOf(wordsOf(query)[0] ?? '');
  let passed = 0;
  const at = forms.findIndex((form) => (passed += form.length) > found);
  const lead = at - EXCERPT_LEAD;
  const space = characters.indexOf(' ', Math.max(0, lead));
  const from = lead <= 0 ? 0 : space >= 0 && space < at ? space + 1 : lead;
  const to = from + EXCERPT_LENGTH;
  return `${from > 0 ? '…' : ''}${characters.slice(from, to).join('')}${to < characters.length ? '…' : ''}`;
}
