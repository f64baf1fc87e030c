import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ProfileSchema } from '@/core/profile';
import { synced } from './synced-table';

export const profile = synced(
  sqliteTable('profile', {
    id: text().primaryKey(),
    name: text(),
    birthDate: text(),
    disclaimerAcceptedAt: integer(),
  }),
  ProfileSchema,
);
