import type { Instant } from '@vtc/core/calendar/instant';
import type { Client } from '@vtc/core/clients/client';
import type { BillingDocument } from '@vtc/core/documents/billing-document';
import type { Id } from '@vtc/core/identifiers/id';
import type { Mailing } from '@vtc/core/sending/mailing';
import { reminderHistoryStart } from '@vtc/core/sending/reminder-schedule';
import { and, desc, eq, gte, type SQL } from 'drizzle-orm';
import { findRecord } from '../../sync/collection';
import type { Db } from '../../sync/local-database';
import { clientCollection } from '../clients/tables';
import { creditNoteCollection } from '../credit-notes/tables';
import { invoiceCollection } from '../invoices/tables';
import { mailings } from './tables';

export interface Addressed {
  document: BillingDocument;
  client: Client;
}

export async function findAddressed(db: Db, documentId: Id): Promise<Addressed | null> {
  const document =
    (await findRecord(db, invoiceCollection, documentId)) ??
    (await findRecord(db, creditNoteCollection, documentId));
  const client = document && (await findRecord(db, clientCollection, document.clientId));
  return document && client && { document, client };
}

async function newestFirst(db: Db, condition: SQL | undefined): Promise<Mailing[]> {
  const rows = await db.select().from(mailings).where(condition).orderBy(desc(mailings.statusAt));
  return rows.map(({ record }) => record);
}

export const mailingsOf = (db: Db, documentId: Id): Promise<Mailing[]> =>
  newestFirst(db, eq(mailings.documentId, documentId));

export const reminderHistory = (db: Db, clientId: Id, now: Instant): Promise<Mailing[]> =>
  newestFirst(
    db,
    and(eq(mailings.clientId, clientId), gte(mailings.statusAt, reminderHistoryStart(now))),
  );
