import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { addMinutes } from '../calendar/instant';
import { OrderStatus } from '../orders/order';
import { planAlerts } from './plan-alerts';

const TIMING = { now: '2027-03-15T06:00:00.000Z', timeZone: 'Europe/Paris', leadMinutes: 45 };

const alertsFor = (...rides) =>
  planAlerts(
    rides.map((fields) => ({ order: anOrder(fields), passengerName: 'Anaïs Exemple' })),
    TIMING,
  );

test('an alert rings ahead of the pickup, says when, who and where, and opens the ride', () => {
  const { id } = anOrder();
  expect(alertsFor({ travelNumber: 'TGV 6101' })).toEqual([
    {
      id: `${id}@2027-03-15T08:15:00.000Z`,
      ringsAt: '2027-03-15T08:15:00.000Z',
      isDue: false,
      title: 'Prise en charge à 10:00',
      body: 'Anaïs Exemple · TGV 6101 · Gare de Lyon, Paris',
      opens: { kind: 'order', id },
    },
  ]);
});

test('a ride rings until it is cancelled, finished or taken by a partner', () => {
  const ringing = OrderStatus.options.filter((status) => alertsFor({ status }).length > 0);
  expect(ringing).toEqual(['confirmed', 'handed_pending', 'handed_refused']);
});

test('an alert whose time has come stays in the plan, marked as due', () => {
  expect(alertsFor({ scheduledAt: addMinutes(TIMING.now, 45) })).toMatchObject([{ isDue: true }]);
});

test('an alert leaves the plan at the pickup time', () => {
  expect(alertsFor({ scheduledAt: TIMING.now })).toEqual([]);
});

test('of a hundred rides, the 64 soonest are set', () => {
  const rides = Array.from({ length: 100 }, (_, index) => ({
    scheduledAt: addMinutes(TIMING.now, (100 - index) * 60),
  }));
  const alerts = alertsFor(...rides);
  expect(alerts).toHaveLength(64);
  expect(alerts.at(-1).ringsAt).toBe('2027-03-17T21:15:00.000Z');
});
