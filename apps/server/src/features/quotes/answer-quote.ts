import type { Id } from '@vtc/core/identifiers/id';
import type { BookingOrder } from '@vtc/core/orders/order';
import { hasExpired, type Quote } from '@vtc/core/quotes/quote';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { createOrder } from '../orders/create-order';
import { getOrder } from '../orders/get-order';
import { quoteRecords } from './tables';

/** A quote reserves nothing: the ride is booked now, as its proof will say. */
export async function acceptQuote(write: DriverWrite, id: Id, orderId: Id): Outcome<BookingOrder> {
  const quote = await quoteRecords.find(write, id);
  if (!quote) return err({ code: 'quote_not_found' });
  if (quote.orderId) return getOrder(write, quote.orderId);
  if (hasExpired(quote, write.today)) return err({ code: 'quote_expired' });

  await quoteRecords.update(write, id, { status: 'accepted', orderId });
  return createOrder(write, { ...quote.ride, id: orderId, bookedAt: write.now });
}

export async function declineQuote(write: DriverWrite, id: Id): Outcome<Quote> {
  const quote = await quoteRecords.find(write, id);
  if (!quote) return err({ code: 'quote_not_found' });
  if (quote.status === 'accepted') return err({ code: 'quote_already_accepted' });
  return ok(await quoteRecords.update(write, id, { status: 'declined' }));
}
