import type { Profile } from '@vtc/core/profile/profile';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Collection } from '../../sync/collection';

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<Profile>().notNull(),
});

export const profileCollection: Collection<'profile'> = { kind: 'profile', table: profiles };
