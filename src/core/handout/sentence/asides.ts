import { hasAmount } from '../facts';
import { ADMIN_WORDS, GREETINGS, isMedicineWord, OTHER_CARE } from '../vocabulary';
import { factsIn, keysOf, type Piece } from './pieces';
import type { Subject } from './subjects';

/** What a clause is about when that is not exercise. None of its numbers is read. */
export type Aside = 'medicine' | 'care' | 'admin' | 'greeting';

const USES_SOMETHING = /^(use|put|keep|please|you can|remember to)\b/;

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
  if (GREETINGS.has(keys[0] ?? '') || /^good (morning|afternoon|evening)/.test(words.join(' ')))
    return 'greeting';
  if (subject.kind === 'instruction' || subject.change || words.includes('exercises')) return null;
  return keys.some((key) => ADMIN_WORDS.has(key)) || /\b(see you|follow - up|dr)\b/.test(phrase)
    ? 'admin'
    : null;
}
