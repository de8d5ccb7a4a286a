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
  | { type: 'handOver' | 'refuseHandover' | 'withdrawHandover' | 'expireHandover' }
  | { type: 'acceptHandover'; subcontracted: boolean }
  | { type: 'invoice'; invoiceId: Id }
  /** Its invoice has been credited in full. */
  | { type: 'reopen' };

/** A partner's refusal leaves the ride with its driver, exactly as it was. */
export const BOOKED: readonly OrderStatus[] = ['confirmed', 'handed_refused'];

type Timing = Pick<BookingOrder, 'bookedAt' | 'scheduledAt'>;

export const isBookedAhead = ({ bookedAt, scheduledAt }: Timing): boolean => bookedAt < scheduledAt;

export const statusOnceBooked = (timing: Timing): OrderStatus =>
  isBookedAhead(timing) ? 'confirmed' : 'done';

function statusBeforeInvoice({ cancellationFee, subcontracted }: BookingOrder): OrderStatus {
  if (cancellationFee) return 'cancelled';
  return subcontracted ? 'handed_accepted' : 'done';
}

interface Transition<Event> {
  from: readonly OrderStatus[];
  to(order: BookingOrder, event: Event): Partial<BookingOrder> & { status: OrderStatus };
}

const TRANSITIONS: { [Type in OrderEvent['type']]: Transition<OrderEvent & { type: Type }> } = {
  confirm: {
    from: ['draft'],
    to: (order, { bookedAt }) => ({ status: statusOnceBooked({ ...order, bookedAt }), bookedAt }),
  },
  // Closing and cancelling may be repeated, as two phones that are offline can each do it.
  complete: { from: [...BOOKED, 'done'], to: () => ({ status: 'done' }) },
  cancel: {
    from: [...BOOKED, 'done', 'cancelled'],
    to: (_, { fee }) => ({ status: 'cancelled', cancellationFee: fee ?? null }),
  },
  restore: {
    from: ['done', 'cancelled'],
    to: (order) => ({ status: statusOnceBooked(order), cancellationFee: null }),
  },
  handOver: { from: BOOKED, to: () => ({ status: 'handed_pending' }) },
  acceptHandover: {
    from: ['handed_pending'],
    to: (_, { subcontracted }) => ({ status: 'handed_accepted', subcontracted }),
  },
  refuseHandover: { from: ['handed_pending'], to: () => ({ status: 'handed_refused' }) },
  withdrawHandover: { from: ['handed_pending'], to: () => ({ status: 'confirmed' }) },
  expireHandover: { from: ['handed_pending'], to: () => ({ status: 'confirmed' }) },
  invoice: {
    from: [...BOOKED, 'done', 'cancelled', 'handed_accepted'],
    to: (_, { invoiceId }) => ({ status: 'invoiced', invoiceId }),
  },
  reopen: {
    from: ['invoiced'],
    to: (order) => ({ status: statusBeforeInvoice(order), invoiceId: null }),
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

export function allows({ status }: BookingOrder, type: OrderEvent['type']): boolean {
  return TRANSITIONS[type].from.includes(status);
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
