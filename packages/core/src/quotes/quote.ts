import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { Instant } from '../calendar/instant';
import { Id } from '../identifiers/id';
import { Bill } from '../invoices/invoice';
import { OrderFields } from '../orders/order';

/** Only the client's answer changes after issue. */
export const Quote = z.object({
  id: Id,
  /** `D-2027-0001` */
  number: z.string(),
  issuedAt: Instant,
  /** The last day on which it can be accepted. */
  validUntil: CalendarDay,
  clientName: z.string(),
  ride: OrderFields,
  bill: Bill,
  status: z.enum(['open', 'accepted', 'declined']),
  /** The order that accepting it made. */
  orderId: Id.nullable(),
});
export type Quote = z.infer<typeof Quote>;

export const hasExpired = ({ validUntil }: Quote, today: CalendarDay): boolean =>
  validUntil < today;

/** A client who declined may still change their mind. */
export const canBeAccepted = (quote: Quote, today: CalendarDay): boolean =>
  quote.status !== 'accepted' && !hasExpired(quote, today);
