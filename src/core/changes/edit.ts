import { deepEqual } from 'fast-equals';
import * as v from 'valibot';
import { Refusal } from '../wording';
import type { Change } from './change';
import { headsOf, isDeleted, type Fields, type FoldedRow, type RowRules } from './fold';

export function checkedValue(field: string, value: unknown, rules: RowRules): unknown {
  const parsed = v.safeParse(rules.fields[field] ?? v.never(), value);
  if (!parsed.success) throw new Refusal(`${parsed.issues[0].message} (${field})`);
  return parsed.output;
}

/** The fields that saving `patch` must write, or null when it changes nothing. */
export function fieldsToSave(row: FoldedRow, patch: Fields, rules: RowRules): Fields | null {
  const fields: Fields = {};
  for (const field in rules.fields) {
    const given = patch[field];
    if (given === undefined && (row.live || !rules.required.includes(field))) continue;
    if (given === undefined && isDeleted(row))
      throw new Refusal('This entry has since been deleted. Add it again as a new one.');
    const value = checkedValue(field, given, rules);
    if (!deepEqual(value, row.values[field] ?? null) || (!row.live && value !== null)) fields[field] = value;
  }
  if (row.live && Object.keys(fields).length === 0) return null;
  for (const group of rules.together.filter((members) => members.some((field) => field in fields))) {
    for (const field of group) if (!(field in fields)) fields[field] = row.values[field] ?? null;
  }
  return { ...fields, deleted: false };
}

/** A delete blanks every field that this device has seen, known to this version or not, so a row made again starts clean. */
export function fieldsToDelete(history: readonly Change[]): Fields {
  const seen = history.flatMap((change) => Object.keys(change.fields));
  return { ...Object.fromEntries(seen.map((field) => [field, null])), deleted: true };
}

/** Places a new write after all that the row has seen, however far ahead another device's clock ran. */
export function placeAfter(
  history: readonly Change[],
  row: FoldedRow,
  fields: Fields,
  now: number,
): Pick<Change, 'stamp' | 'replaces'> {
  if (history.length === 0) return { stamp: now, replaces: [] };
  // A row whose first change is still on its way showed nothing, so the writer has seen none of its values.
  const wasUnseen = !row.live && row.sources.deleted?.fields.deleted === false;
  const overwritten = wasUnseen ? [] : Object.keys(fields).flatMap((field) => headsOf(history, field));
  return {
    stamp: history.reduce((stamp, change) => Math.max(stamp, change.stamp + 1), now),
    replaces: [...new Set(overwritten.map((change) => change.id))],
  };
}
