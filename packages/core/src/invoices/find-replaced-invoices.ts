import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { Invoice } from './invoice';

/**
 * For each order of `invoice`, its previous invoice of the same kind, if that one is fully credited
 * and has the same client. `earlierInvoices` is sorted oldest first.
 */
export function findReplacedInvoices(
  invoice: Invoice,
  earlierInvoices: readonly Invoice[],
): Invoice[] {
  const previousInvoices = invoice.orderIds.map((orderId) =>
    earlierInvoices.findLast(
      ({ kind, orderIds }) => kind === invoice.kind && orderIds.includes(orderId),
    ),
  );
  return uniq(compact(previousInvoices)).filter(
    ({ status, clientId }) => status === 'credited_full' && clientId === invoice.clientId,
  );
}
