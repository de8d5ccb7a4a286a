import type { LegalArchive } from '@vtc/core/account/legal-archive';
import { periodOf } from '@vtc/core/calendar/calendar-day';
import type { DocumentNumber } from '@vtc/core/numbering/document-number';
import { desc } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { creditNotes } from '../credit-notes/tables';
import { invoices } from '../invoices/tables';
import { ledgerEntries } from '../ledger/tables';

function lastOf(
  read: DriverRead,
  table: typeof invoices | typeof creditNotes,
): Promise<DocumentNumber[]> {
  const { number, year, sequence } = table;
  return read.db
    .select({ number, year, sequence })
    .from(table)
    .where(owned(read, table))
    .orderBy(desc(year), desc(sequence))
    .limit(1);
}

export async function getLegalArchive(read: DriverRead): Promise<LegalArchive> {
  const invoice = await lastOf(read, invoices);
  const creditNote = await lastOf(read, creditNotes);
  const [lastEntry] = await read.db
    .select({ retainUntil: ledgerEntries.retainUntil })
    .from(ledgerEntries)
    .where(owned(read, ledgerEntries))
    .orderBy(desc(ledgerEntries.position))
    .limit(1);
  return {
    keptUntil: lastEntry ? periodOf(lastEntry.retainUntil, 'year').to : null,
    lastInvoiceNumber: invoice[0]?.number ?? null,
    lastNumber: sortBy([...invoice, ...creditNote], ['year', 'sequence']).at(-1)?.number ?? null,
  };
}
