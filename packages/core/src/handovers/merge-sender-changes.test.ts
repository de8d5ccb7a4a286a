import { expect, test } from 'vitest';
import { aSeller } from '../../test/billing-examples';
import { anOrder } from '../../test/example-orders';
import { billOrders } from '../invoices/bill-orders';
import { mergeSenderChanges } from './merge-sender-changes';

const CHILD_SEAT = { id: crypto.randomUUID(), label: 'Siège bébé', quantity: 1, unitPrice: 10_00 };
const WAITING = { id: crypto.randomUUID(), label: 'Attente', quantity: 1, unitPrice: 20_00 };

/** The partner's total for a ride handed over at 50.00 net, 55.00 gross, after both drivers' edits. */
function getMergedGross(senderEdit, partnerEdit) {
  const profile = aSeller();
  const copy = mergeSenderChanges({
    handover: { subcontracted: false, price: 55_00 },
    sender: { order: anOrder(senderEdit), client: {}, profile },
    partner: { order: anOrder({ fare: 55_00, priceBasis: 'gross', ...partnerEdit }), profile },
    changedFields: Object.keys(senderEdit),
  });
  return billOrders([copy], profile).gross;
}

test.each([
  ['an extra adds to the agreed fare', { extras: [CHILD_SEAT] }, {}, 66_00],
  ['an extra adds to the partner’s own fare', { extras: [CHILD_SEAT] }, { fare: 90_00 }, 101_00],
  [
    'an extra adds to a partner’s net prices',
    { extras: [CHILD_SEAT] },
    { priceBasis: 'net', fare: 70_00, extras: [WAITING] },
    110_00,
  ],
  [
    'a new fare replaces the partner’s own',
    { fare: 60_00 },
    { fare: 90_00, extras: [WAITING] },
    86_00,
  ],
  ['a kind with another VAT rate changes the total', { kind: 'hourlyHire' }, {}, 60_00],
  [
    'a new pickup leaves the partner’s own fare',
    { pickup: 'Gare du Nord' },
    { fare: 90_00 },
    90_00,
  ],
])('%s', (_, senderEdit, partnerEdit, expectedGross) => {
  expect(getMergedGross(senderEdit, partnerEdit)).toBe(expectedGross);
});
