import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';
import { Instant } from '../calendar/instant';
import type { Id } from '../identifiers/id';
import { Price } from '../money/price';
import type { BookingOrder, OrderStatus } from './order';

/** The steps that drivers take by themselves, with or without a network. */
export const OrderStep = z.discriminatedUnion('type', [
  z.object({ type: z.literal('confirm'), bookedAt: Instant }),
  z.object({ type: z.literal('complete') }),
  z.object({ type: z.literal('cancel'), fee: Price.nullish() }),
  z.object({ type: z.literal('restore') }),
]);
export type OrderStep = z.infer<typeof OrderStep>;

export type OrderEvent =
  | OrderStep
  | { type: 'handOver'; subcontracted: boolean }
  | { type: 'acceptHandover' | 'refuseHandover' | 'withdrawHandover' | 'expireHandover' }
  | { type: 'invoice'; invoiceId: Id }
  /** Its invoice has been credited in full. */
  | { type: 'reopen' };

/** A partner's refusal leaves the ride with its driver, exactly as it was. */
export const BOOKED: readonly OrderStatus[] = ['confirmed', 'handed_refused'];

type Timing = Pick<BookingOrder, 'bookedAt' | 'scheduledAt'>;

export const isBookedAhead = ({ bookedAt, scheduledAt }: Timing): boolean => bookedAt < scheduledAt;

export const statusOnceBooked = (timing: Timing): OrderStatus =>
  isBookedAhead(timing) ? 'confirmed' : 'done';

/**
 * Only one side of a handover bills the client: the partner, until a cancellation without a fee
 * returns the ride to the sender. In a subcontract, each side bills its own client.
 */
export function isOwnToBill({ status, handover, cancellationFee }: BookingOrder): boolean {
  if (handover?.subcontracted) return true;
  if (handover && status === 'cancelled')
    return handover.side === 'partner' && cancellationFee !== null;
  return status !== 'handed_accepted';
}

/** Also true once the cancellation fee is billed, when `status` is `invoiced`. */
export const isCancelled = ({ status, cancellationFee }: BookingOrder): boolean =>
  status === 'cancelled' || cancellationFee !== null;

const isWithNoPartner = ({ handover }: BookingOrder): boolean => handover === null;

interface Transition<Event> {
  from: readonly OrderStatus[];
  only?(order: BookingOrder): boolean;
  to(order: BookingOrder, event: Event): Partial<BookingOrder> & { status: OrderStatus };
}

const TRANSITIONS: { [Type in OrderEvent['type']]: Transition<OrderEvent & { type: Type }> } = {
  confirm: {
    from: ['draft'],
    to: (order, { bookedAt }) => ({ status: statusOnceBooked({ ...order, bookedAt }), bookedAt }),
  },
  // Closing and cancelling may be repeated, as two phones that are offline can each do it.
  complete: {
    from: [...BOOKED, 'handed_accepted', 'done'],
    only: isOwnToBill,
    to: () => ({ status: 'done' }),
  },
  cancel: {
    from: [...BOOKED, 'handed_pending', 'handed_accepted', 'done', 'cancelled'],
    to: (order, { fee }) => ({
      status: 'cancelled',
      cancellationFee: isOwnToBill(order) ? (fee ?? null) : order.cancellationFee,
    }),
  },
  restore: {
    from: ['done', 'cancelled'],
    // Cancelling ends a handover, so it cannot be undone. Completing leaves the handover unchanged.
    only: (order) => order.status === 'done' || isWithNoPartner(order),
    to: (order) => ({
      status: order.handover?.side === 'sender' ? 'handed_accepted' : statusOnceBooked(order),
      cancellationFee: null,
    }),
  },
  handOver: {
    from: BOOKED,
    only: isWithNoPartner,
    to: (_, { subcontracted }) => ({
      status: 'handed_pending',
      handover: { side: 'sender', subcontracted },
    }),
  },
  acceptHandover: { from: ['handed_pending'], to: () => ({ status: 'handed_accepted' }) },
  // A partner who cancels after accepting gives the ride back.
  refuseHandover: {
    from: ['handed_pending', 'handed_accepted'],
    to: () => ({ status: 'handed_refused', handover: null }),
  },
  withdrawHandover: {
    from: ['handed_pending'],
    to: () => ({ status: 'confirmed', handover: null }),
  },
  expireHandover: { from: ['handed_pending'], to: () => ({ status: 'confirmed', handover: null }) },
  invoice: {
    from: [...BOOKED, 'handed_accepted', 'done', 'cancelled'],
    only: (order) =>
      order.status === 'cancelled' ? order.cancellationFee !== null : isOwnToBill(order),
    to: (_, { invoiceId }) => ({ status: 'invoiced', invoiceId }),
  },
  reopen: {
    from: ['invoiced'],
    to: (order) => ({ status: order.cancellationFee ? 'cancelled' : 'done', invoiceId: null }),
  },
};

export interface StatusForbids {
  code: 'order_status_forbids';
  orderStatus: OrderStatus;
}

export const statusForbids = ({ status }: BookingOrder): StatusForbids => ({
  code: 'order_status_forbids',
  orderStatus: status,
});

export function allows(order: BookingOrder, type: OrderEvent['type']): boolean {
  const { from, only } = TRANSITIONS[type];
  return from.includes(order.status) && (only?.(order) ?? true);
}

/** The order after an event. Before `invoice`, ask `checkInvoiceable`, which also reads the time. */
export function applyEvent(
  order: BookingOrder,
  event: OrderEvent,
): Result<BookingOrder, StatusForbids> {
  if (!allows(order, event.type)) return err(statusForbids(order));
  const transition: Transition<OrderEvent> = TRANSITIONS[event.type];
  return ok({ ...order, ...transition.to(order, event) });
}
