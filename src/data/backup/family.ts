import { getTableName } from 'drizzle-orm';
import type { Fields } from '@/core/changes';
import * as schema from '../schema';
import type { TableWithId } from '../schema/synced-table';

interface Kin {
  table: TableWithId;
  /** What one row is called on screen. */
  noun: string;
  /** The field that names its parent, and the tables in which that parent may be. */
  parent?: [field: string, ...tables: TableWithId[]];
}

const { programs, exercises, medications, measures, records } = schema;

/** Every synced table, parents first. Deleting a parent marks only the parent, so a backup must leave its children out itself. */
const KIN: Kin[] = [
  { table: schema.profile, noun: 'profile' },
  { table: schema.conditions, noun: 'condition' },
  { table: schema.checkIns, noun: 'check-in' },
  { table: schema.painMarks, noun: 'pain mark' },
  { table: programs, noun: 'program' },
  { table: schema.programPauses, noun: 'program pause', parent: ['programId', programs] },
  { table: exercises, noun: 'exercise', parent: ['programId', programs] },
  { table: schema.exerciseVersions, noun: 'exercise prescription', parent: ['exerciseId', exercises] },
  { table: schema.sessionEntries, noun: 'exercise session', parent: ['exerciseId', exercises] },
  { table: medications, noun: 'medicine' },
  { table: schema.medicationVersions, noun: 'medicine schedule', parent: ['medicationId', medications] },
  { table: schema.medicationInterruptions, noun: 'medicine pause', parent: ['medicationId', medications] },
  { table: schema.doseEntries, noun: 'dose', parent: ['medicationId', medications] },
  { table: schema.doseNotes, noun: 'dose note', parent: ['medicationId', medications] },
  { table: schema.supplyCounts, noun: 'supply count', parent: ['id', medications] },
  { table: measures, noun: 'measurement' },
  { table: schema.readings, noun: 'reading', parent: ['measureId', measures] },
  { table: schema.milestones, noun: 'milestone' },
  { table: records, noun: 'record' },
  { table: schema.questions, noun: 'question' },
  { table: schema.attachments, noun: 'attached file', parent: ['ownerId', records, exercises] },
];

export function rowKey(table: string, id: unknown): string {
  return `${table}/${String(id)}`;
}

export const FAMILY = KIN.map(({ table, noun, parent }) => {
  const [field, ...parents] = parent ?? [];
  const parentNames = parents.map(getTableName);
  return {
    name: getTableName(table),
    noun,
    isParent: KIN.some((other) => other.parent?.includes(table)),
    /** The keys under which the row's parent may be found; none for a row that has no parent. */
    parentKeysOf: (row: Fields): string[] =>
      field ? parentNames.map((name) => rowKey(name, row[field])) : [],
  };
});
