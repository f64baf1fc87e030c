import { deepEqual } from 'fast-equals';
import {
  compareChanges,
  fieldsToDelete,
  foldRow,
  headsOf,
  originalChangeId,
  replacedIn,
  type Change,
  type Fields,
  type RowRules,
} from '../changes';
import { BackupRowSchema, type BackupRow } from './format';

type EditStamp = Pick<BackupRow, 'changeId' | 'updatedAt'>;

const stampOf = ({ id, stamp }: Change): EditStamp => ({ changeId: originalChangeId(id), updatedAt: stamp });

/** A row as a backup holds it: what shows now, and no earlier or deleted content. Null while it is incomplete. */
export function backupRowOf(id: string, history: readonly Change[], rules: RowRules): BackupRow | null {
  const { live, values, sources } = foldRow(history, rules);
  const latest = sources.deleted;
  if (!latest || !live) return latest?.fields.deleted ? { id, deleted: true, ...stampOf(latest) } : null;

  const row: BackupRow = { id, ...values, deleted: false, ...stampOf(latest) };
  for (const change of history) {
    if (change === latest) continue;
    const fields = Object.keys(values).filter((field) => sources[field] === change);
    if (fields.length > 0) (row.earlierEdits ??= []).push({ ...stampOf(change), fields });
  }
  for (const field of rules.keepRivals) {
    const replaced = replacedIn(history, field);
    if (replaced.size > 0) (row.replacedEdits ??= {})[field] = [...replaced];
    for (const head of headsOf(history, field)) {
      const value = head.fields[field];
      if (value !== null && !deepEqual(value, values[field]))
        (row.rivalEdits ??= []).push({ ...stampOf(head), values: { [field]: value } });
    }
  }
  return row;
}

export function valuesOf(row: BackupRow): Fields {
  const values: Fields = {};
  for (const field in row) if (!(field in BackupRowSchema.entries)) values[field] = row[field];
  return values;
}

function editsOf(row: BackupRow, history: readonly Change[]): (EditStamp & { values: Fields })[] {
  if (row.deleted) return [{ ...row, values: fieldsToDelete(history) }];
  const latest: Fields = { ...valuesOf(row), deleted: false };
  const earlier = (row.earlierEdits ?? []).map((edit) => {
    const values = Object.fromEntries(edit.fields.map((field) => [field, latest[field]]));
    for (const field of edit.fields) delete latest[field];
    return { ...edit, values };
  });
  return [{ changeId: row.changeId, updatedAt: row.updatedAt, values: latest }, ...earlier];
}

/**
 * The changes that bring in what the backup knows and this device does not. They keep their stamps, so an old
 * backup never beats a newer edit, and restoring twice adds nothing.
 */
export function changesToRestore(
  row: BackupRow,
  table: string,
  history: readonly Change[],
  newId: () => string,
): Change[] {
  const stamps = history.map((change) => ({ ...change, id: originalChangeId(change.id) }));
  const isNews = ({ changeId, updatedAt }: EditStamp, field: string): boolean =>
    stamps.every(
      (known) => !(field in known.fields) || compareChanges({ id: changeId, stamp: updatedAt }, known) > 0,
    );
  const isUnknown = ({ changeId }: EditStamp, field: string): boolean =>
    !stamps.some((known) => known.id === changeId && field in known.fields);

  const changeOf = (edit: EditStamp & { values: Fields }, wanted: typeof isNews): Change[] => {
    const fields = Object.entries(edit.values).filter(([field]) => wanted(edit, field));
    if (fields.length === 0) return [];
    // It holds only part of the original change, so it needs an id of its own.
    const id = `${edit.changeId}~${newId().slice(-12)}`;
    const replaces = fields.flatMap(([field]) => row.replacedEdits?.[field] ?? []);
    return [
      { id, table, rowId: row.id, stamp: edit.updatedAt, fields: Object.fromEntries(fields), replaces },
    ];
  };
  if (row.deleted && !isNews(row, 'deleted')) return [];
  return [
    ...editsOf(row, history).flatMap((edit) => changeOf(edit, isNews)),
    ...(row.rivalEdits ?? []).flatMap((edit) => changeOf(edit, isUnknown)),
  ];
}
