import { readFileSync } from 'node:fs';
import { loadText } from '@/core/exercises';
import { countsInWeeks, questionsAbout, readHandout, WEEKS_PROMPT, type Stage } from '@/core/handout';
import { Refusal } from '@/core/wording';

/** Only what the text states: no default stands in for a value that it lacks. */
function fieldsOf({ facts, note }: Stage): Record<string, unknown> {
  const ranges = Object.fromEntries(
    (['sets', 'reps', 'holdSec', 'durationSec', 'restSec', 'timesPerDay', 'timesPerWeek'] as const).flatMap(
      (key) => [
        [key, facts[key]?.min ?? null],
        [`${key}Max`, facts[key]?.max ?? null],
      ],
    ),
  );
  const isOnceDaily = facts.daily && !facts.everyMinutes && !facts.unclearFrequency;
  return {
    ...ranges,
    sets: ranges.sets ?? facts.repsBySet?.length ?? null,
    timesPerDay: ranges.timesPerDay ?? facts.namedRounds?.length ?? (isOnceDaily ? 1 : null),
    days: facts.weekdays ?? null,
    everyDays: facts.everyDays ?? null,
    everyMinutes: facts.everyMinutes ?? null,
    rounds: facts.namedRounds?.map(({ name, time }) => name ?? time) ?? null,
    asNeeded: facts.asNeeded ?? false,
    maxPerDay: facts.maxPerDay ?? null,
    repsBySet: facts.repsBySet ?? null,
    intervals: facts.intervals ?? null,
    holdUnitAssumed: facts.holdUnitAssumed ?? false,
    tempo: facts.tempo ?? null,
    side: facts.side ?? null,
    perDirection: facts.perDirection ?? false,
    load: facts.load ? loadText(facts.load) : null,
    lengthInDays: facts.lengthInDays ?? null,
    weeks: facts.weeks ?? null,
    note: note || null,
  };
}

function textIn(path: string): string {
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('This file is not UTF-8 text. Save it as plain text with the encoding UTF-8.');
  }
}

/** What the paste screen would find in a text, before any question is answered. */
export function inspectHandoutFile(path: string): object {
  const { exercises, ended, unread } = readHandout(textIn(path));
  const questions = exercises.flatMap((exercise) =>
    questionsAbout(exercise, exercise.change === 'update').map(({ prompt, choices }) => ({
      exercise: exercise.name,
      question: prompt,
      choices: choices.map(({ label }) => label),
    })),
  );
  const aboutWeeks = {
    exercise: null,
    question: WEEKS_PROMPT,
    choices: ['Today', 'On another day, such as that of the surgery'],
  };
  return {
    exercises: exercises.map(({ name, change, stages: [first, ...later] }) => ({
      name,
      ...fieldsOf(first),
      change,
      laterStages: later.map(fieldsOf),
    })),
    ended: ended.map(({ name }) => name),
    questions: countsInWeeks(exercises) ? [...questions, aboutWeeks] : questions,
    unread,
  };
}
