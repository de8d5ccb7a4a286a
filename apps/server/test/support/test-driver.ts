import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { addMinutes } from '@vtc/core/calendar/instant';
import { routes } from '@vtc/core/contract/routes';
import { mapValues, once } from 'es-toolkit';
import { A_PASSENGER } from './examples';

export async function succeed(outcome) {
  const result = await outcome;
  if (result.isErr()) throw new Error(`Refused: ${JSON.stringify(result.error)}`);
  return result.value;
}

/** The problem that a call ended in; undefined if it succeeded. */
export async function refusalOf(outcome) {
  const result = await outcome;
  return result.isErr() ? result.error : undefined;
}

export const errorCodes = (results) =>
  results.flatMap((result) => (result.isErr() ? result.error.code : []));

/** A signed-in driver who uses the API. They sign in again whenever a moved clock ends their token. */
export async function testDriver({ email, call, now, signIn }) {
  let session = signIn(email);

  async function send(route, request = {}, { idempotencyKey = randomUUID() } = {}) {
    const attempt = async () =>
      call(route, request, { idempotencyKey, accessToken: (await session).accessToken });
    const used = session;
    let result = await attempt();
    if (result.isErr() && result.error.code === 'sign_in_required') {
      if (session === used) session = signIn(email);
      result = await attempt();
    }
    // Every answer in every test is held to the contract: no field missing, and none extra.
    if (result.isOk()) deepStrictEqual(result.value, route.answer.parse(result.value));
    return result;
  }

  /** Each route by name, answering with a `Result`: `api.getOrder({ params: { id } })`. */
  const api = mapValues(routes, (route) => (request?, options?) => send(route, request, options));
  /** The same, answering with the value and throwing on a refusal. */
  const must = mapValues(
    api,
    (operation) => (request?, options?) => succeed(operation(request, options)),
  );

  const addClient = (fields = {}) =>
    must.createClient({ body: { id: randomUUID(), ...A_PASSENGER, ...fields } });
  const usualClient = once(addClient);

  /** A ride booked a day ahead, which by default took place an hour ago. */
  async function addOrder({ inMinutes = -60, ...fields } = {}) {
    const moment = await now();
    const scheduledAt = fields.scheduledAt ?? addMinutes(moment, inMinutes);
    return must.createOrder({
      body: {
        id: randomUUID(),
        clientId: fields.clientId ?? (await usualClient()).id,
        pickup: 'Gare de Lyon, Paris',
        dropoff: 'Aéroport d’Orly',
        scheduledAt,
        bookedAt: [addMinutes(scheduledAt, -24 * 60), moment].sort()[0],
        passengers: 1,
        fare: 50_00,
        ...fields,
      },
    });
  }

  const invoice = (orders, fields = {}) =>
    api.issueInvoice({
      body: { id: randomUUID(), orderIds: orders.map(({ id }) => id), ...fields },
    });

  /** Every record of one kind, as a new phone would receive them. */
  async function records(kind) {
    const found = new Map();
    for (let page = { hasMore: true }; page.hasMore;) {
      page = await must.listChanges({ query: { after: page.cursor } });
      for (const change of page.changes)
        if (change.kind === kind) found.set(change.id, change.record);
    }
    return [...found.values()].filter(Boolean);
  }

  return {
    id: (await session).driverId,
    email,
    tokens: () => session,
    /** Tokens for another device. */
    newSession: () => signIn(email),
    api,
    must,
    addClient,
    addOrder,
    invoice,
    invoiceRide: async (fields = {}) => succeed(invoice([await addOrder(fields)])),
    records,
  };
}

export type TestDriver = Awaited<ReturnType<typeof testDriver>>;
