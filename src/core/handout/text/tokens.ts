import { searchForm } from '@/core/wording';
import { wordSet } from './word-set';

export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  /** The upper-case kinds are quantities, and patterns name them so. */
  kind: 'word' | 'symbol' | 'link' | 'N' | 'TIME' | 'WEIGHT' | 'MEASURE' | 'CLOCK' | 'FRACTION' | 'SERIES';
  /** As written. */
  text: string;
  /** Lower case, with spellings of one thing made one: "Repetitions" is "rep", "×" is "x". */
  key: string;
  spaced: boolean;
  /** A number, the ends of a range or the parts of 6/4/2. A TIME is in seconds and a CLOCK in minutes. */
  values: number[];
}

const LETTER = 'a-zµÀ-ÖØ-öø-\\u02af\\u0300-\\u1fff\\u3040-\\ud7ff\\ufb00-\\ufb06';
const TOKEN = new RegExp(
  [
    String.raw`((?:https?://|www\.)\S+|[\w.]{1,40}@[a-z][\w-]{0,40}\.[\w.]+)`,
    String.raw`(\d{1,4}(?:[/-]\d{1,4}){2,12}(?![\d/-]{0,9}\s?[x×])|\d{1,4}(?:\.\d{1,4}){2,12})`,
    String.raw`(\d\d?:\d\d(?::\d\d)?(?![\dx×]))`,
    String.raw`(\d{1,4}/\d+)`,
    // A comma is a decimal only before a unit: "32,5kg", but "3x10,2x daily".
    String.raw`(\d{1,3},\d{3}(?!\d)|\d{1,4},\d\d?(?= ?(?:k|lb|min))|\d+(?:\.\d+| ?½)?|½|\B\.\d+)`,
    String.raw`((?:[a-z]\.){1,2}[a-z]\b\.?|x(?=da[iy]|w[ek]|per)|(?:rep|set|sec|min)?s(?=x\d)|[${LETTER}]+(?:['’][a-z]+|\(s\))?)`,
    String.raw`''|’’|->|[\t]|[^\s\u200b-\u200f\u2060\u00ad\ufe0f]`,
  ].join('|'),
  'gi',
);

const SPELLINGS: Record<string, string> = {
  x: '× ✕ ✖ *',
  '-': '– — ‐ ‑ ‒ − ~ -> →',
  '"': `” “ ″ '' ’’`,
  "'": '’ ‘ ′',
  '°': 'º ˚ ℃ deg degree degrees',
  '|': '│ • · ●',
  '(': '[',
  ')': ']',
  and: '& +',
  set: 'sets lots series',
  round: 'rounds circuits cycles',
  rep: 'reps repetition repetitions repeats rpts',
  times: 'time',
  session: 'sessions',
  hold: 'holds holding held',
  repeat: 'repeated repeating rpt',
  rest: 'rests resting recovery break',
  sec: 'secs second seconds',
  min: 'mins minute minutes',
  hour: 'hours hr hrs',
  hourly: 'hrly',
  day: 'days',
  daily: 'everyday dly',
  week: 'weeks wk wks',
  weekly: 'wkly',
  month: 'months',
  kg: 'kgs kilo kilos kilogram kilograms',
  lb: 'lbs pound pounds',
  each: 'ea',
  max: 'maximum',
  band: 'bands theraband tband tb miniband tubing loop',
};
const KEYS = new Map(
  Object.entries(SPELLINGS).flatMap(([key, others]) => [...wordSet(others)].map((other) => [other, key])),
).set('\t', '|');

function keyOf(text: string): string {
  const plain = text.length === 1 ? text.toLowerCase() : text.toLowerCase().replace(/\b['’]\b|\.|\(s\)/g, '');
  return KEYS.get(plain) ?? searchForm(plain.normalize('NFKC'));
}

function numberOf(text: string): number {
  if (/,\d{3}$/.test(text)) return Number(text.replace(',', ''));
  return Number(text.replace(',', '.').replace(/ ?½/, '.5'));
}

const KINDS_BY_GROUP = ['link', 'SERIES', 'CLOCK', 'FRACTION', 'N', 'word'] as const;

/** Words, symbols and plain numbers, each with its place in the line. */
export function tokensOf(line: string): Token[] {
  let previousEnd = -1;
  return [...line.matchAll(TOKEN)].map((match) => {
    const [text] = match;
    const kind = KINDS_BY_GROUP.find((_, group) => match[group + 1] !== undefined) ?? 'symbol';
    const isCompound = kind === 'SERIES' || kind === 'CLOCK' || kind === 'FRACTION';
    const values = kind === 'N' ? [numberOf(text)] : isCompound ? text.split(/\D/).map(Number) : [];
    const spaced = match.index > previousEnd;
    previousEnd = match.index + text.length;
    return { kind, text, key: keyOf(text), start: match.index, end: previousEnd, spaced, values };
  });
}
