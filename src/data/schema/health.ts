import { primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Not synced, and outside the change log: each device reads its own health store. What the store gave and what
 * files gave are separate rows, so that the store's figure shows whichever came last.
 */
export const healthDays = sqliteTable(
  'healthDays',
  {
    date: text().notNull(),
    origin: text({ enum: ['store', 'file'] }).notNull(),
    steps: real(),
    activeMin: real(),
    restingHr: real(),
    sleepHours: real(),
    walkingSpeed: real(),
  },
  (table) => [primaryKey({ columns: [table.date, table.origin] })],
);
