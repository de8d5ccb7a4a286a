import { type CalendarDay, periodOf } from '@vtc/core/calendar/calendar-day';
import type { BillingDocument } from '@vtc/core/documents/billing-document';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import type { Cents } from '@vtc/core/money/cents';
import { and, between, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import invariant from 'tiny-invariant';
import type { Db } from '../../sync/local-database';
import { matchesSearch } from '../../sync/search';
import { creditNotes } from '../credit-notes/tables';
import { invoices } from './tables';

// The zeros are written out, since SQLite matches a partial index by the text of its condition.
export const INVOICE_FILTERS = {
  all: undefined,
  toBePaid: sql`${invoices.balance} > 0`,
  overdue: eq(invoices.overdue, true),
  paid: sql`${invoices.balance} <= 0 and ${invoices.status} != 'credited_full'`,
  credited: sql`${invoices.credited} > 0`,
};
export type InvoiceFilter = keyof typeof INVOICE_FILTERS;

/** Only a credit makes a balance negative. Stating it lets SQLite use the partial index. */
export const IS_OVERPAID = sql`${invoices.credited} > 0 and ${invoices.balance} < 0`;
export const IS_FULLY_CREDITED = sql`${invoices.credited} > 0 and ${invoices.status} = 'credited_full'`;

export interface DocumentCriteria {
  filter?: InvoiceFilter;
  search?: string;
  clientId?: Id;
}

interface DocumentSelect {
  limit(rows: number): { offset(rows: number): PromiseLike<{ document: BillingDocument }[]> };
}

/** Invoices and credit notes in their common sequence, latest first. */
export function selectDocuments(
  db: Db,
  { filter = 'all', search = '', clientId }: DocumentCriteria,
): DocumentSelect {
  const listsCreditNotes = filter === 'all' || filter === 'credited';
  const sources = [
    { table: invoices, condition: INVOICE_FILTERS[filter] },
    { table: creditNotes, condition: listsCreditNotes ? undefined : sql`false` },
  ];
  const [ofInvoices, ofCreditNotes] = sources.map(({ table, condition }) =>
    db
      .select({
        document: sql`${table.record}`.mapWith((json): BillingDocument => JSON.parse(json)),
        year: table.year,
        sequence: table.sequence,
      })
      .from(table)
      .where(
        and(
          condition,
          clientId ? eq(table.clientId, clientId) : undefined,
          matchesSearch(search, table.search),
        ),
      ),
  );
  invariant(ofInvoices && ofCreditNotes, 'each source has its select');
  return ofInvoices.unionAll(ofCreditNotes).orderBy(desc(sql`year`), desc(sql`sequence`));
}

const NO_LIMIT = -1;

export async function oldestInvoices(
  db: Db,
  condition: SQL | undefined,
  limit = NO_LIMIT,
): Promise<Invoice[]> {
  const rows = await db
    .select({ record: invoices.record })
    .from(invoices)
    .where(condition)
    .orderBy(invoices.year, invoices.sequence)
    .limit(limit);
  return rows.map(({ record }) => record);
}

export interface Owed {
  count: number;
  balance: Cents;
}

export async function owedOn(db: Db, ...conditions: SQL[]): Promise<Owed> {
  const [owed] = await db
    .select({ count: count(), balance: sql<Cents>`coalesce(sum(${invoices.balance}), 0)` })
    .from(invoices)
    .where(and(...conditions));
  invariant(owed, 'an aggregate gives one row');
  return owed;
}

export const isOfClient = (clientId: Id): SQL => eq(invoices.clientId, clientId);

/** Cancelled ones included. */
export async function depositsOf(db: Db, orderIds: Id[]): Promise<Invoice[]> {
  const found = await oldestInvoices(db, inArray(invoices.firstOrderId, orderIds));
  return found.filter(({ kind }) => kind === 'depositInvoice');
}

export function countIssuedInMonth(db: Db, day: CalendarDay): PromiseLike<number> {
  const { from, to } = periodOf(day, 'month');
  return db.$count(invoices, between(invoices.issuedOn, from, to));
}
