import { deepEqual } from 'fast-equals';
import * as v from 'valibot';
import { compareChanges, originalChangeId, type Change } from './change';

export type Fields = Record<string, unknown>;

/** How the rows of one table merge. */
export interface RowRules {
  /** Every field but `id`. */
  fields: Record<string, v.GenericSchema>;
  /** The fields that may not be null. */
  required: string[];
  /** Groups that only make sense together: an edit of one field writes its whole group. */
  together: string[][];
  /** Fields whose losing value is kept and offered when two devices wrote at once. */
  keepRivals: string[];
}

export interface FoldedRow {
  /** The row exists: it is not deleted, and every required field has arrived. */
  live: boolean;
  /** The value that shows for each field that was ever written. */
  values: Fields;
  /** The change that each of those values, and `deleted`, came from. */
  sources: Record<string, Change>;
}

/**
 * Newest first, without the deletes that another device's later edit overruled. Such a row comes back whole: with the
 * delete's blanks, a week's course of tablets would have no last day. Only a row that was made again keeps them.
 */
function changesInForce(history: readonly Change[], { required }: RowRules): Change[] {
  let isOverruled = false;
  let isMadeAgain = false;
  return [...history]
    .sort((a, b) => compareChanges(b, a))
    .filter(({ fields }) => {
      if (fields.deleted === true) return !isOverruled || isMadeAgain;
      isOverruled ||= fields.deleted === false;
      isMadeAgain ||= required.every((field) => field in fields);
      return true;
    });
}

/** Per field, the highest change shows. A value that the field's rule refuses is passed over. */
export function foldRow(history: readonly Change[], rules: RowRules): FoldedRow {
  const values: Fields = {};
  const sources: Record<string, Change> = {};
  const newestFirst = history.length > 1 ? changesInForce(history, rules) : history;
  for (const change of newestFirst) {
    if (!sources.deleted && typeof change.fields.deleted === 'boolean') sources.deleted = change;
    for (const field in rules.fields) {
      if (field in sources || !(field in change.fields)) continue;
      const parsed = v.safeParse(rules.fields[field] as v.GenericSchema, change.fields[field]);
      if (!parsed.success) continue;
      values[field] = parsed.output;
      sources[field] = change;
    }
  }
  const live = sources.deleted?.fields.deleted === false && rules.required.every((field) => field in values);
  return { live, values, sources };
}

/** Only a recorded delete counts. A row may also be missing because it is late, or from a newer version. */
export function isDeleted({ sources }: FoldedRow): boolean {
  return sources.deleted?.fields.deleted === true;
}

/** The original ids of the changes that some write of a field has seen and overwritten. */
export function replacedIn(history: readonly Change[], field: string): Set<string> {
  const writes = history.filter((change) => field in change.fields);
  return new Set(writes.flatMap((change) => change.replaces.map(originalChangeId)));
}

/** The writes of a field that no later write has seen. More than one means that devices wrote at once. */
export function headsOf(history: readonly Change[], field: string): Change[] {
  const replaced = replacedIn(history, field);
  return history.filter((change) => field in change.fields && !replaced.has(originalChangeId(change.id)));
}

/** What other devices wrote in a field at the same time as the value that shows. */
export function rivalsOf(
  history: readonly Change[],
  field: string,
  rules: RowRules,
  shown: unknown,
): unknown[] {
  const rivals: unknown[] = [];
  for (const head of headsOf(history, field).sort(compareChanges)) {
    const parsed = v.safeParse(rules.fields[field] ?? v.never(), head.fields[field]);
    if (!parsed.success || parsed.output === null) continue;
    if (![shown, ...rivals].some((value) => deepEqual(value, parsed.output))) rivals.push(parsed.output);
  }
  return rivals;
}
