import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytesColumn } from '../../database/columns';
import { owner } from '../../database/tables';

/** The logo that the driver's next documents will carry. */
export const logos = pgTable(
  'logos',
  { ...owner, hash: text().notNull(), image: bytesColumn().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);

/** One copy of each logo that an issued document carries. Like them, it outlives the account. */
export const archivedLogos = pgTable(
  'archived_logos',
  { ownerId: uuid().notNull(), hash: text().notNull(), image: bytesColumn().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.hash] })],
);
