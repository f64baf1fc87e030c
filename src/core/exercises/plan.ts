import type { Attachment } from '@/core/records';
import { addDays, eachDate, earlierOf, laterOf, type DateRange, type LocalDate } from '@/core/time';
import type { Prescription } from './prescription';
import {
  exerciseVersionId,
  type Exercise,
  type ExerciseVersion,
  type Program,
  type ProgramPause,
} from './rows';
import { keepsRhythm } from './schedule';

/** An exercise with all that decides when it is owed. */
export interface ExercisePlan {
  program: Program;
  exercise: Exercise;
  /** Oldest first. */
  versions: [ExerciseVersion, ...ExerciseVersion[]];
  /** Its own pauses and those of its whole program. */
  pauses: ProgramPause[];
}

export interface DatedPrescription {
  effectiveFrom: LocalDate;
  prescription: Prescription;
}

/** A stored file that is attached once its exercise is saved. */
export type DraftPhoto = Pick<Attachment, 'name' | 'mime' | 'bytes' | 'hash'>;

/** What the exercise form edits. */
export interface ExerciseValue {
  name: string;
  videoLink: string | null;
  prescription: Prescription;
  photos?: DraftPhoto[];
}

/** An exercise before it is stored. It starts with its first version. */
export interface ExerciseDraft {
  name: string;
  videoLink: string | null;
  until: LocalDate | null;
  versions: DatedPrescription[];
  photos?: DraftPhoto[];
}

export type ProgramStatus = 'upcoming' | 'active' | 'paused' | 'ended' | 'archived';

/** The version in force, or before the exercise starts its first. */
export function versionOn({ versions }: Pick<ExercisePlan, 'versions'>, date: LocalDate): ExerciseVersion {
  return versions.findLast((version) => version.effectiveFrom <= date) ?? versions[0];
}

export function firstDateOf({ program, exercise }: ExercisePlan): LocalDate {
  return laterOf(laterOf(program.startDate, program.trackFrom ?? program.startDate), exercise.from);
}

export function lastDateOf({ program, exercise }: ExercisePlan): LocalDate | null {
  return program.endDate && exercise.until
    ? earlierOf(program.endDate, exercise.until)
    : (program.endDate ?? exercise.until);
}

export function coversDate({ from, until }: Pick<ProgramPause, 'from' | 'until'>, date: LocalDate): boolean {
  return from <= date && (until === null || date <= until);
}

function archiveOn({ pauses }: Pick<ExercisePlan, 'pauses'>, date: LocalDate): ProgramPause | undefined {
  return pauses.find((pause) => pause.kind === 'archive' && coversDate(pause, date));
}

/** What is planned for a day in the archive happens when the program is restored. Null if that day has not come. */
export function dayItApplies(plan: ExercisePlan, date: LocalDate): LocalDate | null {
  const archive = archiveOn(plan, date);
  return archive ? archive.until && dayItApplies(plan, addDays(archive.until, 1)) : date;
}

/** The last day, up to the date, on which the exercise was neither ended nor archived. */
export function lastDayInUse(plan: ExercisePlan, date: LocalDate): LocalDate {
  const day = earlierOf(lastDateOf(plan) ?? date, date);
  const archive = archiveOn(plan, day);
  return archive ? lastDayInUse(plan, addDays(archive.from, -1)) : day;
}

export function daysPaused(pauses: ProgramPause[], range: DateRange): number {
  return eachDate(range).filter((date) => pauses.some((pause) => coversDate(pause, date))).length;
}

export function programStatusOn(program: Program, pauses: ProgramPause[], date: LocalDate): ProgramStatus {
  const current = pauses.filter((pause) => pause.exerciseId === null && coversDate(pause, date));
  if (current.some((pause) => pause.kind === 'archive')) return 'archived';
  if (date < program.startDate) return 'upcoming';
  if (program.endDate !== null && program.endDate < date) return 'ended';
  return current.length > 0 ? 'paused' : 'active';
}

/** Version rows, oldest first. Each keeps the anchor of the one before while the rhythm is the same. */
export function versionsOf(exerciseId: string, prescriptions: DatedPrescription[]): ExerciseVersion[] {
  const versions: ExerciseVersion[] = [];
  const byDate = new Map(prescriptions.map((dated) => [dated.effectiveFrom, dated.prescription]));
  for (const [effectiveFrom, prescription] of [...byDate].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const before = versions.at(-1);
    const carriesOn = before && keepsRhythm(before.prescription.schedule.days, prescription.schedule.days);
    versions.push({
      id: exerciseVersionId(exerciseId, effectiveFrom),
      exerciseId,
      effectiveFrom,
      anchor: carriesOn ? before.anchor : effectiveFrom,
      prescription,
    });
  }
  return versions;
}
