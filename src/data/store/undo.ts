import { foldRow, type Fields } from '@/core/changes';
import { readHistories } from './histories';
import type { Edit } from './log-writer';
import type { Tx } from './types';

async function undoEdit(
  tx: Tx,
  { table: { name, table, rules }, rowId, before, fields }: Edit,
): Promise<void> {
  const written = Object.keys(rules.fields).filter((field) => field in fields);
  const restore = (names: string[], values: Fields): Promise<void> =>
    tx.put(table, { ...Object.fromEntries(names.map((field) => [field, values[field] ?? null])), id: rowId });
  if (fields.deleted) return restore(Object.keys(rules.fields), before.values);

  const current = foldRow((await readHistories(tx, name, [rowId])).get(rowId) ?? [], rules);
  if (!current.live) return;
  if (before.live) return restore(written, before.values);

  // Undoing the pain score that began a check-in must not take away the mood added since.
  const addedSince = Object.entries(current.values).some(
    ([field, value]) => value !== null && !(field in fields),
  );
  if (!addedSince || rules.together.length > 0) return tx.remove(table, rowId);
  return restore(
    written.filter((field) => !rules.required.includes(field)),
    {},
  );
}

export async function undoEdits(tx: Tx, edits: readonly Edit[]): Promise<void> {
  for (const edit of [...edits].reverse()) await undoEdit(tx, edit);
}
