import { WEEKDAYS, type Weekday } from '@/core/time';
import type { Facts } from '../facts';
import { notedRule, rule, type Match, type Rule } from './pattern';

const DAY_NAMES = [
  'sun sunday sundays su',
  'mon monday mondays mo m',
  'tue tues tuesday tuesdays tu t',
  'wed weds wednesday wednesdays we w',
  'thu thur thurs thursday thursdays th',
  'fri friday fridays fr f',
  'sat saturday saturdays sa',
].map((names) => names.split(' '));
const DAY = DAY_NAMES.flat().join('|');
/** Without the initials, which mean a day only in a row of them. */
export const SPELT_DAY = DAY_NAMES.flat()
  .filter((name) => name.length > 2)
  .join('|');
const DAY_OFF = `${SPELT_DAY}|weekend|weekends`;
const WEEKEND: Weekday[] = [0, 6];

function daysNamed({ tokens }: Match): Weekday[] {
  return tokens.flatMap(({ key }) =>
    key.startsWith('weekend') ? WEEKEND : WEEKDAYS.filter((day) => DAY_NAMES[day]?.includes(key)),
  );
}

/** One day that follows words and no dose is a date: "see u thurs", "let me know on Friday". */
function isDate({ tokens, lead, trail: [next] }: Match): boolean {
  const repeats = tokens.some(({ key }) => /^(every|each)$|days$/.test(key));
  const leadsToDose = next !== undefined && (next.values.length > 0 || /^[:-]$/.test(next.key));
  const nearest = lead.find(({ kind }) => kind !== 'word');
  return !repeats && !leadsToDose && lead[0]?.kind === 'word' && !nearest?.values.length;
}

function weekdays(match: Match): Facts | null {
  const { tokens, trail } = match;
  const named = daysNamed(match);
  const [first, last] = named;
  if (first === undefined) return null;
  if (last === undefined) {
    // "Sat on a chair" and "Prone T" name no day.
    const isInFull = tokens.some(({ key }) => /days?$/.test(key));
    const standsAlone = tokens.some(({ key }) => key.length > 2) && trail[0]?.kind !== 'word';
    return (isInFull || standsAlone) && !isDate(match) ? { weekdays: named } : null;
  }
  const isShapeOfArms = tokens.some(({ key }) => /^[tw]$/.test(key)) && named.join() === '2,3';
  const hasPronoun = named.length === 2 && tokens.some(({ text }) => text === 'we');
  if (isShapeOfArms || hasPronoun) return null;
  const isRun = named.length === 2 && tokens.some(({ key }) => /^(-|to|through|thru)$/.test(key));
  const isInRun = (day: Weekday): boolean => (day - first + 7) % 7 <= (last - first + 7) % 7;
  return { weekdays: WEEKDAYS.filter((day) => (isRun ? isInRun(day) : named.includes(day))) };
}

const daysOff = (match: Match): Facts => ({ daysOff: daysNamed(match) });

/** Days that are named but not to exercise on. These go before the rules that would take them for a schedule. */
export const OTHER_DAY_RULES: Rule[] = [
  notedRule(`except|excluding|not|rest|apart|bar for|from? on|at? ${DAY_OFF} and|or|/? ${DAY_OFF}?`, daysOff),
  notedRule(`${DAY_OFF} and|/? ${DAY_OFF}? off`, daysOff),
  notedRule(
    `from|starting|start|until|till|by|before|after|since|next|this on|from? next|this? ${SPELT_DAY} to|-|through|thru!`,
  ),
];

export const WEEKDAY_RULES: Rule[] = [
  rule(`on|every|each|from? ${DAY} ${DAY}|,|/|-|and|to|through|thru+ ${DAY}`, weekdays),
  rule(`on|every|each? ${DAY} ${DAY}?`, weekdays),
  rule('mwf', { weekdays: [1, 3, 5] }),
  rule('tth|tuth', { weekdays: [2, 4] }),
  rule('on|every? weekdays|weekday only?', { weekdays: [1, 2, 3, 4, 5] }),
  rule('on|at|every? weekends only?', { weekdays: WEEKEND }),
];
