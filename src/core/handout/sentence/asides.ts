import { hasAmount, hasFrequency } from '../facts';
import {
  ADMIN_WORDS,
  CHORE_TOPICS,
  CHORE_VERBS,
  GREETINGS,
  isMedicineWord,
  LEAD_IN,
  OTHER_CARE,
  speaksOfSeveral,
} from '../vocabulary';
import { factsIn, keysOf, type Piece } from './pieces';
import type { Subject } from './subjects';

/** What a clause is about when that is not exercise. None of its numbers is read. */
export type Aside = 'medicine' | 'care' | 'chore' | 'admin' | 'greeting';

const USES_SOMETHING = /^(use|put|keep|please|you can|remember to)\b/;
const BEGINS_OBJECT = /^(your|yourself|the|me|us)$/;
const SAYS_WHERE_OR_HOW =
  /^(against|over|under|off|onto|into|by|near|beside|behind|between|around|across|along|towards?|up|down|without|before|after|.+ing)$/;

function namesMedicine(words: string[]): boolean {
  return words.some((word, index) => isMedicineWord(word, words[index + 1] ?? ''));
}

/** With those inside quantities and cautions, such as the "mg" of "400mg". */
function allWords(pieces: Piece[], line: string): string[] {
  return pieces.flatMap(({ role, key, start, end }) =>
    role === 'word'
      ? [key]
      : (line
          .slice(start, end)
          .toLowerCase()
          .match(/[a-z]+/g) ?? []),
  );
}

/** Something else to do, whose frequency is no exercise's. */
function isChore(pieces: Piece[], { kind }: Subject): boolean {
  const frequencyAt = pieces.findIndex(({ facts }) => hasFrequency(facts));
  if (frequencyAt < 0) return false;
  const keys = keysOf(pieces.slice(0, frequencyAt));
  const [verb = '', next = ''] = keys.slice(keys.findIndex((key) => !LEAD_IN.has(key)));
  // "Log rolls" and "ring rows" are exercises.
  if (CHORE_VERBS.has(verb)) return kind !== 'exercise' || BEGINS_OBJECT.test(next);
  if (kind === 'exercise' || speaksOfSeveral(keys)) return false;
  if (keys.some((key) => CHORE_TOPICS.has(key))) return true;
  // Opening a line, an unknown verb may be an exercise: "Wiggle your toes every hour".
  const isMidLine = pieces[0]?.start !== 0;
  return isMidLine && kind === 'name' && BEGINS_OBJECT.test(next) && !SAYS_WHERE_OR_HOW.test(verb);
}

export function asideOf(pieces: Piece[], subject: Subject, line: string): Aside | null {
  const facts = factsIn(pieces);
  const [named, keys, words] = [keysOf(subject.name), keysOf(pieces), allWords(pieces, line)];
  // Nobody ices in sets of ten, but there is an exercise called "ice skaters".
  const isCare = OTHER_CARE.has(named[0] ?? keys[0] ?? '') && !(facts.sets && facts.reps);
  const isExercise = subject.kind === 'exercise' && hasAmount(facts) && !namesMedicine(named) && !isCare;
  if (isExercise || pieces[0]?.role === 'caution') return null;

  if (namesMedicine(words)) return 'medicine';
  const phrase = keys.join(' ');
  if (isCare || (USES_SOMETHING.test(phrase) && /\b(ice|heat|tens)\b/.test(phrase))) return 'care';
  if (!hasAmount(facts) && isChore(pieces, subject)) return 'chore';
  if (GREETINGS.has(keys[0] ?? '') || /^good (morning|afternoon|evening)/.test(words.join(' ')))
    return 'greeting';
  if (subject.kind === 'instruction' || subject.change || words.includes('exercises')) return null;
  return keys.some((key) => ADMIN_WORDS.has(key)) || /\b(see you|follow - up|dr)\b/.test(phrase)
    ? 'admin'
    : null;
}
