import { type Cents, sumCents, ZERO } from '@vtc/core/money/cents';
import type { BookingOrder } from '@vtc/core/orders/order';
import { paidInvoicesReplacedBy } from '@vtc/core/payments/carry-over';
import { intersection } from 'es-toolkit';
import { useLocalQuery } from '../../data/use-local-query';
import { IS_OVERPAID, oldestInvoices } from './queries';

/** The amount paid on cancelled invoices of `orders`, which moves to their next invoice. */
export function useCarriedAmount(orders: BookingOrder[]): Cents {
  const { data: overpaid = [] } = useLocalQuery(['overpaid invoices'], (db) =>
    oldestInvoices(db, IS_OVERPAID),
  );
  const clientId = orders[0]?.clientId;
  if (!clientId) return ZERO;
  const orderIds = orders.map(({ id }) => id);
  const earlier = overpaid.filter((invoice) => intersection(invoice.orderIds, orderIds).length > 0);
  return sumCents(paidInvoicesReplacedBy({ clientId, orderIds }, earlier), ({ paid }) => paid);
}
