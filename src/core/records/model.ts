import * as v from 'valibot';
import { IdSchema, NOTE_LIMIT, optionalText, requiredText } from '../fields';
import { InstantSchema, LocalDateSchema, WallTimeSchema, ZoneSchema } from '../time';

export const RECORD_KINDS = ['appointment', 'test', 'imaging'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const RECORD_KIND_NAMES: Record<RecordKind, { one: string; many: string }> = {
  appointment: { one: 'Appointment', many: 'Appointments' },
  test: { one: 'Test', many: 'Tests' },
  imaging: { one: 'Imaging', many: 'Imaging' },
};

export const RECORD_NOTES_LIMIT = 5000;

/** An appointment, a test or an imaging study. Its date and time are those on the wall in its own zone. */
export const CareRecordSchema = v.object({
  id: IdSchema,
  kind: v.picklist(RECORD_KINDS),
  title: requiredText('Enter a title.'),
  date: LocalDateSchema,
  /** Unknown for many old tests and scans. */
  time: v.nullable(WallTimeSchema),
  zone: ZoneSchema,
  /** The instant of `date` and `time` in `zone`; without a time, the start of that day. */
  at: InstantSchema,
  place: optionalText(),
  notes: optionalText(RECORD_NOTES_LIMIT),
  /** Minutes before `at`. Only a record with a time has one. */
  reminderMin: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0))),
});
export type CareRecord = v.InferOutput<typeof CareRecordSchema>;

/** Something to ask at the next appointment. It is open until `askedOn` is set. */
export const QuestionSchema = v.object({
  id: IdSchema,
  text: requiredText('Enter your question.', 300),
  addedAt: InstantSchema,
  askedOn: v.nullable(LocalDateSchema),
  answer: optionalText(NOTE_LIMIT),
});
export type Question = v.InferOutput<typeof QuestionSchema>;

const ATTACHMENT_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'application/pdf'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

/** A file that belongs to a record or an exercise. */
export const AttachmentSchema = v.object({
  id: IdSchema,
  ownerId: IdSchema,
  name: requiredText('The file needs a name.', 255),
  mime: v.picklist(ATTACHMENT_TYPES),
  bytes: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** The SHA-256 of the content, which is also the stored file's name. */
  hash: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  addedAt: InstantSchema,
});
export type Attachment = v.InferOutput<typeof AttachmentSchema>;

export const ATTACHMENT_FOLDER = 'attachments';

export function attachmentPath(hash: string): string {
  return `${ATTACHMENT_FOLDER}/${hash}`;
}
