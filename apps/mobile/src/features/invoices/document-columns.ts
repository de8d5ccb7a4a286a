import { integer, text } from 'drizzle-orm/sqlite-core';
import { fieldOfRecord } from '../../sync/collection';

/** What the tables of invoices and of credit notes share, so that one list can merge them. */
export const documentColumns = {
  id: text().primaryKey(),
  clientId: text()
    .notNull()
    .generatedAlwaysAs(...fieldOfRecord('clientId')),
  year: integer()
    .notNull()
    .generatedAlwaysAs(...fieldOfRecord('year')),
  sequence: integer()
    .notNull()
    .generatedAlwaysAs(...fieldOfRecord('sequence')),
  search: text().notNull(),
};
