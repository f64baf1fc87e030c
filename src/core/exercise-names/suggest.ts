import { searchForm } from '../wording';
import { COMMON_EXERCISE_NAMES } from './common-names';

function wordsOf(name: string): string[] {
  return searchForm(name.replace(/['’]/g, ''))
    .split(/[\s\-/,()]+/)
    .filter(Boolean);
}

/**
 * Names in which every typed word starts a word, so "leg rai" finds "Straight leg raises".
 * The person's earlier names come first, and within each list those that start as typed.
 */
export function suggestExerciseNames(
  prefix: string,
  earlierNames: readonly string[],
  limit: number,
): string[] {
  const typed = wordsOf(prefix);
  if (typed.length === 0) return [];

  const startsAsTyped = (name: string): boolean => wordsOf(name).join('').startsWith(typed.join(''));
  const hasTypedWords = (name: string): boolean => {
    const words = wordsOf(name);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  };

  const suggestions = new Map<string, string>();
  for (const names of [earlierNames, COMMON_EXERCISE_NAMES]) {
    for (const name of [...names.filter(startsAsTyped), ...names.filter(hasTypedWords)]) {
      const key = wordsOf(name).join('');
      if (!suggestions.has(key)) suggestions.set(key, name);
    }
  }
  return [...suggestions.values()].slice(0, limit);
}
