import type { CalendarDay } from '../calendar/calendar-day';
import type { Client } from '../clients/client';
import type { Bill } from '../invoices/invoice';
import type { Profile } from '../profile/profile';
import { type LegalMentions, legalMentions } from './legal-mentions';
import { type Buyer, buyerOf, type Seller, sellerOf } from './parties';

interface Offer extends Bill {
  number: string;
  issuedOn: CalendarDay;
  validUntil: CalendarDay;
}

/** All that a quote's PDF says. */
export interface QuoteSnapshot extends Offer {
  seller: Seller;
  buyer: Buyer;
  mentions: LegalMentions;
}

export function quoteSnapshot(profile: Profile, client: Client, offer: Offer): QuoteSnapshot {
  const buyer = buyerOf(client);
  return {
    ...offer,
    seller: sellerOf(profile),
    buyer,
    mentions: legalMentions(profile, buyer, offer),
  };
}
