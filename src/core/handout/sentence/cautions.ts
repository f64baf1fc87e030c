import type { Facts } from '../facts';
import type { Scan } from '../rules/pattern';
import { isBreak } from '../text/sentences';
import type { Token } from '../text/tokens';
import { wordSet } from '../text/word-set';
import { ADD_VERBS, END_VERBS, namesAnExercise, UPDATE_VERBS } from '../vocabulary';

const PROHIBITIONS = wordSet(
  'no not dont never avoid avoiding stop mustnt shouldnt cannot careful caution warning',
);
const CONDITIONS = wordSet('if unless when whenever once until till provided');
const PROGRESSIONS = wordSet('build building progressing progression eventually increasing');
const SYMPTOMS = /^(stiff|sore|tight|ach[eiy]|flare|spasm|need|seize|cramp)/;
/** A dose straight after one of these belongs to the caution: "no more than 3 x 10". */
const GOVERNS_DOSE = wordSet('than exceed do to of over past beyond above at not never try for by');
const LOOK_AHEAD = 30;

interface Caution {
  start: number;
  end: number;
  facts: Facts;
}

function endOfClause(tokens: Token[], from: number, limit = tokens.length): number {
  let end = from;
  while (
    end < Math.min(limit, tokens.length) &&
    !(isBreak(tokens, end) && !/^[:@]$/.test(tokens[end]?.key ?? ''))
  )
    end++;
  return end;
}

function speaksOfLater(keys: string[]): boolean {
  return /\b(next week|later|(in|after) \S+ (week|day)|gradually|over (the|times)|by|(each|every) week|as (you|it|pain|able|tolerated))\b/.test(
    keys.join(' '),
  );
}

type Cue = 'prohibition' | 'condition' | 'progression';

function cueAt(tokens: Token[], index: number): Cue | null {
  const token = tokens[index];
  if (token?.kind !== 'word') return null;
  const { key } = token;
  const mayChange = UPDATE_VERBS.has(key) || ADD_VERBS.has(key) || END_VERBS.has(key);
  if (
    !mayChange &&
    !PROHIBITIONS.has(key) &&
    !CONDITIONS.has(key) &&
    !PROGRESSIONS.has(key) &&
    !/^(work|working|next|after|skip)$/.test(key)
  )
    return null;

  const rest = tokens.slice(index + 1, endOfClause(tokens, index, index + LOOK_AHEAD)).map(({ key }) => key);
  const [next = '', third = ''] = rest;
  const isConditional = rest.some((word) => CONDITIONS.has(word));
  if (CONDITIONS.has(key))
    return /^(needed|required|necessary|awake|:)$/.test(next) && key !== 'if' ? null : 'condition';
  if (key === 'next' || key === 'after')
    return index === 0 && [next, third].includes('week') ? 'condition' : null;
  if (PROGRESSIONS.has(key) || (/^work/.test(key) && /^(up|towards)$/.test(next))) return 'progression';
  if ((key === 'dont' && next === 'forget') || (key === 'stop' && index === 0 && tokens[1]?.key === ':'))
    return null;
  const endsAnExercise = key === 'stop' || (key === 'no' && next === 'more' && third !== 'than');
  if (endsAnExercise && !isConditional && namesAnExercise(rest) && !rest.includes('before')) return null;
  if (PROHIBITIONS.has(key) || (key === 'skip' && namesAnExercise(rest))) return 'prohibition';
  if (!/^(increase|progress|reduce|decrease|add|drop)$/.test(key)) return null;
  const isAboutDose = key === 'drop' ? /^(to|back)$/.test(next) : !namesAnExercise(rest) && key !== 'add';
  return isAboutDose || isConditional || speaksOfLater(rest) || next === 'to' ? 'progression' : null;
}

function startsDose(tokens: Token[], index: number): boolean {
  const [first, second] = tokens.slice(index, index + 2);
  if (GOVERNS_DOSE.has(tokens[index - 1]?.key ?? '')) return false;
  if (first?.kind === 'N') return /^(x|set|rep|times)$/.test(second?.key ?? '');
  return (
    first?.key === 'daily' ||
    (first?.key === 'x' && second?.kind === 'N' && tokens[index - 1]?.kind === 'word')
  );
}

function endOfCaution(tokens: Token[], start: number, cue: Cue, lastNumber: number): number {
  const opensSentence = tokens
    .slice(0, Math.min(start, 3))
    .every(({ key }) => /^(do|please|and|but|then|only)$/.test(key));
  const isConditional = cue === 'condition' || CONDITIONS.has(tokens[start + 1]?.key ?? '');
  if (opensSentence && isConditional) return tokens.length;
  for (let index = start + 1; index < tokens.length; index++) {
    if (endOfClause(tokens, index, index + 1) === index)
      return opensSentence && lastNumber < index ? tokens.length : index;
    if (!opensSentence && cue !== 'progression' && startsDose(tokens, index)) return index;
  }
  return tokens.length;
}

/**
 * Cautions, conditions and progressions: "do NOT lift the arm", "if sore, drop to 2 x 10", "build up to 3 x 15".
 * They stay whole as notes, and no number in them is read.
 */
export function cautionsOf({ tokens, taken }: Scan): Caution[] {
  const lastNumber = tokens.findLastIndex(({ values, key }) => values.length > 0 || key === 'daily');
  const cautions: Caution[] = [];
  for (let start = 0; start < tokens.length; start++) {
    const cue = taken[start] ? null : cueAt(tokens, start);
    if (!cue) continue;
    const end = endOfCaution(tokens, start, cue, lastNumber);
    const keys = tokens.slice(start, end).map(({ key }) => key);
    if (keys.includes('awake') && keys.length <= 4) continue;
    const isOnSymptoms = start > 0 && /^when/.test(keys[0] ?? '') && keys.some((key) => SYMPTOMS.test(key));
    cautions.push({ start, end, facts: isOnSymptoms ? { asNeeded: true } : {} });
    start = end - 1;
  }
  return cautions;
}
