import { tableReader } from './tables';
import { wordSet } from './word-set';

export interface Line {
  /** What the reader reads: no list marker, wrapped lines joined, table cells labelled. */
  text: string;
  /** The pasted lines that it was made from. */
  written: string[];
  /** "name" where the text itself says that an exercise is named here. */
  marker: 'number' | 'bullet' | 'name' | null;
  indent: number;
  afterBlank: boolean;
}

const MARKERS = [
  ['name', /^(?:exercise name|exercise|ex\.?)\s?(?:#?\d\d?[a-z]?\b(?:\s?[:.)–—-]|\s|$)|:)\s*/i],
  ['number', /^(?:\(?(?:\d\d?[a-z]?|[a-h]\d?|[ivx]{2,4})[).](?!\d|[a-z]\.)|#\d\d?\b|\d\ufe0f?\u20e3)\s*/i],
  ['number', /^\d\d?(?:\s?[:–—-]\s|\t)\s*(?=[a-z])/i],
  [
    'bullet',
    /^(?:\[[ x]?\]|\*(?=\s|[^*]*$)|o(?=\s)|[-–—+>·\u2022-\u2bff\ue000-\uf8ff]|[\ud83c-\ud83e].)[\s\ufe0f]*/,
  ],
] as const;
/** What a chat app puts before a copied message, and a document before a heading. */
const PREAMBLE = /^(?:\[[\d/.:, apm]{4,24}\] [^:]{1,30}: |#{1,6} |\*\*(?=\d))/i;

const DANGLING = wordSet(
  'and or the a an for to of your with on in at is are not per than until if every each',
);
const LABEL_ALONE =
  /^(?:sets?|reps?|repetitions|hold|rest|frequency|duration|daily|weekly|weight|load|(?:days|times) per (?:day|week)):?$/i;
const NOTE_LABEL_ALONE = /^(?:set ?up|movement|tips?|notes?|instructions?|preparation|execution):?$/i;
const STARTS_WITH_UNIT = /^(?:seconds?|secs?|minutes?|mins?|times|reps|repetitions|sets)\b(?!\s?[:\d])/;
const SEVERAL_SENTENCES = /[a-z]\. [A-Z]/;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const WRAPPED_LENGTH = 50;

function withoutMarker(text: string): Pick<Line, 'text' | 'marker'> {
  for (const [marker, pattern] of MARKERS) {
    const found = pattern.exec(text);
    if (found) return { marker, text: text.slice(found[0].length) };
  }
  return { marker: null, text };
}

/** Text copied from a PDF breaks wherever the page did, and a form puts each value under its label. */
function continues(above: Line, line: Line): boolean {
  if (above.text === '') return above.marker !== null && line.marker === null;
  if (line.marker || line.afterBlank || PREAMBLE.test(line.written[0] ?? '')) return false;
  const tail = above.written.at(-1) ?? '';
  if (NOTE_LABEL_ALONE.test(tail)) return line.text.endsWith('.');
  if (LABEL_ALONE.test(tail)) return /^\d[\d\s–-]{0,9}(?:(?:to|sets of) \d+ ?)?[a-z]*$/i.test(line.text);
  const lastWord = /[a-z]*$/.exec(tail.slice(-12))?.[0] ?? '';
  if (/\d$/.test(tail) && STARTS_WITH_UNIT.test(line.text)) return true;
  if (/^(?:Repeat|Hold|Do)$/.test(tail.slice(-7).split(' ').at(-1) ?? '')) return tail.includes('. ');
  if (!/^[a-z\d]/.test(line.text)) return false;
  if (DANGLING.has(lastWord) && lastWord !== 'each') return true;
  const isProse =
    tail.length >= WRAPPED_LENGTH &&
    /[A-Z]/.test(above.written[0]?.slice(0, WRAPPED_LENGTH) ?? '') &&
    /[a-z,]$/.test(tail);
  return isProse && /^[a-z]/.test(line.text) && (/[.,]/.test(line.text) || !/\d/.test(line.text));
}

/** "1. bridges 3x12 2. clams 3x8" is a list that lost its line breaks. */
function itemsOf(line: string): string[] {
  const numbers = [...line.matchAll(/(?:^|\s)(\d\d?)[.)] (?=[a-z])/gi)];
  if (numbers.length < 2 || numbers.some(([, number], index) => Number(number) !== index + 1)) return [line];
  const cuts = [0, ...numbers.map(({ index }) => index)];
  return cuts.map((cut, index) => line.slice(cut, cuts[index + 1]).trim()).filter(Boolean);
}

export function linesOf(text: string): Line[] {
  const pasted = text
    .replace(FULL_WIDTH, (letter) => letter.normalize('NFKC'))
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .flatMap(itemsOf);
  const isBlank = (index: number): boolean => !pasted[index]?.replace(/[\u200b-\u200f]/g, '').trim();
  // Where every line is followed by a blank one, the blanks say nothing, except before a paragraph.
  const isDoubleSpaced = pasted.every((_, index) => isBlank(index) || isBlank(index + 1));
  const readTable = tableReader();
  const lines: Line[] = [];

  pasted.forEach((raw, index) => {
    if (isBlank(index)) return;
    const written = raw.trim();
    const row = readTable(raw);
    if (row === 'header') return;
    const line: Line = {
      ...withoutMarker(row ?? written.replace(PREAMBLE, '')),
      written: [written],
      indent: raw.length - raw.trimStart().length,
      afterBlank:
        isBlank(index - 1) && (!isDoubleSpaced || isBlank(index - 2) || SEVERAL_SENTENCES.test(written)),
    };
    if (row) Object.assign(line, { marker: 'name' });
    const above = lines.at(-1);
    if (above && continues(above, line)) {
      const isLabel =
        above.written.length === 1 && [LABEL_ALONE, NOTE_LABEL_ALONE].some((label) => label.test(above.text));
      above.text += `${isLabel && !above.text.endsWith(':') ? ':' : ''} ${line.text}`;
      above.written.push(written);
    } else lines.push(line);
  });
  return lines;
}
