import type { Amount } from '@/core/exercises';
import { WEEKDAYS } from '@/core/time';
import {
  frequencyIn,
  hasClearFrequency,
  hasReps,
  LONGEST_HOLD,
  withDefaults,
  without,
  type Facts,
} from '../facts';
import { joinNotes } from '../sentence/notes';
import type { Entry } from './entry';
import type { Statement } from '../sentence/statements';
import { tokensOf } from '../text/tokens';
import { HELD_STILL, nameKey } from '../vocabulary';

export interface Stage {
  facts: Facts;
  note: string;
}

export interface HandoutExercise {
  name: string;
  /** Set where the text itself says "add" or "take it up to". */
  change: 'add' | 'update' | null;
  /** One, unless the text gives different weeks their own doses. */
  stages: [Stage, ...Stage[]];
  /** The words that it was read from. */
  written: string;
}

const MOST_STAGES = 26;

/** A stretch or a plank is held, and so is a rep; a walk or a swing lasts. */
function isHold(name: string, seconds: Amount, facts: Facts): boolean {
  const keys = tokensOf(name).map(({ key }) => key);
  const isStill =
    keys.some((key) => HELD_STILL.has(key)) &&
    !keys.some((key) => /^(walk.*|bike|march.*|jump.*|to)$/.test(key));
  return (
    seconds.min <= LONGEST_HOLD && (isStill || (hasReps(facts) && seconds.min < 60) || !!facts.bareTimes)
  );
}

/** Gives each bare number its meaning, now that the name and the rest of the dose are known. */
function settled(name: string, stated: Facts): Facts {
  const { count, seconds, daysOff } = stated;
  const facts = without(stated, 'count', 'seconds', 'daysOff');
  const isEveryDay = hasClearFrequency(facts) && !facts.timesPerWeek && !facts.everyDays && !facts.asNeeded;
  const weekdays = (facts.weekdays ?? WEEKDAYS).filter((day) => !daysOff?.includes(day));
  if (daysOff && isEveryDay && weekdays.length > 0) facts.weekdays = weekdays;
  if (count && !hasReps(facts)) facts.reps = count;
  if (seconds && !facts.holdSec && isHold(name, seconds, facts)) facts.holdSec = seconds;
  else if (seconds && !facts.intervals && (!facts.holdSec || seconds.min >= 60))
    facts.durationSec ??= seconds;
  return facts;
}

function writtenOf(statements: Statement[]): string {
  return statements
    .map(({ text, startsLine }, index) => (index === 0 ? '' : startsLine ? '\n' : ' ') + text)
    .join('');
}

function exercisesOfEntry({ opening, facts, lent, notes, stages, statements }: Entry): HandoutExercise[] {
  const variants = opening.variants.length > 0 ? opening.variants : [{ qualifier: '', facts: {} }];
  const written = writtenOf(statements);
  const spans = facts.weeks && stages.length > 0 ? [undefined, ...stages] : stages;
  return variants.map((variant) => {
    const name = variant.qualifier ? `${opening.name}, ${variant.qualifier}` : opening.name;
    const stageOf = (stage: Entry['stages'][number] = { facts: {}, notes: [] }): Stage => ({
      facts: settled(name, withDefaults(withDefaults(stage.facts, { ...facts, ...variant.facts }), lent)),
      note: joinNotes([...notes, ...stage.notes]),
    });
    const change = opening.change === 'end' ? null : opening.change;
    return {
      name,
      change,
      written,
      stages: [stageOf(spans[0]), ...spans.slice(1, MOST_STAGES).map(stageOf)],
    };
  });
}

/** The same exercise under "Monday" and "Friday", or under two spans of weeks, is one exercise. */
function absorbs(earlier: HandoutExercise, later: HandoutExercise): boolean {
  const [before, [after]] = [earlier.stages.at(-1) ?? earlier.stages[0], later.stages];
  const [a, b] = [before.facts, after.facts];
  if (b.weeks && (a.weeks?.first ?? 1) < b.weeks.first) {
    if (!a.weeks) after.facts = withDefaults(b, frequencyIn(a));
    earlier.stages.push(...later.stages);
    return true;
  }
  const areAlikeBut = (key: keyof Facts): boolean =>
    before.note === after.note && JSON.stringify(without(a, key)) === JSON.stringify(without(b, key));
  if (a.weekdays && b.weekdays && areAlikeBut('weekdays')) {
    a.weekdays = WEEKDAYS.filter((day) => a.weekdays?.includes(day) || b.weekdays?.includes(day));
    return true;
  }
  const isNewRound = b.namedRounds?.every(
    ({ name, time }) => !a.namedRounds?.some((round) => round.name === name && round.time === time),
  );
  if (
    !a.namedRounds ||
    !b.namedRounds ||
    !isNewRound ||
    a.namedRounds.length > 12 ||
    !areAlikeBut('namedRounds')
  )
    return false;
  a.namedRounds = [...a.namedRounds, ...b.namedRounds];
  return true;
}

export function exercisesOf(entries: readonly Entry[]): HandoutExercise[] {
  const exercises: HandoutExercise[] = [];
  const byName = new Map<string, HandoutExercise>();
  for (const exercise of entries.flatMap(exercisesOfEntry)) {
    const key = nameKey(exercise.name);
    const earlier = byName.get(key);
    if (earlier && absorbs(earlier, exercise)) earlier.written += `\n${exercise.written}`;
    else {
      exercises.push(exercise);
      byName.set(key, exercise);
    }
  }
  // A sheet headed "Week 3" and nothing else is simply this week's sheet.
  const spans = new Set(
    exercises.flatMap(({ stages }) => stages.map(({ facts }) => JSON.stringify(facts.weeks))),
  );
  if (spans.size === 1) for (const { stages } of exercises) delete stages[0].facts.weeks;
  return exercises;
}
