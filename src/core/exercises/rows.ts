import * as v from 'valibot';
import { IdSchema, optionalText, requiredText, ScoreSchema } from '@/core/fields';
import { LocalDateSchema, type LocalDate } from '@/core/time';
import { wholeNumberUpTo } from './amount';
import { PrescriptionSchema } from './prescription';
import { MAX_ROUNDS } from './schedule';

export const SOURCE_TEXT_LIMIT = 20_000;

export const ProgramSchema = v.object({
  id: IdSchema,
  name: requiredText('Give the program a name.'),
  prescribedBy: optionalText(),
  conditionId: v.nullable(IdSchema),
  startDate: LocalDateSchema,
  endDate: v.nullable(LocalDateSchema),
  /** Set when counting begins later than the start date. */
  trackFrom: v.nullable(LocalDateSchema),
  remindersOn: v.boolean(),
  /** The pasted handouts and messages, newest first. */
  sourceText: optionalText(SOURCE_TEXT_LIMIT),
});
export type Program = v.InferOutput<typeof ProgramSchema>;

const VideoLinkSchema = v.pipe(
  optionalText(2000),
  v.check(
    (link) => link === null || /^https?:\/\/[^\s/]+\S*$/i.test(link),
    'Use a web address that starts with https://',
  ),
);

/** Its photo is an attachment that the exercise owns. */
export const ExerciseSchema = v.object({
  id: IdSchema,
  programId: IdSchema,
  name: requiredText('Give the exercise a name.'),
  position: v.number(),
  from: LocalDateSchema,
  /** The last day on which it is owed. */
  until: v.nullable(LocalDateSchema),
  videoLink: VideoLinkSchema,
});
export type Exercise = v.InferOutput<typeof ExerciseSchema>;

/** A version ends where the next begins. */
export const ExerciseVersionSchema = v.object({
  id: IdSchema,
  exerciseId: IdSchema,
  effectiveFrom: LocalDateSchema,
  /** The day from which "every N days" and a weekly target's weeks are counted. */
  anchor: LocalDateSchema,
  prescription: PrescriptionSchema,
});
export type ExerciseVersion = v.InferOutput<typeof ExerciseVersionSchema>;

/** Days on which nothing is owed. A program is archived while it has an archive pause with no end. */
export const ProgramPauseSchema = v.object({
  id: IdSchema,
  programId: IdSchema,
  /** Null pauses the whole program. */
  exerciseId: v.nullable(IdSchema),
  kind: v.picklist(['pause', 'archive']),
  from: LocalDateSchema,
  until: v.nullable(LocalDateSchema),
  reason: optionalText(),
});
export type ProgramPause = v.InferOutput<typeof ProgramPauseSchema>;

export const SESSION_RESULTS = ['done', 'partial', 'skipped'] as const;
export type SessionResult = (typeof SESSION_RESULTS)[number];

export const SESSION_REASONS = ['pain', 'tired', 'noTime', 'unwell', 'toldToRest', 'other'] as const;
export type SessionReason = (typeof SESSION_REASONS)[number];

export const SessionEntrySchema = v.object({
  id: IdSchema,
  exerciseId: IdSchema,
  /** The day on which it was scheduled, or for an extra the day it was done. */
  date: LocalDateSchema,
  /** From 1. Null for an extra or as-needed session. */
  round: v.nullable(wholeNumberUpTo(MAX_ROUNDS)),
  /** Another day of the same week, on which it is shown and counted instead. */
  movedTo: v.nullable(LocalDateSchema),
  /** Null while a moved session waits for its day. */
  result: v.nullable(v.picklist(SESSION_RESULTS)),
  painDuring: v.nullable(ScoreSchema),
  reason: v.nullable(v.picklist(SESSION_REASONS)),
  /** The version it was logged under, which an update later that day does not replace. */
  versionFrom: v.nullable(LocalDateSchema),
  /** A day has one version. If that was replaced after this was logged, this is what it said. */
  doneWith: v.nullable(PrescriptionSchema),
});
export type SessionEntry = v.InferOutput<typeof SessionEntrySchema>;

export type SessionAnswer = Pick<SessionEntry, 'painDuring' | 'reason'> & { result: SessionResult };
export const AS_PRESCRIBED: SessionAnswer = { result: 'done', painDuring: null, reason: null };

export function exerciseVersionId(exerciseId: string, effectiveFrom: LocalDate): string {
  return `${exerciseId}/${effectiveFrom}`;
}

export function sessionEntryId(exerciseId: string, date: LocalDate, round: number): string {
  return `${exerciseId}/${date}/${round}`;
}
