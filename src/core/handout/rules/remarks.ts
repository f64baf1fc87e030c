import { OTHER_DAY_RULES, SPELT_DAY } from './days';
import { notedRule, rule, type Match, type Rule } from './pattern';
import type { Facts } from '../facts';

const QUANTITY = 'TIME|WEIGHT|MEASURE|FRACTION';
const A_DAY = 'x|times|session? a|per|/|each|in? the|a? day|daily';
const MONTH = `jan|january|feb|february|mar|march|apr|april|may|jun|june|jul|july|aug|august|sep|sept|september|oct|october|nov|november|dec|december`;
/** Before "day 20" or "week 3", these show that the number belongs to what follows. */
const ENDS_A_FREQUENCY = /^(a|per|\/|each|every|other|x|times|this|next)$/;

function dailyMaximum({ first }: Match): Facts {
  return { maxPerDay: first.max ?? first.min };
}

/** Limits, dates and asides. Their numbers are no dose, so they are taken before any dose is looked for. */
export const REMARK_RULES: Rule[] = [
  notedRule(`max of|:? N ${A_DAY}`, dailyMaximum),
  notedRule(`up to N ${A_DAY}`, dailyMaximum),
  notedRule(`no|not more than N ${A_DAY}`, dailyMaximum),
  notedRule(`N ${A_DAY} at? max|most END`, dailyMaximum),
  notedRule('max of|:? N x|times|day|session? a|per|/|each? week|weekly'),
  notedRule('up to N x|times|day|session? a|per|/|each? week|weekly'),
  notedRule(`no|not word than ${QUANTITY}`),
  notedRule(`max of|:? ${QUANTITY}|N rep|times|set?`),
  notedRule(`${QUANTITY} max END`),
  notedRule('hold? for? up to TIME'),
  notedRule('over|within|after|in|before TIME'),
  notedRule('TIME before|after|later|ago|apart', ({ before, after }) =>
    /^(for|hold|x|of)$/.test(before) || after === 'bed' ? null : {},
  ),
  notedRule('if|as|where possible|able|tolerated|comfortable END|N|x|daily'),
  notedRule('if you can END'),
  notedRule(`${SPELT_DAY}? ,? the? N|MEASURE of? ${MONTH} N?`),
  notedRule(`${SPELT_DAY}? ,? ${MONTH} N|MEASURE x|times|rep|set|steps! ,? N?`),
  notedRule(`${SPELT_DAY} ,? the? SERIES|MEASURE|FRACTION`),
  ...OTHER_DAY_RULES,
  notedRule('rest|wait|off for N day|week'),
  // The old dose in "from 3x10 to 3x15".
  rule('N|TIME|WEIGHT x|set? of? N|TIME? rep? to', ({ before }) => (before === 'from' ? {} : null)),
  notedRule('day N', ({ before }) => (ENDS_A_FREQUENCY.test(before) ? null : {})),
  rule('week N onwards|on|onward|and END', ({ first }) => ({ weeks: { first: first.min, last: null } })),
  rule('from week N', ({ first }) => ({ weeks: { first: first.min, last: first.max } })),
  rule('in|for|during? week N x|set|rep|times!', ({ first, before }) =>
    ENDS_A_FREQUENCY.test(before) || first.min > 104 || !Number.isInteger(first.min)
      ? null
      : { weeks: { first: first.min, last: first.max ?? first.min } },
  ),
];
