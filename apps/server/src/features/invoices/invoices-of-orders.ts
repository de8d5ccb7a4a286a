import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { sortBy } from 'es-toolkit';
import type { DriverRead } from '../../database/driver-scope';
import { preparedByIds } from '../../database/prepared';
import { invoicedOrders, invoiceRecords } from './tables';

const selectLinks = preparedByIds(
  { ownerId: invoicedOrders.ownerId, id: invoicedOrders.orderId },
  (db, hasKey) => db.select({ id: invoicedOrders.invoiceId }).from(invoicedOrders).where(hasKey),
);

/** Oldest first, deposit invoices and credited ones included. */
export async function invoicesOfOrders(
  read: DriverRead,
  orderIds: readonly Id[],
): Promise<Invoice[]> {
  const links = await selectLinks(read.db, { ownerId: read.driver.id, ids: orderIds });
  if (links.length === 0) return [];
  const ids = links.map(({ id }) => id);
  return sortBy(await invoiceRecords.findAll(read, ids), ['year', 'sequence']);
}
