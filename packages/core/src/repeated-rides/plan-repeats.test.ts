import { err } from 'neverthrow';
import { expect, test } from 'vitest';
import { anOrder } from '../../test/example-orders';
import { planRepeats } from './plan-repeats';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const AGENDA = { now: '2027-03-15T09:00:00.000Z', timeZone: 'Europe/Paris', clientOrders: [] };

const attempt = (scheduledAt, weekdays, until, agenda = {}) =>
  planRepeats(anOrder({ scheduledAt }), { weekdays, until }, { ...AGENDA, ...agenda });
const plan = (...request) => attempt(...request)._unsafeUnwrap();

test('a 06:30 ride stays at 06:30 when the clocks change', () => {
  expect(plan('2027-03-22T05:30:00Z', [1], '2027-03-29').toBook).toEqual([
    '2027-03-29T04:30:00.000Z',
  ]);
  expect(plan('2027-10-25T04:30:00Z', [1], '2027-11-01').toBook).toEqual([
    '2027-11-01T05:30:00.000Z',
  ]);
});

test('a 02:30 ride leaves at 03:30 on the night that has no 02:30, and on that night only', () => {
  expect(plan('2027-03-21T01:30:00Z', [7], '2027-04-04').toBook).toEqual([
    '2027-03-28T01:30:00.000Z',
    '2027-04-04T00:30:00.000Z',
  ]);
});

test('weekdays are those of the driver’s own calendar', () => {
  const mondayEvening = '2027-03-16T02:00:00Z';
  expect(plan(mondayEvening, [1], '2027-03-22', { timeZone: 'America/Martinique' }).toBook).toEqual(
    ['2027-03-23T02:00:00.000Z'],
  );
});

test('repeating an old ride books nothing in the past', () => {
  expect(plan('2027-01-04T07:00:00Z', EVERY_DAY, '2027-03-16').toBook).toEqual([
    '2027-03-16T07:00:00.000Z',
  ]);
});

test('a ride already booked or moved is not booked again, unless it is another passenger’s', () => {
  const clientOrders = [
    anOrder({ scheduledAt: '2027-03-16T09:00:00Z' }),
    anOrder({ scheduledAt: '2027-03-17T09:00:00Z', dropoff: 'Versailles' }),
    anOrder({ scheduledAt: '2027-03-18T11:00:00Z', previousTimes: ['2027-03-18T09:00:00Z'] }),
    anOrder({ scheduledAt: '2027-03-19T09:00:00Z', passengerName: 'Basile Exemple' }),
  ];
  const { toBook, alreadyBooked } = plan(AGENDA.now, EVERY_DAY, '2027-03-19', { clientOrders });
  expect(toBook).toEqual(['2027-03-19T09:00:00.000Z']);
  expect(alreadyBooked).toHaveLength(3);
});

const TOMORROW = '2027-03-16T09:00:00.000Z';

test.each([
  ['is skipped', {}, false, { toBook: [], cancelled: [TOMORROW] }],
  ['is booked again on request', {}, true, { toBook: [TOMORROW], cancelled: [TOMORROW] }],
  [
    'on another route is ignored',
    { dropoff: 'Lille' },
    false,
    { toBook: [TOMORROW], cancelled: [] },
  ],
])('a cancelled ride %s', (_, fields, rebooksCancelled, expected) => {
  const clientOrders = [anOrder({ scheduledAt: TOMORROW, status: 'cancelled', ...fields })];
  const repetition = { weekdays: EVERY_DAY, until: '2027-03-16', rebooksCancelled };

  const result = planRepeats(anOrder({ scheduledAt: AGENDA.now }), repetition, {
    ...AGENDA,
    clientOrders,
  });

  expect(result.value).toEqual({ ...expected, alreadyBooked: [] });
});

test('200 rides can be booked at once, and no more', () => {
  expect(plan(AGENDA.now, EVERY_DAY, '2027-10-01').toBook).toHaveLength(200);
  expect(attempt(AGENDA.now, EVERY_DAY, '2027-10-02')).toEqual(err('too_many_repeats'));
  expect(attempt(AGENDA.now, [1], '2999-12-31')).toEqual(err('too_many_repeats'));
  expect(plan(AGENDA.now, [], '2999-12-31').toBook).toEqual([]);
});
