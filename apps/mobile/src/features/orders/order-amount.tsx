import { priceOrder } from '@vtc/core/invoices/bill-orders';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { ReactNode } from 'react';
import { Amount } from '../../ui/amount';
import { useDeposits } from '../invoices/use-left-to-bill';
import { useProfile } from '../profile/use-profile';

function CancellationFeeAmount({ order }: { order: BookingOrder }): ReactNode {
  const deposits = useDeposits([order.id]) ?? [];
  return <Amount amount={priceOrder(order, useProfile(), deposits).gross} />;
}

/**
 * An order's gross price in a list. To avoid one query per row, deposits are read only for a fee,
 * which often equals them and then takes their rounding.
 */
export function OrderAmount({ order }: { order: BookingOrder }): ReactNode {
  const profile = useProfile();
  if (order.cancellationFee) return <CancellationFeeAmount order={order} />;
  return <Amount amount={priceOrder(order, profile, []).gross} />;
}
