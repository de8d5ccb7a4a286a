import { expect, test } from 'vitest';
import { aSeller } from '../../test/billing-examples';
import { anOrder } from '../../test/example-orders';
import { adoptPartnerEdits } from './adopt-partner-edits';
import { OfferedRide } from './handover';

const NEW_ROUTE = { dropoff: 'Beauvais', distanceMeters: 90_000 };
const HOURLY_HIRE = { kind: 'hourlyHire', dropoff: null, scheduledAt: '2027-03-15T07:00:00.000Z' };
const TOLL = { label: 'Péage', quantity: 1, unitPrice: 12_00 };
const SENDER_PRICE = { fare: 50_00, priceBasis: 'net' };

test.each([
  ['a new route and its fare', false, NEW_ROUTE, 150_00, { fare: 150_00, priceBasis: 'gross' }],
  ['the extras of a new route', false, { ...NEW_ROUTE, extras: [TOLL] }, 150_00, { fare: 150_00 }],
  ['a subcontractor’s route, without their fare', true, NEW_ROUTE, 150_00, SENDER_PRICE],
  ['a change to hourly hire', false, HOURLY_HIRE, 55_00, { fare: 55_00, priceBasis: 'gross' }],
  ['no fare if the service is unchanged', false, {}, 150_00, SENDER_PRICE],
])('a returned order takes %s', (_, subcontracted, rideEdit, partnerFare, expectedPrice) => {
  const profile = aSeller();
  const handover = { ride: OfferedRide.parse(anOrder()), price: 55_00, subcontracted };
  const copy = anOrder({ ...rideEdit, fare: partnerFare, priceBasis: 'gross' });

  const order = adoptPartnerEdits(handover, anOrder(), { order: copy, profile });

  expect(order).toMatchObject({ ...rideEdit, ...expectedPrice });
});
