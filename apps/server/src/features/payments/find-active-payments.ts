import type { Invoice } from '@vtc/core/invoices/invoice';
import type { Payment } from '@vtc/core/payments/payment';
import { or, type SQL, sql } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import { paymentRecords, payments } from './tables';

/** The payments on `invoices` that have not been reversed, oldest first. */
export async function findActivePayments(
  read: DriverRead,
  invoices: readonly Invoice[],
): Promise<Payment[]> {
  if (invoices.length === 0) return [];
  const isOnInvoice = ({ id }: Invoice): SQL =>
    sql`${payments.allocations} @> ${JSON.stringify([{ invoiceId: id }])}`;
  const entries = await paymentRecords.findWhere(
    read,
    or(...invoices.map(isOnInvoice)),
    payments.paidOn,
    payments.sequence,
  );
  const reversed = new Set(entries.map(({ reversedId }) => reversedId));
  return entries.filter(({ id, kind }) => kind === 'payment' && !reversed.has(id));
}
