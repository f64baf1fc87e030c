import * as v from 'valibot';
import { IdSchema } from '../fields';

/** One save of one row. Changes are never edited, so devices can exchange them in any order. */
export const ChangeSchema = v.object({
  id: IdSchema,
  table: IdSchema,
  rowId: IdSchema,
  /** Orders changes to one row: the later of the device's clock and the row's highest stamp plus one. */
  stamp: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  /** Only what was edited, and `deleted`. */
  fields: v.record(v.string(), v.unknown()),
  /** The changes whose values the writer saw and overwrote. */
  replaces: v.array(IdSchema),
});
export type Change = v.InferOutput<typeof ChangeSchema>;

/** Earlier first. The id settles equal stamps the same way on every device. */
export function compareChanges(a: Pick<Change, 'stamp' | 'id'>, b: Pick<Change, 'stamp' | 'id'>): number {
  return a.stamp - b.stamp || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);
}

/** A restored change is named `<original>~<suffix>`: whatever replaces the original replaces it too. */
export function originalChangeId(id: string): string {
  return id.split('~', 1)[0] ?? id;
}
