import { err, ok, type Result } from 'neverthrow';
import type { Instant } from '../calendar/instant';
import type { Refusal } from '../contract/problems';
import type { BookingOrder } from './order';
import { allows, statusForbids } from './order-life';

type NotInvoiceable = Refusal<'order_already_invoiced' | 'order_status_forbids' | 'ride_not_done'>;

export function checkInvoiceable(
  order: BookingOrder,
  now: Instant,
): Result<BookingOrder, NotInvoiceable> {
  const { status } = order;
  if (status === 'invoiced') return err({ code: 'order_already_invoiced' });
  if (!allows(order, 'invoice')) return err(statusForbids(order));

  const isClosed = status === 'done' || status === 'cancelled';
  return isClosed || order.scheduledAt <= now ? ok(order) : err({ code: 'ride_not_done' });
}

export const isInvoiceable = (order: BookingOrder, now: Instant): boolean =>
  checkInvoiceable(order, now).isOk();
