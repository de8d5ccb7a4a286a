import { type Cents, sumCents, ZERO } from '@vtc/core/money/cents';
import type { BookingOrder } from '@vtc/core/orders/order';
import { paidInvoicesReplacedBy } from '@vtc/core/payments/carry-over';
import { intersection } from 'es-toolkit/array/intersection';
import { isSubset } from 'es-toolkit/array/isSubset';
import { useLocalQuery } from '../../data/use-local-query';
import { IS_OVERPAID, oldestInvoices } from './queries';

export interface CarriedAmount {
  amount: Cents;
  /** The cancelled invoices also billed rides outside `orders`, which may take the surplus. */
  coversOtherRides: boolean;
}

/** What was paid on cancelled invoices of `orders`, which moves to their next invoice. Undefined while pending. */
export function useCarriedAmount(orders: BookingOrder[]): CarriedAmount | undefined {
  const { data: overpaid } = useLocalQuery(['overpaid invoices'], (db) =>
    oldestInvoices(db, IS_OVERPAID),
  );
  if (!overpaid) return undefined;
  const clientId = orders[0]?.clientId;
  if (!clientId) return { amount: ZERO, coversOtherRides: false };
  const orderIds = orders.map(({ id }) => id);
  const earlier = overpaid.filter((invoice) => intersection(invoice.orderIds, orderIds).length > 0);
  const replaced = paidInvoicesReplacedBy({ clientId, orderIds }, earlier);
  return {
    amount: sumCents(replaced, ({ paid }) => paid),
    coversOtherRides: replaced.some((invoice) => !isSubset(orderIds, invoice.orderIds)),
  };
}
