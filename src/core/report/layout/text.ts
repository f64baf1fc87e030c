import { markup, type Markup } from './markup';

/** A stretch of text in one weight. A newline in it starts a new line. */
export type Run = string | { bold: string };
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
  [/[\u0250-\u06ff\u2e80-\ud7af\uff00-\uffef]/, 1.15],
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
  isBold: boolean;
}

function spansOf(text: Text): Span[] {
  return [text].flat().flatMap((run) => {
    if (!run) return [];
    const isBold = typeof run !== 'string';
    const words = (isBold ? run.bold : run).replace(/[ \t\r\n]{2,}|[\t\r]/g, (gap) => (gap.includes('\n') ? '\n' : ' '));
    return { words, isBold };
  });
}

function characterWidths(spans: Span[], size: number): number[] {
  const widths: number[] = [];
  for (const { words, isBold } of spans) {
    const em = isBold ? size * BOLD_WIDENING : size;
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
    return spans.map(({ words, isBold }) => {
      const start = end;
      end += words.length;
      const kept = words.slice(Math.max(0, from - start), Math.max(0, to - start));
      return isBold ? { bold: kept } : kept;
    });
  };
  const passages: Passage[] = [];
  for (let line = 0; line < starts.length; line += mostLines) {
    const lines = Math.min(mostLines, starts.length - line);
    passages.push({ text: slice(starts[line], starts[line + mostLines]), lines });
  }
  return passages;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202a-\u202e\ufb1d-\ufefc]/;

/** Right-to-left words are isolated, or they would pull a neighbouring dose or count across to their side. */
export function textMarkup(text: Text): Markup {
  return markup`${spansOf(text).map(({ words, isBold }) => {
    const isolated = RIGHT_TO_LEFT.test(words) ? markup`<bdi>${words}</bdi>` : words;
    return isBold ? markup`<b>${isolated}</b>` : isolated;
  })}`;
}
