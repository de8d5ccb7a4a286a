import { expect, test } from 'vitest';
import { aRide, aSeller } from '../../test/billing-examples';
import { rideVatRate } from './ride-vat-rate';

const hourly = { kind: 'hourlyHire' };

test.each([
  ['a transfer takes the profile’s rate', {}, aSeller(10_00), 10_00],
  ['hourly hire takes the standard rate', hourly, aSeller(10_00), 20_00],
  ['hourly hire in Réunion takes its standard rate', hourly, aSeller(2_10, '97400'), 8_50],
  ['the order’s own rate comes before both', { ...hourly, vatRate: 10_00 }, aSeller(20_00), 10_00],
  ['the franchise comes before all else', { ...hourly, vatRate: 20_00 }, aSeller(0), 0],
  ['an order cannot exempt itself', { vatRate: 0 }, aSeller(10_00), 10_00],
])('%s', (_, ride, seller, rate) => {
  expect(rideVatRate(aRide(ride), seller)).toBe(rate);
});

test('VAT starts at midnight, in the driver’s zone, on the day they leave the franchise', () => {
  const seller = aSeller(0);
  seller.vatRegimes.push({ since: '2027-07-01', vatRate: 10_00 });

  expect(rideVatRate(aRide({ scheduledAt: '2027-06-30T21:59:00.000Z' }), seller)).toBe(0);
  expect(rideVatRate(aRide({ scheduledAt: '2027-06-30T22:00:00.000Z' }), seller)).toBe(10_00);
});
