import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import { settings } from './schema';
import { replaceRows, type Db, type Tx } from './store';

/** A value that stays on this device: it is in no sync folder and no backup. */
export interface Setting<Value> {
  read(db: Db): Promise<Value>;
  write(tx: Tx, value: Value): Promise<void>;
}

export function defineSetting<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: NoInfer<Value>,
): Setting<Value> {
  return {
    read: async (db) => {
      const [row] = await db.select({ value: settings.value }).from(settings).where(eq(settings.key, key));
      return row ? v.parse(schema, JSON.parse(row.value)) : initial;
    },
    write: (tx, value) => replaceRows(tx, settings, [{ key, value: JSON.stringify(v.parse(schema, value)) }]),
  };
}
