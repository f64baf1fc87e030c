import { amountOf, type NamedRound } from '@/core/exercises';
import { DAY_MINUTES, wallTimeOfMinutes } from '@/core/time';
import { capitalised } from '@/core/wording';
import type { Facts } from '../facts';
import { WEEKDAY_RULES } from './days';
import { notedRule, rule, type Match, type Rule } from './pattern';

const TIMES = 'x|times|session';
const PER = 'a|an|per|/|each|every|p';
/** More than this before "a day" is a count of reps: "ankle pumps x20 a day". */
const MOST_TIMES_A_DAY = 6;

const PART_OF_DAY = new Map(
  Object.entries({
    morning: 'morning mornings am mane',
    midday: 'midday noon lunch lunchtime',
    afternoon: 'afternoon afternoons',
    evening: 'evening evenings pm',
    night: 'night nights nightly nocte bed bedtime',
  }).flatMap(([name, words]) => words.split(' ').map((word) => [word, name])),
);
const PART = [...PART_OF_DAY.keys()].join('|');

function partsOfDay({ tokens, before, after }: Match): Facts | null {
  const names = [...new Set(tokens.flatMap(({ key }) => PART_OF_DAY.get(key) ?? []))];
  const [opening] = tokens;
  const isIntroduced = opening !== undefined && !PART_OF_DAY.has(opening.key);
  const standsAlone = /^[,(|:-]?$/.test(before) && /^[)|:.-]?$/.test(after);
  if (names.length === 1 && !isIntroduced && !standsAlone && opening?.key !== 'nightly') return null;
  if (tokens.at(-1)?.key === 'bed' && !tokens.some(({ key }) => key === 'before')) return null;
  return { namedRounds: names.map((name) => ({ name: capitalised(name), time: null })) };
}

function timesOfDay({ tokens }: Match): Facts | null {
  const minutes = [...new Set(tokens.flatMap(({ values }) => values))].sort((a, b) => a - b);
  if (minutes.some((minute) => minute >= DAY_MINUTES || !Number.isInteger(minute))) return null;
  const rounds = minutes.map((minute): NamedRound => ({ name: null, time: wallTimeOfMinutes(minute) }));
  const [first, last] = rounds;
  if (!tokens.some(({ key }) => /^(-|to|until|between)$/.test(key))) return { namedRounds: rounds };
  return first?.time && last?.time ? { hours: { first: first.time, last: last.time } } : null;
}

/** In "3 x 5 a day" the 5 is reps. In "3 x 10 x 2 a day" the 2 is not. */
function followsSets({ lead: [count, before] }: Match): boolean {
  return count?.kind === 'N' && before?.key !== 'x' && count.values[0] !== undefined && count.values[0] <= 6;
}

function isReps({ lead }: Match): boolean {
  return lead[0]?.key === 'of' || (lead[0]?.key === 'x' && lead[1]?.kind === 'N' && lead[2]?.key !== 'x');
}

function hourly(minutes: number): Facts | null {
  return minutes >= 30 ? { everyMinutes: minutes } : null;
}

const perDay = ({ first }: Match): Facts => ({ timesPerDay: first });
const perWeek = ({ first }: Match): Facts => ({ timesPerWeek: first });
const unclear = ({ text }: Match): Facts => ({ unclearFrequency: text });
const WAKING = 'while|when|whilst|that? youre|you? are? awake?';

export const FREQUENCY_RULES: Rule[] = [
  rule(`N ${TIMES} ${PER}? /? day|daily|d`, (match) =>
    match.tokens[1]?.key === 'x' && match.first.min > 12 ? null : perDay(match),
  ),
  rule(`N ${TIMES} spread? through|throughout|during|in|over|across the|a day`, perDay),
  rule(`N ${TIMES}? pd`, perDay),
  rule('N /|per|a day', (match) =>
    match.first.min > MOST_TIMES_A_DAY || isReps(match) ? null : perDay(match),
  ),
  rule(`x N ${TIMES}? ${PER}? day|daily`, (match) => {
    if (match.first.min > MOST_TIMES_A_DAY || followsSets(match)) return null;
    // In "10x3 daily", "30 s x 3 daily" and "bridges x5 daily" the number could count sets or reps.
    const [, , third] = match.tokens;
    const [count, beforeCount] = match.lead;
    if (third?.key === 'daily' && count?.kind === 'N' && beforeCount?.key !== 'x') return null;
    const followsReps = match.lead.some(({ kind, key }) => kind === 'N' || key === 'rep');
    return third?.key !== 'daily' || followsReps || /^[,|]$/.test(match.before) ? perDay(match) : null;
  }),
  rule('daily x N END', (match) => (match.first.min > MOST_TIMES_A_DAY ? null : perDay(match))),
  rule('bd|bid|bds', { timesPerDay: amountOf(2) }),
  rule('tds|tid', { timesPerDay: amountOf(3) }),
  rule('qds|qid', { timesPerDay: amountOf(4) }),
  rule('daily', { daily: true }),
  rule('every|each|per|a|/ single? day', { daily: true }),

  rule(`N ${TIMES}|day ${PER}|in? /|a? week|weekly|w|pw`, perWeek),
  rule('N /|per|a|p /? week|w', (match) => (isReps(match) ? null : perWeek(match))),
  rule(`x N ${TIMES}? ${PER}? week|weekly`, (match) => (followsSets(match) ? null : perWeek(match))),
  rule('N pw', perWeek),
  rule('weekly', { timesPerWeek: amountOf(1) }),
  rule('every other|sec|alternate|MEASURE day', ({ tokens }) => ({ everyDays: tokens[1]?.values[0] ?? 2 })),
  rule('on? alternate|alternating|alt day', { everyDays: 2 }),
  rule('every third day', { everyDays: 3 }),
  rule('eod', { everyDays: 2 }),
  rule('every N day', ({ first, text }) =>
    first.max ? { unclearFrequency: text } : { everyDays: first.min },
  ),
  ...WEEKDAY_RULES,

  rule(`every|each|per|an|/ waking? hour ${WAKING}`, () => hourly(60)),
  rule(`N times every|each|per|an|/ hour ${WAKING}`, ({ first }) => (first.min === 1 ? hourly(60) : null)),
  rule(`hourly ${WAKING}`, () => hourly(60)),
  rule(`every|q TIME ${WAKING}`, ({ first }) => (first.max ? null : hourly(first.min / 60))),
  // The longer gap is the low end of the range.
  notedRule(
    `every|q TIME ${WAKING}`,
    ({ first, text }) => hourly((first.max ?? 0) / 60) ?? { unclearFrequency: text },
  ),
  rule('N -? hourly', (match) =>
    match.first.min > 4 || match.before === 'x' ? null : hourly((match.first.max ?? match.first.min) * 60),
  ),
  rule(`every|each|in|at|before? the? ${PART}`, partsOfDay),
  rule(`every|each|in|at? the? ${PART} ${PART}|,|/|and|in|at|the|before|again|every+ ${PART}`, partsOfDay),
  rule('at|from|between? CLOCK CLOCK|,|/|and|-|to|until+ CLOCK', timesOfDay),
  rule('at CLOCK', timesOfDay),

  rule('prn', { asNeeded: true }),
  rule('as|when|whenever and? when? needed|required|necessary', ({ lead: [word] }) =>
    /^(rest|support|balance|help)$/.test(word?.key ?? '') ? null : { asNeeded: true },
  ),
  rule('FRACTION', ({ first: { min, max }, before, text }) => {
    if (max === 7 && before !== 'for') return min === 7 ? { daily: true } : { unclearFrequency: text };
    return max === 24 ? hourly(min * 60) : null;
  }),
  rule('od|qd|qod|biweekly|fortnightly|biw|tiw|regularly|frequently', unclear),
  rule('bi - weekly', unclear),
  rule('most|some day of? the? week?', unclear),
  rule(`a? few|several|couple|many|multiple of? times|day ${PER}? day|daily|week|weekly`, unclear),
  rule('every few|couple of? hour|day', unclear),
  rule('little and often', unclear),
  rule('throughout the day', unclear),
  rule('as often as possible|you can?', unclear),

  rule('for the? next|first? N day|week', ({ first, tokens }) => ({
    lengthInDays: first.min * (tokens.at(-1)?.key === 'week' ? 7 : 1),
  })),
  rule('for the|a first|next? week', { lengthInDays: 7 }),
  rule('for the|a first|next? fortnight', { lengthInDays: 14 }),
  rule('x N week', ({ first, lead }) => (lead[0]?.kind === 'N' ? null : { lengthInDays: first.min * 7 })),
  rule('for|x FRACTION', ({ first: { min, max } }) => (max === 52 ? { lengthInDays: min * 7 } : null)),
];
