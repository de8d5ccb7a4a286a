import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { A_NEW_ORDER, anOrder } from '../../test/example-orders';
import { changeOrder } from './change-order';
import { checkInvoiceable } from './invoiceable';
import { NewOrder, newOrder } from './new-order';
import { applyEvent, BOOKED } from './order-life';

const BEFORE = '2027-03-15T08:59:59.999Z';
const RIDE_TIME = '2027-03-15T09:00:00.000Z';
const SUBCONTRACTED = { side: 'sender', subcontracted: true };
const invoice = { type: 'invoice', invoiceId: '00000000-0000-4000-8000-0000000000f1' };

const after = (order, ...events) =>
  events.reduce((current, event) => applyEvent(current, event)._unsafeUnwrap(), order);

describe('a new order', () => {
  const book = (fields) =>
    newOrder(NewOrder.parse({ ...A_NEW_ORDER, ...fields }), { priceBasis: 'gross' });

  test('is confirmed when booked before its time, however shortly, and otherwise done', () => {
    expect(book({ bookedAt: BEFORE }).status).toBe('confirmed');
    expect(book({ bookedAt: RIDE_TIME }).status).toBe('done');
  });

  test('is priced on the basis of the profile unless it names one', () => {
    expect(book({}).priceBasis).toBe('gross');
    expect(book({ priceBasis: 'net' }).priceBasis).toBe('net');
  });

  test('needs a drop-off only as a transfer', () => {
    expect(() => book({ dropoff: ' ' })).toThrow('Indiquez la destination.');
    expect(book({ dropoff: ' ', kind: 'hourlyHire' }).dropoff).toBeNull();
  });

  test('saved as a draft is booked when it is confirmed, not when it was drafted', () => {
    const draft = book({ draft: true });
    expect(after(draft, { type: 'confirm', bookedAt: BEFORE })).toMatchObject({
      status: 'confirmed',
      bookedAt: BEFORE,
    });
    expect(after(draft, { type: 'confirm', bookedAt: RIDE_TIME }).status).toBe('done');
  });
});

test.each([
  [{ status: 'confirmed' }, BEFORE, 'ride_not_done'],
  [{ status: 'confirmed' }, RIDE_TIME, 'allowed'],
  [{ status: 'handed_refused' }, RIDE_TIME, 'allowed'],
  [{ status: 'done' }, BEFORE, 'allowed'],
  [{ status: 'cancelled', cancellationFee: 20_00 }, BEFORE, 'allowed'],
  [{ status: 'cancelled' }, RIDE_TIME, 'order_status_forbids'],
  [{ status: 'draft' }, RIDE_TIME, 'order_status_forbids'],
  [{ status: 'handed_pending' }, RIDE_TIME, 'order_status_forbids'],
  [
    { status: 'handed_accepted', handover: { ...SUBCONTRACTED, subcontracted: false } },
    RIDE_TIME,
    'order_status_forbids',
  ],
  [{ status: 'handed_accepted', handover: SUBCONTRACTED }, BEFORE, 'ride_not_done'],
  [{ status: 'handed_accepted', handover: SUBCONTRACTED }, RIDE_TIME, 'allowed'],
  [{ status: 'invoiced' }, RIDE_TIME, 'order_already_invoiced'],
])('invoicing %j at %s: %s', (fields, now, expected) => {
  const verdict = checkInvoiceable(anOrder(fields), now).match(
    () => 'allowed',
    ({ code }) => code,
  );
  expect(verdict).toBe(expected);
});

test('a credited invoice frees its order for what was owed: the ride, or only the fee', () => {
  const cancelled = after(anOrder(), { type: 'cancel', fee: 20_00 });
  expect(after(cancelled, invoice, { type: 'reopen' })).toEqual(cancelled);
  expect(after(anOrder(), invoice, { type: 'reopen' })).toEqual(anOrder({ status: 'done' }));
});

test('restoring a cancelled ride drops its fee', () => {
  expect(after(anOrder(), { type: 'cancel', fee: 20_00 }, { type: 'restore' })).toEqual(anOrder());
});

test.each([
  ['partner', 'confirmed'],
  ['sender', 'handed_accepted'],
])('the %s of a subcontracted ride can undo its completion', (side, status) => {
  const order = anOrder({ status, handover: { side, subcontracted: true } });

  expect(after(order, { type: 'complete' }, { type: 'restore' })).toEqual(order);
});

test('a sender cannot add a fee to a cancelled ride that the partner bills', () => {
  const order = anOrder({
    status: 'handed_accepted',
    handover: { side: 'sender', subcontracted: false },
  });

  expect(
    after(order, { type: 'cancel' }, { type: 'cancel', fee: 20_00 }).cancellationFee,
  ).toBeNull();
});

test('a partner cannot add a fee to a ride that they have returned', () => {
  const order = anOrder({ handover: { side: 'partner', subcontracted: false } });

  expect(
    after(order, { type: 'cancel' }, { type: 'cancel', fee: 20_00 }).cancellationFee,
  ).toBeNull();
});

test('whatever happens to a booked order, it keeps its booking time and stays coherent', () => {
  const types = ['complete', 'cancel', 'restore', 'acceptHandover', 'refuseHandover', 'reopen'];
  const event = fc.constantFrom(
    ...types.map((type) => ({ type })),
    { type: 'confirm', bookedAt: RIDE_TIME },
    { type: 'cancel', fee: 20_00 },
    { type: 'handOver', subcontracted: true },
    invoice,
  );
  fc.assert(
    fc.property(fc.constantFrom(BEFORE, RIDE_TIME), fc.array(event), (bookedAt, events) => {
      const order = events.reduce(
        (current, next) => applyEvent(current, next).unwrapOr(current),
        anOrder({ bookedAt, status: 'done' }),
      );
      expect(order.bookedAt).toBe(bookedAt);
      expect(order.invoiceId !== null).toBe(order.status === 'invoiced');
      if (BOOKED.includes(order.status)) expect(bookedAt).toBe(BEFORE);
    }),
  );
});

describe('changing an order', () => {
  const change = (order, changes) => changeOrder(order, changes)._unsafeUnwrap();

  test('to a later time keeps the booking time and the times replaced', () => {
    const delayed = change(anOrder(), { scheduledAt: '2027-03-15T09:40:00.000Z' });
    expect(change(delayed, { scheduledAt: '2027-03-15T10:15:00.000Z' })).toMatchObject({
      bookedAt: A_NEW_ORDER.bookedAt,
      previousTimes: [RIDE_TIME, '2027-03-15T09:40:00.000Z'],
    });
  });

  test('to a time before its booking is refused', () => {
    const moved = changeOrder(anOrder(), { scheduledAt: A_NEW_ORDER.bookedAt });
    expect(moved.error).toEqual({ code: 'ride_before_booking' });
  });

  test('typed with a past date by mistake confirms it once the date is right', () => {
    const mistyped = anOrder({ scheduledAt: '2027-03-14T09:00:00.000Z', status: 'done' });
    expect(change(mistyped, { scheduledAt: RIDE_TIME }).status).toBe('confirmed');
  });

  test('to another address forgets the coordinates of that address alone', () => {
    const point = { lat: 48.84, lng: 2.37 };
    const order = anOrder({ pickupCoordinates: point, dropoffCoordinates: point });
    expect(change(order, { pickup: 'Gare du Nord' })).toMatchObject({
      pickupCoordinates: null,
      dropoffCoordinates: point,
    });
  });

  test('is refused once it is invoiced', () => {
    expect(changeOrder(after(anOrder(), invoice), { fare: 1_00 }).error.orderStatus).toBe(
      'invoiced',
    );
  });

  test('that is with a partner is allowed, except for its client', () => {
    const offered = after(anOrder(), { type: 'handOver', subcontracted: false });
    expect(change(offered, { passengers: 3 }).passengers).toBe(3);
    expect(changeOrder(offered, { clientId: offered.id }).error.code).toBe(
      'client_fixed_by_handover',
    );
  });
});
