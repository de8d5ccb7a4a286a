import type { DayRange } from '@vtc/core/calendar/calendar-day';
import type { Booked, BookedDocument } from '@vtc/core/exports/booked';
import type { Id } from '@vtc/core/identifiers/id';
import type { Payment } from '@vtc/core/payments/payment';
import { between, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { chunk, keyBy, partition, sortBy } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { BULK_PAGE_SIZE } from '../../http/bulk-throttle';
import { creditNoteRecords, creditNotes } from '../credit-notes/tables';
import { invoiceRecords, invoices } from '../invoices/tables';
import { paymentRecords, payments } from '../payments/tables';

/** Payments are numbered in one run, so they have no year. */
type Listed = { id: Id; year: number | null; sequence: number };

/** The records of a period, read page by page and as often as needed, with no connection held. */
export interface Books {
  ownerId: Id;
  /** In the order of their numbers. */
  documentIds: Id[];
  hasPayments: boolean;
  documents(): AsyncIterable<BookedDocument[]>;
  payments(): AsyncIterable<Payment[]>;
  /** In the order in which they were recorded. */
  everything(): AsyncIterable<Booked[]>;
}

const isPayment = ({ year }: Listed): boolean => year === null;
const idsOf = (listed: { id: Id }[]): Id[] => listed.map(({ id }) => id);

async function list(read: DriverRead, range?: DayRange): Promise<Listed[]> {
  const inRange = (day: PgColumn): SQL | undefined => range && between(day, range.from, range.to);
  const { rows } = await read.db.execute<Listed>(sql`
    select id, year, sequence from (
      select id, year, sequence, issued_at as recorded_at from ${invoices}
      where ${owned(read, invoices, inRange(invoices.issuedOn))}
      union all select id, year, sequence, issued_at from ${creditNotes}
      where ${owned(read, creditNotes, inRange(creditNotes.issuedOn))}
      union all select id, null, sequence, recorded_at from ${payments}
      where ${owned(read, payments, inRange(payments.paidOn))}
    ) as listed order by recorded_at, year, sequence`);
  return rows;
}

async function loadDocuments(read: DriverRead, ids: Id[]): Promise<BookedDocument[]> {
  const notes = await creditNoteRecords.findAll(read, ids);
  const documents: BookedDocument[] = [
    ...(await invoiceRecords.findAll(read, ids)),
    ...notes.map((note) => ({ ...note, kind: 'creditNote' as const })),
  ];
  const documentsById = keyBy(documents, ({ id }) => id);
  return ids.flatMap((id) => documentsById[id] ?? []);
}

async function loadPayments(read: DriverRead, ids: Id[]): Promise<Payment[]> {
  return sortBy(await paymentRecords.findAll(read, ids), ['sequence']);
}

async function loadEverything(read: DriverRead, page: Listed[]): Promise<Booked[]> {
  const [paid, issued] = partition(page, isPayment);
  const booked = [
    ...(await loadDocuments(read, idsOf(issued))),
    ...(await loadPayments(read, idsOf(paid))),
  ];
  return sortBy(booked, [(each) => ('issuedAt' in each ? each.issuedAt : each.recordedAt)]);
}

async function* pagesOf<Item>(
  listed: Listed[],
  load: (page: Listed[]) => Promise<Item[]>,
): AsyncGenerator<Item[]> {
  for (const page of chunk(listed, BULK_PAGE_SIZE)) {
    const items = await load(page);
    invariant(items.length === page.length, 'no record is purged while it is being exported');
    yield items;
  }
}

/** Lists the records once, so that all the files of an export agree whatever is issued meanwhile. */
export async function openBooks(read: DriverRead, range?: DayRange): Promise<Books> {
  const listed = await list(read, range);
  const [paid, issued] = partition(listed, isPayment);
  issued.sort((a, b) => Number(a.year) - Number(b.year) || a.sequence - b.sequence);
  return {
    ownerId: read.driver.id,
    documentIds: idsOf(issued),
    hasPayments: paid.length > 0,
    documents: () => pagesOf(issued, (page) => loadDocuments(read, idsOf(page))),
    payments: () => pagesOf(paid, (page) => loadPayments(read, idsOf(page))),
    everything: () => pagesOf(listed, (page) => loadEverything(read, page)),
  };
}
