import { pick } from 'es-toolkit';
import type { Client } from '../clients/client';
import { billOrders } from '../invoices/bill-orders';
import { orderCharges } from '../invoices/order-charges';
import { cents, sumCents } from '../money/cents';
import type { BookingOrder, Extra, OrderFields } from '../orders/order';
import { priceTotals } from '../vat/price-totals';
import type { VatProfile } from '../vat/ride-vat-rate';
import { type Handover, OfferedRide } from './handover';

/** The sender's notes stay with the sender: they may hold anything, the client's price included. */
export type PartnerTerms = Omit<OrderFields, 'clientId' | 'notes'>;

export interface SenderRecords {
  order: BookingOrder;
  client: Pick<Client, 'name' | 'phone'>;
  profile: VatProfile;
}

/** In TTC, so that the client pays what was agreed whatever the partner's VAT regime. */
function grossPrices({ order, profile }: SenderRecords): Pick<PartnerTerms, 'fare' | 'extras'> {
  const extras = orderCharges(order, profile)
    .filter(({ kind }) => kind === 'extra')
    .map(
      ({ label, price, priceBasis, vatRate }, index): Extra => ({
        label,
        // No TTC unit price gives the same total for every quantity.
        quantity: 1,
        unitPrice: priceTotals(price, priceBasis, vatRate).gross,
        vatRate: order.extras[index]?.vatRate || null,
      }),
    );
  const { gross } = billOrders([order], profile);
  return { extras, fare: cents(gross - sumCents(extras, ({ unitPrice }) => unitPrice)) };
}

/** What the partner's copy takes from the sender's order. */
export function partnerTerms(
  { subcontracted, price }: Pick<Handover, 'subcontracted' | 'price'>,
  records: SenderRecords,
): PartnerTerms {
  const { order, client } = records;
  const ride = {
    ...OfferedRide.parse(order),
    ...pick(order, ['pickupCoordinates', 'dropoffCoordinates', 'travelNumber']),
    priceBasis: 'gross',
    vatRate: order.vatRate || null,
  } as const;
  if (!subcontracted) {
    const details = pick(order, ['passengerName', 'passengerPhone', 'clientReference']);
    return { ...ride, ...details, ...grossPrices(records) };
  }
  return {
    ...ride,
    fare: price,
    extras: [],
    passengerName: order.passengerName ?? client.name,
    passengerPhone: order.passengerPhone ?? client.phone,
    clientReference: order.number,
  };
}
