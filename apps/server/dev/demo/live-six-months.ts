import { randomUUID } from 'node:crypto';
import { type CalendarDay, periodOf, shiftDay } from '@vtc/core/calendar/calendar-day';
import { addMinutes, type Instant, instant } from '@vtc/core/calendar/instant';
import { dayAt, startOfDay } from '@vtc/core/calendar/time-zone';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import { routes } from '@vtc/core/contract/routes';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { diceOf } from '@vtc/core/test/dice';
import { remove } from 'es-toolkit';
import { DEMO_CLIENTS, DEMO_GUESTS, DEMO_PROFILE, type DemoClient } from './cast';

const ZONE = 'Europe/Paris';
const HOUR = 60;
const QUARTER_HOUR_MS = 15 * 60_000;
const HOURS_TO_NEXT_RIDES = [-3, 0.75, 3.5, 22, 27, 50];

/** Calls the API as the demo driver, at a moment of the story. */
export type CallAt = <R extends Route>(
  moment: Instant,
  route: R,
  request: RequestOf<R>,
) => Promise<AnswerOf<R>>;

interface Account extends DemoClient {
  id: Id;
  unbilled: Id[];
  unpaid: Invoice[];
}

const at = (day: CalendarDay, hours: number): Instant =>
  addMinutes(startOfDay(day, ZONE), hours * HOUR);

/** Works through the six months before `now`, day by day, and books the next few rides. */
export async function liveSixMonths(call: CallAt, now: Instant): Promise<void> {
  const dice = diceOf(1);
  const today = dayAt(now, ZONE);
  const firstDay = periodOf(shiftDay(today, { months: -6 }), 'month').from;
  const accounts = DEMO_CLIENTS.map(
    (client): Account => ({ ...client, id: randomUUID(), unbilled: [], unpaid: [] }),
  );

  async function open({
    id: clientId,
    record,
    paysAfterDays,
    routes: usual,
  }: Account): Promise<void> {
    await call(at(firstDay, 0), routes.createClient, { body: { id: clientId, ...record } });
    for (const [pickup, dropoff, , euros] of paysAfterDays ? usual : []) {
      const places = { pickup, dropoff, pickupCoordinates: null, dropoffCoordinates: null };
      await call(at(firstDay, 0), routes.createFlatFare, {
        body: { id: randomUUID(), clientId, ...places, fare: euros * 100, priceBasis: 'gross' },
      });
    }
  }

  async function book(account: Account, bookedAt: Instant, scheduledAt: Instant): Promise<Id> {
    const [pickup, dropoff, kilometres, euros] = dice.pick(account.routes);
    const body = {
      id: randomUUID(),
      clientId: account.id,
      pickup,
      dropoff,
      bookedAt,
      scheduledAt,
      distanceMeters: kilometres * 1_000,
      fare: euros * 100,
      passengers: dice.between(1, 3),
      passengerName: account.paysAfterDays ? dice.pick(DEMO_GUESTS) : null,
      travelNumber: pickup.startsWith('Aéroport') ? `XX ${dice.between(100, 999)}` : null,
    };
    return (await call(bookedAt, routes.createOrder, { body })).id;
  }

  async function drive(day: CalendarDay, hour: number): Promise<void> {
    const account = dice.pick([...accounts, ...accounts.slice(0, 1)]);
    const id = await book(account, at(day, hour - 2), at(day, hour));
    const arrival = at(day, hour + 1);
    await call(arrival, routes.advanceOrder, { params: { id }, body: { type: 'complete' } });
    if (account.paysAfterDays) return void account.unbilled.push(id);
    const paidWith = dice.chance(0.8) ? 'card' : 'cash';
    await call(arrival, routes.issueInvoice, {
      body: { id: randomUUID(), orderIds: [id], paidWith },
    });
  }

  async function keepBooks(day: CalendarDay, account: Account): Promise<void> {
    const evening = at(day, 20);
    if (day === periodOf(day, 'month').to && account.unbilled.length > 0) {
      const body = { id: randomUUID(), orderIds: account.unbilled.splice(0) };
      account.unpaid.push(await call(evening, routes.issueInvoice, { body }));
    }
    const isPaidToday = ({ issuedOn }: Invoice): boolean =>
      shiftDay(issuedOn, { days: account.paysAfterDays }) === day;
    for (const { id: invoiceId, gross } of remove(account.unpaid, isPaidToday)) {
      const credit = dice.chance(0.25) ? 20_00 : 0;
      const reason = 'Geste commercial pour un retard';
      if (credit)
        await call(evening, routes.issueCreditNote, {
          body: { id: randomUUID(), invoiceId, gross: credit, reason },
        });
      const allocations = [{ invoiceId, amount: gross - credit }];
      await call(evening, routes.recordPayment, {
        body: { id: randomUUID(), paidOn: day, method: 'transfer', allocations },
      });
    }
  }

  await call(at(firstDay, 0), routes.saveProfile, { body: DEMO_PROFILE });
  for (const account of accounts) await open(account);

  for (let day = firstDay; day < today; day = shiftDay(day, { days: 1 })) {
    for (const hour of [6.5, 10.25, 14, 18.75]) if (dice.chance(0.5)) await drive(day, hour);
    for (const account of accounts) await keepBooks(day, account);
  }

  const thisQuarterHour = instant(Math.ceil(Date.parse(now) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
  for (const [position, hours] of HOURS_TO_NEXT_RIDES.entries()) {
    const account = accounts.at(position - 1) ?? dice.pick(accounts);
    await book(account, addMinutes(now, -4 * HOUR), addMinutes(thisQuarterHour, hours * HOUR));
  }
}
