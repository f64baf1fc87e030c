import {
  addDays,
  byDate,
  includesDate,
  laterOf,
  type DateRange,
  type Formats,
  type LocalDate,
} from '@/core/time';
import { dayItApplies, lastDateOf, lastDayInUse, type ExercisePlan } from './plan';
import type { Load, Prescription } from './prescription';
import type { Program, ProgramPause } from './rows';
import { effortText, loadText, scheduleText, secondsText, SIDE_WORDS } from './wording';

export interface PrescriptionDifference {
  aspect: 'Amount' | 'Load' | 'Side' | 'Tempo' | 'Rest' | 'How often' | 'Note';
  before: string | null;
  after: string | null;
}

export interface PlanChange {
  date: LocalDate;
  kind: 'started' | 'added' | 'changed' | 'ended' | 'paused' | 'resumed' | 'archived' | 'restored';
  programId: string;
  /** Null when the whole program changed. */
  exerciseId: string | null;
  /** "Leg press 30 to 40 kg" */
  text: string;
}

function aspectsOf(
  prescription: Prescription,
  formats: Formats,
): [PrescriptionDifference['aspect'], string | null][] {
  const { load, side, tempo, restSec, schedule, note } = prescription;
  return [
    ['Amount', effortText(prescription) || null],
    ['Load', load && loadText(load)],
    ['Side', side && SIDE_WORDS[side]],
    ['Tempo', tempo],
    ['Rest', restSec && secondsText(restSec)],
    ['How often', scheduleText(schedule, formats)],
    ['Note', note],
  ];
}

/** The before-and-after list of an update. */
export function prescriptionDifferences(
  before: Prescription,
  after: Prescription,
  formats: Formats,
): PrescriptionDifference[] {
  const afterwards = aspectsOf(after, formats);
  return aspectsOf(before, formats)
    .map(([aspect, text], index) => ({ aspect, before: text, after: afterwards[index]?.[1] ?? null }))
    .filter((difference) => difference.before !== difference.after);
}

function inSentence(scheduleWords: string, formats: Formats): string {
  const startsWithWeekday = formats.weekdays.some((day) => scheduleWords.startsWith(formats.weekday(day)));
  return startsWithWeekday ? scheduleWords : scheduleWords.charAt(0).toLowerCase() + scheduleWords.slice(1);
}

function differenceText({ aspect, before, after }: PrescriptionDifference, formats: Formats): string {
  const subject = aspect.toLowerCase();
  if (aspect === 'Note') return 'note changed';
  if (before === null) return `${subject} now ${after}`;
  if (after === null) return `${subject} ${before} removed`;
  if (aspect === 'How often') return `${inSentence(before, formats)} to ${inSentence(after, formats)}`;
  if (aspect === 'Amount') return `${before} to ${after}`;
  if (aspect !== 'Load') return `${subject} ${before} to ${after}`;
  const unit = / (kg|lb)$/.exec(after)?.[0];
  return `${unit && before.endsWith(unit) ? before.slice(0, -unit.length) : before} to ${after}`;
}

function exerciseChanges(plan: ExercisePlan, range: DateRange, formats: Formats): PlanChange[] {
  const { program, exercise, versions } = plan;
  const change = (date: LocalDate, kind: PlanChange['kind'], words: string): PlanChange => ({
    date,
    kind,
    programId: program.id,
    exerciseId: exercise.id,
    text: `${exercise.name} ${words}`,
  });
  const lastDate = lastDateOf(plan);
  const changes = versions.flatMap(({ effectiveFrom, prescription }, index) => {
    const before = versions[index - 1];
    const date = dayItApplies(plan, effectiveFrom);
    if (!before || !date || !includesDate(range, date) || (lastDate !== null && date > lastDate)) return [];
    const differences = prescriptionDifferences(before.prescription, prescription, formats);
    const words = differences.map((difference) => differenceText(difference, formats)).join('; ');
    return words ? [change(date, 'changed', words)] : [];
  });
  if (exercise.from > program.startDate) changes.push(change(exercise.from, 'added', 'added'));
  if (exercise.until && (program.endDate === null || exercise.until < program.endDate)) {
    changes.push(change(addDays(exercise.until, 1), 'ended', 'ended'));
  }
  return changes;
}

function programChanges({ id, name, startDate, endDate }: Program): PlanChange[] {
  const whole = { programId: id, exerciseId: null };
  const started: PlanChange = { ...whole, date: startDate, kind: 'started', text: `${name} started` };
  return endDate
    ? [started, { ...whole, date: addDays(endDate, 1), kind: 'ended', text: `${name} ended` }]
    : [started];
}

function outsideArchive(plan: ExercisePlan, changes: PlanChange[]): PlanChange[] {
  return changes.flatMap((change) => {
    const date = dayItApplies(plan, change.date);
    return date ? [{ ...change, date }] : [];
  });
}

function pauseChanges(pause: ProgramPause, plan: ExercisePlan): PlanChange[] {
  const { program, exercise } = plan;
  const { programId, exerciseId, from, until } = pause;
  const name = exerciseId === null ? program.name : exercise.name;
  const change = (date: LocalDate, kind: PlanChange['kind']): PlanChange => ({
    date,
    kind,
    programId,
    exerciseId,
    text: `${name} ${kind}`,
  });
  const [stop, restart] =
    pause.kind === 'pause' ? (['paused', 'resumed'] as const) : (['archived', 'restored'] as const);
  const changes = until ? [change(from, stop), change(addDays(until, 1), restart)] : [change(from, stop)];
  if (pause.kind === 'archive') return changes;
  const lastDate = exerciseId === null ? program.endDate : lastDateOf(plan);
  return outsideArchive(plan, changes).filter(({ date }) => lastDate === null || date <= lastDate);
}

/** Oldest first, each dated on the first day that it applies to. */
export function planChanges(
  plans: readonly ExercisePlan[],
  range: DateRange,
  formats: Formats,
): PlanChange[] {
  const programs = new Map(plans.map((plan) => [plan.program.id, plan]));
  const pauses = new Map(
    plans.flatMap((plan) => plan.pauses.map((pause) => [pause.id, pauseChanges(pause, plan)])),
  );
  return [
    ...[...programs.values()].flatMap((plan) => outsideArchive(plan, programChanges(plan.program))),
    ...plans.flatMap((plan) => outsideArchive(plan, exerciseChanges(plan, range, formats))),
    ...[...pauses.values()].flat(),
  ]
    .filter(({ date }) => includesDate(range, date))
    .sort(byDate);
}

export interface LoadStep {
  from: LocalDate;
  /** Null where the load was taken away. */
  load: Load | null;
  side: Prescription['side'];
}

/** The load in force at the start of the range and each change to it. Empty if there never was one. */
export function loadOverTime(plan: ExercisePlan, range: DateRange): LoadStep[] {
  const steps: LoadStep[] = [];
  const lastDate = lastDayInUse(plan, range.to);
  for (const {
    effectiveFrom,
    prescription: { load, side },
  } of plan.versions) {
    const from = dayItApplies(plan, laterOf(effectiveFrom, range.from));
    if (!from || from > lastDate) break;
    if (steps.at(-1)?.from === from) steps.pop();
    const before = steps.at(-1);
    const isSame =
      before && before.side === side && (before.load && loadText(before.load)) === (load && loadText(load));
    if (!isSame && (before || load)) steps.push({ from, load, side });
  }
  return steps;
}
