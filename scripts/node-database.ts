import type { DatabaseSync, StatementSync } from 'node:sqlite';
import { rmSync } from 'node:fs';
import type { Database } from '@/core/storage';

/** Node's own SQLite behind the app's interface, for scripts and tests. */
export function nodeDatabase(path = ':memory:'): Database & { sqlite: DatabaseSync } {
  const sqlite = new (process.getBuiltinModule('node:sqlite').DatabaseSync)(path);
  const statements = new Map<string, StatementSync>();
  const copyPath = `${path}.before-migration`;
  const removeMigrationCopy = async (): Promise<void> => rmSync(copyPath, { force: true });
  return {
    sqlite,
    query: async (sql, params) => {
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      statements.set(sql, statement);
      statement.setReturnArrays(true);
      return [...statement.all(...params)] as unknown as unknown[][];
    },
    execute: async (sql) => sqlite.exec(sql),
    removeMigrationCopy,
    saveMigrationCopy: async () => {
      await removeMigrationCopy();
      if (path !== ':memory:') sqlite.prepare('vacuum into ?').run(copyPath);
    },
  };
}
