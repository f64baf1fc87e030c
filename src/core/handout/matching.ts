import { lastDateOf, versionOn, type ExercisePlan, type Side } from '@/core/exercises';
import type { LocalDate } from '@/core/time';
import type { Handout } from './read';
import { nameKey } from './vocabulary';

export interface Mention {
  name: string;
  side?: Side;
}

export function currentPlans(plans: readonly ExercisePlan[], date: LocalDate): ExercisePlan[] {
  return plans.filter((plan) => (lastDateOf(plan) ?? date) >= date);
}

/** "Bridges" is "Bridge". A program may hold it once for each side. */
export function planNamed(
  { name, side }: Mention,
  plans: ExercisePlan[],
  date: LocalDate,
): ExercisePlan | null {
  const key = nameKey(name);
  const named = plans.filter(({ exercise }) => nameKey(exercise.name) === key);
  const onSide = named.filter((plan) => versionOn(plan, date).prescription.side === side);
  const candidates = onSide.length > 0 ? onSide : named;
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}

/** A message says "the clams" for "Clamshells with band". That is a match only if nothing else fits as well. */
export function planResembling({ name }: Mention, plans: ExercisePlan[]): ExercisePlan | null {
  const key = nameKey(name);
  const candidates = plans.filter(({ exercise }) => nameKey(exercise.name).includes(key));
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}

/** The program that a text which speaks of changes is about, or null for a text that stands alone. */
export function likeliestProgram({ exercises, ended }: Handout, plans: ExercisePlan[]): string | null {
  const changes = exercises.filter(({ change }) => change !== null);
  if (changes.length + ended.length === 0) return null;
  const mentioned = [...ended, ...changes.filter(({ change }) => change === 'update')];
  const programIds = new Set(plans.map(({ program }) => program.id));
  if (programIds.size === 1) return [...programIds][0] ?? null;
  return mentioned.map((mention) => planResembling(mention, plans)).find(Boolean)?.program.id ?? null;
}
