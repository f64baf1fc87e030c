import type { Amount, Interval } from '@/core/exercises';
import type { Facts } from '../facts';
import { namesAnExercise } from '../vocabulary';
import { wordSet } from '../text/word-set';
import { amountIn, notedRule, rule, type Match, type Rule } from './pattern';

/** Fewer than this before "x" is read as sets. More could as well be reps. */
const MANY = 6;
/** More steps than this are a distance to walk. */
const MOST_STEPS = 50;
const DISTANCES = wordSet('km k m metres meters mile miles yards laps lengths flights');
const PACE = 'jog|jogging|run|running|walk|walking|easy|hard|fast|slow|on|off|sprint|work|brisk|steady|cycle';
const THEN = ',|/|and|then|:|-';
const ROUNDS_OF = 'N x|set|round|rep of|:? (?';
const TIMES_THROUGH = ')? ,|-? repeat? x? N x|times|round|set?';
const TIME_FIRST = `TIME of? ${PACE} ${THEN}? TIME of? ${PACE}`;
const PACE_FIRST = `${PACE} for? TIME ${THEN}? ${PACE} for? TIME`;
const PHASE = 'up|down|lower|lowering|lift|eccentric|concentric|in|out';
const ROUGHLY = 'about|approx|approximately|around|at? least?';

function setsOfReps(first: Amount, second: Amount): Facts {
  return first.min >= MANY && first.min > second.min
    ? { pair: [first, second] }
    : { sets: first, reps: second };
}

/** "3 x 30 s" is three sets, and "10 x 5 s" ten reps. */
function timesOf(count: Amount, seconds: Amount): Facts {
  return count.min >= MANY && seconds.min <= 15 ? { reps: count } : { sets: count };
}

function intervals({ tokens }: Match): Facts | null {
  const times = tokens.filter(({ kind }) => kind === 'TIME');
  const labels = tokens.filter(({ key }) => PACE.split('|').includes(key));
  const count = tokens.find(({ kind }) => kind === 'N');
  if (times.some(({ values }) => values.length > 1)) return null;
  const parts = times.map((time, index): Interval => ({
    label: labels[index]?.key ?? null,
    seconds: amountIn(time).min,
  }));
  return { intervals: parts, ...(count && { sets: amountIn(count) }) };
}

/** 6/4/2 and 8-10-12 are reps; 12/10/26 is a date. */
function repsBySet({ tokens }: Match): Facts | null {
  const reps = tokens.flatMap(({ values }) => values);
  const steps = reps.slice(1).map((count, index) => count - (reps[index] ?? 0));
  const isOrderly = steps.every((step) => step <= 0) || steps.every((step) => step === steps[0]);
  const looksLikeDate = tokens.some(({ text }) => /\b0\d|\d{3}|\./.test(text));
  return isOrderly && !looksLikeDate && reps.length <= 10 ? { repsBySet: reps } : null;
}

function tempo({ tokens }: Match): Facts | null {
  const written = tokens
    .flatMap(({ kind, text, values }) => (kind === 'N' ? [text] : values.map(String)))
    .join('/');
  return written.length <= 40 ? { tempo: written } : null;
}

export const AMOUNT_RULES: Rule[] = [
  rule(`${ROUNDS_OF} ${TIME_FIRST} )?`, intervals),
  rule(`${ROUNDS_OF} ${PACE_FIRST} )?`, intervals),
  rule(`(? ${TIME_FIRST} ${TIMES_THROUGH}`, intervals),
  rule(`(? ${PACE_FIRST} ${TIMES_THROUGH}`, intervals),
  rule(TIME_FIRST, intervals),

  rule('N x N rep|times?', ({ first, second, tokens }) =>
    tokens.length > 3 ? { sets: first, reps: second } : setsOfReps(first, second),
  ),
  notedRule('N x N rm', ({ first, second }) => ({ sets: first, reps: second })),
  rule('N x N set', ({ first, second }) => ({ reps: first, sets: second })),
  rule('N x N x TIME hold?', ({ first, second, third }) => ({
    ...setsOfReps(first, second),
    holdSec: third,
  })),
  rule('N set|round of|x|,|:? N rep|times|x? set|round!', ({ first, second, tokens }) =>
    tokens[2]?.key === ',' && tokens.length < 5 ? null : { sets: first, reps: second },
  ),
  rule('N set|round of|x? TIME', ({ first, second, after }) => ({
    sets: first,
    [after === 'hold' ? 'holdSec' : 'seconds']: second,
  })),
  rule('N rep|times of|x TIME hold?', ({ first, second }) => ({ reps: first, seconds: second })),
  rule('N rep|times x N set?', ({ first, second }) => ({ reps: first, sets: second })),
  rule('x N rep? x N set?', ({ first, second, tokens }) =>
    first.min > second.min || tokens.length > 4 ? { reps: first, sets: second } : null,
  ),
  rule('N x TIME', ({ first, second }) => ({ ...timesOf(first, second), seconds: second })),
  rule('N x TIME hold', ({ first, second }) => ({ ...timesOf(first, second), holdSec: second })),
  rule('N hold of|x|for TIME', ({ first, second }) => ({ reps: first, holdSec: second })),
  notedRule('N x|set of? MEASURE|max|amrap', ({ first }) => ({ sets: first })),
  notedRule('N x|set of? N steps', ({ first, second }) => ({ sets: first, reps: second })),
  notedRule('N steps', ({ first, text }) => (first.min <= MOST_STEPS ? { reps: first } : { distance: text })),
  notedRule('for? MEASURE', ({ tokens, text }) =>
    DISTANCES.has(tokens.at(-1)?.key ?? '') ? { distance: text } : null,
  ),
  rule('x? N set|round', ({ first }) => ({ sets: first })),
  rule('set x|-? N', ({ first, after, trail }) =>
    after === 'x' || (after === 'rep' && !trail[1]?.values.length) ? null : { sets: first },
  ),
  rule('x? N more? rep|times|breaths', ({ first }) => ({ reps: first })),
  rule('rep x|-? N x!', ({ first }) => ({ reps: first })),
  rule(
    `repeat this|it|the? exercise|movement|stretch? for|:|x? ${ROUGHLY} N x|times|rep? set|round!`,
    ({ first }) => ({
      reps: first,
    }),
  ),
  rule('x N rep|times?', ({ first }) => ({ reps: first })),
  rule('N x', ({ first }) => (first.min > MANY ? { reps: first } : { bareTimes: first })),
  rule('SERIES rep?', repsBySet),
  rule('N , N , N ,? N? rep|END', repsBySet),

  rule(`hold for|x|of|-? ${ROUGHLY} TIME`, ({ first }) => ({ holdSec: first })),
  rule('x? TIME hold', ({ first, trail }) =>
    trail[0]?.kind === 'TIME' && trail[1]?.key !== 'rest' ? null : { holdSec: first },
  ),
  rule('hold for? a? slow? count of|to N', ({ first }) => ({ holdSec: first, holdUnitAssumed: true })),
  rule('hold for? N counts? END|set|rep', ({ first, after, trail }) =>
    /^(set|rep)$/.test(after) && !trail[1]?.values.length ? null : { holdSec: first, holdUnitAssumed: true },
  ),
  rule('N hold END', ({ first, tokens }) =>
    /s$/i.test(tokens[1]?.text ?? '') ? { reps: first } : { holdSec: first, holdUnitAssumed: true },
  ),
  rule(`rest|relax for|of|x|-? ${ROUGHLY} TIME between? each? set|rep?`, ({ first, tokens }) =>
    tokens.some(({ key }) => key === 'relax' || key === 'rep') ? null : { restSec: first },
  ),
  notedRule(`rest|relax for|of|x|-? ${ROUGHLY} TIME between? each? set|rep?`),
  rule('TIME of? rest TIME! between? each? set?', ({ first }) => ({ restSec: first })),
  rule('TIME between each? set', ({ first }) => ({ restSec: first })),
  rule('TIME up ,|/|and? TIME down', ({ first, second }) => ({ tempo: `${first.min}/${second.min}` })),
  rule('tempo :|of? SERIES|FRACTION|N', tempo),
  rule('SERIES|FRACTION|N tempo :!', tempo),
  notedRule(`TIME on? the? way? ${PHASE} END|TIME|and`),
  notedRule('up|down|lower|lowering|out for TIME', ({ lead }) => (lead.length > 1 ? null : {})),
  rule(`for|x? ${ROUGHLY} TIME`, ({ first }) => ({ seconds: first })),
];

const NUMBERED_THINGS =
  wordSet(`level figure fig phase stage step page ward room week day month of to by than at on
  number no # count exercise exercises resistance speed incline grade zone rpe rir age size pain position part
  and or / - version x setting for rest relax`);
const COUNTED_THINGS = wordSet(
  'slow ones each per gentle good quick deep clockwise anticlockwise counterclockwise forwards backwards',
);

/** A number on its own counts reps only where nothing else could be meant. */
export const LONE_NUMBER_RULES: Rule[] = [
  rule('N BAR? N END', ({ first, second, before }) =>
    NUMBERED_THINGS.has(before) || first.min > 50 ? null : { pair: [first, second] },
  ),
  rule('N', ({ first, tokens: [number], lead: [before], trail }) => {
    const [next] = trail;
    const followsDash = before?.key === '-' && number?.spaced === true;
    const startsCount =
      !before || before.kind === 'symbol' || /^(do|and|then|try|add|plus|with)$/.test(before.key);
    if (number?.key === 'one' || /^0/.test(number?.text ?? '')) return null;
    if (next?.kind === 'word') {
      const counts =
        COUNTED_THINGS.has(next.key) || (startsCount && namesAnExercise(trail.map(({ key }) => key)));
      return counts && (startsCount || !NUMBERED_THINGS.has(before.key)) ? { count: first } : null;
    }
    const isGlued =
      (next && !next.spaced && /^[-/]$/.test(next.key)) || (before?.kind === 'word' && !number?.spaced);
    if (isGlued || next?.values.length || (NUMBERED_THINGS.has(before?.key ?? '') && !followsDash))
      return null;
    return { count: first };
  }),
];
