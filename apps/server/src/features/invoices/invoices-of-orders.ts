import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { invoicedOrders, invoiceRecords } from './tables';

/** Oldest first, deposit invoices and credited ones included. */
export async function invoicesOfOrders(
  read: DriverRead,
  orderIds: readonly Id[],
): Promise<Invoice[]> {
  const links = await read.db
    .select({ id: invoicedOrders.invoiceId })
    .from(invoicedOrders)
    .where(
      owned(read, invoicedOrders, sql`${invoicedOrders.orderId} = any(${sql.param(orderIds)})`),
    );
  if (links.length === 0) return [];
  const ids = links.map(({ id }) => id);
  return sortBy(await invoiceRecords.findAll(read, ids), ['year', 'sequence']);
}
