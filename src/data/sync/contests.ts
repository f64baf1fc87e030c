import { eq } from 'drizzle-orm';
import type { FieldOf, TableWithId } from '../schema/synced-table';
import { readRivals, type Db } from '../store';

export type ValueOf<Table extends TableWithId, Field extends FieldOf<Table>> = Table['$inferSelect'][Field];

/** A field that devices wrote at once: the value that shows and the others. Null when there are no others. */
export async function readContest<Table extends TableWithId, Field extends FieldOf<Table>>(
  db: Db,
  table: Table,
  rowId: string,
  field: Field,
): Promise<{ shown: ValueOf<Table, Field>; others: NonNullable<ValueOf<Table, Field>>[] } | null> {
  const others = await readRivals(db, table, rowId, field);
  if (others.length === 0) return null;
  const [row] = await db
    .select()
    .from(table as TableWithId)
    .where(eq(table.id, rowId));
  return row ? { shown: row[field] as ValueOf<Table, Field>, others } : null;
}
