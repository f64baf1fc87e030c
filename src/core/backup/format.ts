import * as v from 'valibot';
import { IdSchema } from '../fields';
import type { HealthDay } from '../health';
import type { Instant } from '../time';

export const BACKUP_FORMAT = 'injury-recovery-tracker';
export const BACKUP_VERSION = 1;
export const BACKUP_JSON_NAME = 'recovery-tracker.json';
/** A backup is made and read in memory. */
export const BACKUP_LIMIT_BYTES = 1024 ** 3;
export const BACKUP_JSON_LIMIT_BYTES = 200 * 1024 ** 2;

const editStamp = { changeId: IdSchema, updatedAt: v.pipe(v.number(), v.safeInteger(), v.minValue(0)) };

/** A row's fields, beside what a merge needs to know about them. */
export const BackupRowSchema = v.looseObject({
  id: IdSchema,
  deleted: v.boolean(),
  ...editStamp,
  /** The fields that were last written before `updatedAt`, and when. */
  earlierEdits: v.optional(v.array(v.object({ ...editStamp, fields: v.array(v.string()) }))),
  /** Values that another device wrote at the same time, and that the person has not chosen between. */
  rivalEdits: v.optional(v.array(v.object({ ...editStamp, values: v.record(v.string(), v.unknown()) }))),
  /** By field, the ids of the edits that were overwritten knowingly, and so are no rivals wherever they turn up. */
  replacedEdits: v.optional(v.record(v.string(), v.array(IdSchema))),
});
export type BackupRow = v.InferOutput<typeof BackupRowSchema>;

export interface Backup {
  exportedAt: Instant;
  tables: Record<string, BackupRow[]>;
  healthDays: HealthDay[];
}

export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
