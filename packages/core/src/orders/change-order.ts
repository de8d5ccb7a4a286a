import { err, ok, type Result } from 'neverthrow';
import type { z } from 'zod';
import type { Refusal } from '../contract/problems';
import { lacksDropoff, MISSING_DROPOFF } from './new-order';
import { type BookingOrder, OrderFields } from './order';
import { BOOKED, isBookedAhead, statusForbids, statusOnceBooked } from './order-life';

export const OrderChanges = OrderFields.partial();
export type OrderChanges = z.infer<typeof OrderChanges>;

type NotChanged = Refusal<
  'order_status_forbids' | 'ride_before_booking' | 'client_fixed_by_handover' | 'invalid_input'
>;

export const isEditable = ({ status }: BookingOrder): boolean => status !== 'invoiced';

/** Coordinates that outlived their address would send the driver to the old place. */
function staleCoordinates(order: BookingOrder, changes: OrderChanges): OrderChanges {
  const { pickup, dropoff } = { ...order, ...changes };
  return {
    ...(pickup !== order.pickup && { pickupCoordinates: null }),
    ...(dropoff !== order.dropoff && { dropoffCoordinates: null }),
  };
}

function moveTime(order: BookingOrder, { scheduledAt }: OrderChanges): Partial<BookingOrder> {
  if (!scheduledAt || scheduledAt === order.scheduledAt || order.status === 'draft') return {};
  const previousTimes = [...order.previousTimes, order.scheduledAt];
  // A future ride typed with a past date was saved as done: correcting the date confirms it.
  const wasEnteredLate = order.status === 'done' && !isBookedAhead(order);
  const status = wasEnteredLate ? statusOnceBooked({ ...order, scheduledAt }) : order.status;
  return { previousTimes, status };
}

export function changeOrder(
  order: BookingOrder,
  changes: OrderChanges,
): Result<BookingOrder, NotChanged> {
  if (!isEditable(order)) return err(statusForbids(order));
  const changed = {
    ...order,
    ...staleCoordinates(order, changes),
    ...moveTime(order, changes),
    ...changes,
  };
  if (order.handover && changed.clientId !== order.clientId) {
    return err({ code: 'client_fixed_by_handover' });
  }
  if (lacksDropoff(changed)) {
    return err({ code: 'invalid_input', errors: [{ field: 'dropoff', message: MISSING_DROPOFF }] });
  }
  const losesProof = BOOKED.includes(changed.status) && !isBookedAhead(changed);
  return losesProof ? err({ code: 'ride_before_booking' }) : ok(changed);
}
