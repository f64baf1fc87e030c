import { markup, type Markup } from './markup';

/** A stretch of text in one weight. `quoted` is a passage that the person wrote. A newline starts a new line. */
type Run = string | { bold: string } | { quoted: string };
export type Text = Run | readonly (Run | null | false)[];

/** In points. Nothing in the report is smaller. */
export const FONT_SIZE = 10;
export const LINE_HEIGHT = 13;

/**
 * Phones print with no script and with fonts of their own, so pages are filled from estimates. These widths, in ems,
 * match or pass those of the widest common font (DejaVu Sans): a wrong guess leaves white space, not an overflow.
 */
const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ ijlI.,:;'|·]/, 0.33],
  [/[frt!()[\]/-]/, 0.41],
  [/[mwMW@%½—…ÆæŒœ]/, 1],
  [/[csz"?*°–’“”]/, 0.55],
  [/[a-z\dß-ÿ]/, 0.64],
  [/[ABEFJKLPRSTVXYZ]/, 0.7],
  [/[\0-\u024f]/, 0.84],
  [/[жмфшщыюљњω]/, 0.95],
  [/[α-ωа-џ\u0590-\u06ff]/, 0.75],
  [/[\u2e80-\ud7af\uff00-\uffef]/, 1.05],
  [/[\u0250-\u058f]/, 1.1],
  // The second half of an emoji, whose first half carries its width.
  [/[\udc00-\udfff]/, 0],
];
const WIDEST_SCRIPT_OR_EMOJI = 1.6;
const BOLD_WIDENING = 1.15;

const knownWidths = new Map<string, number>();

function emsOf(character: string): number {
  let ems = knownWidths.get(character);
  if (ems === undefined) {
    ems = WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? WIDEST_SCRIPT_OR_EMOJI;
    knownWidths.set(character, ems);
  }
  return ems;
}

interface Span {
  words: string;
  style: 'plain' | 'bold' | 'quoted';
}

function spanOf(run: Run): Span {
  if (typeof run === 'string') return { words: run, style: 'plain' };
  return 'bold' in run ? { words: run.bold, style: 'bold' } : { words: run.quoted, style: 'quoted' };
}

/** White space is collapsed as the page will collapse it, and blank lines are dropped. */
function spansOf(text: Text): Span[] {
  return [text].flat().flatMap((run) => {
    if (!run) return [];
    const { words, style } = spanOf(run);
    return {
      style,
      words: words.replace(/[ \t\r\n]{2,}|[\t\r]/g, (gap) => (gap.includes('\n') ? '\n' : ' ')),
    };
  });
}

function characterWidths(spans: Span[], size: number): number[] {
  const widths: number[] = [];
  for (const { words, style } of spans) {
    const em = style === 'bold' ? size * BOLD_WIDENING : size;
    for (const character of words.split('')) widths.push(emsOf(character) * em);
  }
  return widths;
}

const sum = (widths: number[]): number => widths.reduce((total, width) => total + width, 0);

/** At least the width of the text on one line, in points. */
export function widthOf(text: Text, size = FONT_SIZE): number {
  return sum(characterWidths(spansOf(text), size));
}

/** Where each line begins. As in a browser, a word wider than a line starts a new one and then breaks anywhere. */
function lineStarts(spans: Span[], width: number, size: number): number[] {
  const widths = characterWidths(spans, size);
  const starts = [0];
  let used = 0;
  const startLineAt = (index: number): void => {
    starts.push(index);
    used = 0;
  };
  const plain = spans.map(({ words }) => words).join('');
  for (const { 0: word, index } of plain.matchAll(/[^ \n]+|[ \n]/g)) {
    const letters = widths.slice(index, index + word.length);
    if (word === '\n') startLineAt(index + 1);
    else if (word === ' ') used += sum(letters);
    else {
      if (used > 0 && used + sum(letters) > width) startLineAt(index);
      letters.forEach((letter, offset) => {
        if (used > 0 && used + letter > width) startLineAt(index + offset);
        used += letter;
      });
    }
  }
  return starts;
}

/** At least the number of lines that the text takes. */
export function linesOf(text: Text, width: number, size = FONT_SIZE): number {
  return lineStarts(spansOf(text), width, size).length;
}

export interface Passage {
  text: Text;
  lines: number;
}

/** Cuts text into passages of at most `mostLines`, so that even the longest note can be carried over pages. */
export function passagesOf(text: Text, width: number, mostLines: number): Passage[] {
  const spans = spansOf(text);
  const starts = lineStarts(spans, width, FONT_SIZE);
  const slice = (from = 0, to = Infinity): Run[] => {
    let end = 0;
    return spans.map(({ words, style }) => {
      const start = end;
      end += words.length;
      const kept = words.slice(Math.max(0, from - start), Math.max(0, to - start));
      return { plain: kept, bold: { bold: kept }, quoted: { quoted: kept } }[style];
    });
  };
  const passages: Passage[] = [];
  for (let line = 0; line < starts.length; line += mostLines) {
    const lines = Math.min(mostLines, starts.length - line);
    passages.push({ text: slice(starts[line], starts[line + mostLines]), lines });
  }
  return passages;
}

const RIGHT_TO_LEFT_WORDS =
  /([\u0590-\u08ff\u200f\u202a-\u202e\ufb1d-\ufefc]+(?: [\u0590-\u08ff\ufb1d-\ufefc]+)*)/;

/**
 * Right-to-left text is isolated, or it would pull a neighbouring dose or count across to its side. A name or a quoted
 * passage is isolated whole; in one of the app's own sentences, only those words are.
 */
function isolated({ words, style }: Span): Markup | string {
  if (!RIGHT_TO_LEFT_WORDS.test(words)) return words;
  if (style !== 'plain') return markup`<bdi>${words}</bdi>`;
  const parts = words.split(RIGHT_TO_LEFT_WORDS);
  return markup`${parts.map((part, index) => (index % 2 === 1 ? markup`<bdi>${part}</bdi>` : part))}`;
}

export function textMarkup(text: Text): Markup {
  return markup`${spansOf(text).map((span) => (span.style === 'bold' ? markup`<b>${isolated(span)}</b>` : isolated(span)))}`;
}
