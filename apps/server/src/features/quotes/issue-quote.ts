import { quoteSnapshot } from '@vtc/core/documents/quote-snapshot';
import { billQuote, lastValidDay, type NewQuote } from '@vtc/core/quotes/new-quote';
import type { Quote } from '@vtc/core/quotes/quote';
import { err } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { currentLogo } from '../logo/current-logo';
import { takeNextNumber } from '../numbering/take-next-number';
import { clientToBook } from '../orders/client-to-book';
import { getProfile } from '../profile/get-profile';
import { quotes } from './tables';

export async function issueQuote(write: DriverWrite, request: NewQuote): Outcome<Quote> {
  const { db, driver, now, today } = write;
  const { id, ride } = request;
  if (ride.scheduledAt <= now) return err({ code: 'quoted_ride_is_past' });
  if (!driver.isNumberingConfirmed) return err({ code: 'numbering_unconfirmed' });
  const client = await clientToBook(write, ride.clientId);
  if (!client) return err({ code: 'client_not_found' });

  return (await getProfile(write)).asyncMap(async (profile) => {
    const { number } = await takeNextNumber(write, 'quote');
    const bill = billQuote(ride, profile);
    const validUntil = lastValidDay(request, today, profile.timeZone);
    const snapshot = quoteSnapshot(profile, client, {
      ...bill,
      number,
      issuedOn: today,
      validUntil,
    });
    const quote: Quote = {
      id,
      number,
      issuedAt: now,
      validUntil,
      clientName: client.name,
      ride,
      bill,
      status: 'open',
      orderId: null,
    };
    const logo = await currentLogo(write);
    await db
      .insert(quotes)
      .values({ ...quote, snapshot, logo, ownerId: driver.id, clientId: client.id });
    return quote;
  });
}
