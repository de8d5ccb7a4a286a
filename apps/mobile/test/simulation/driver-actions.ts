import { randomUUID } from 'node:crypto';
import { addMinutes } from '@vtc/core/calendar/instant';
import { routes } from '@vtc/core/contract/routes';

const ORDER_TEXTS = ['pickup', 'dropoff', 'notes', 'passengerName'];
const CLIENT_TEXTS = ['name', 'email'];

/** What a driver might do offline with what their phone shows. Every text typed is unique. */
export async function pickOfflineChange(phone, dice) {
  const client = dice.pick((await phone.records('client')).filter(({ deletedAt }) => !deletedAt));
  const order = dice.pick(await phone.records('order'));
  const text = `texte-${dice.unique()}@client.example`;
  const now = phone.clock.now();

  const addOrder = client && [
    routes.createOrder,
    {
      body: {
        id: randomUUID(),
        clientId: client.id,
        pickup: text,
        dropoff: 'Orly',
        bookedAt: now,
        scheduledAt: addMinutes(now, 5),
        passengers: 1,
        fare: 50_00,
        priceBasis: 'net',
      },
    },
  ];
  const editOrder = order && [
    routes.changeOrder,
    { params: { id: order.id }, body: { [dice.pick(ORDER_TEXTS)]: text } },
  ];
  const possible = [
    [routes.createClient, { body: { id: randomUUID(), type: 'private', name: text } }],
    client && [
      routes.changeClient,
      { params: { id: client.id }, body: { [dice.pick(CLIENT_TEXTS)]: text } },
    ],
    client && dice.chance(0.4) && [routes.deleteClient, { params: { id: client.id } }],
    addOrder,
    addOrder,
    editOrder,
    editOrder,
    editOrder,
  ];
  return dice.pick(possible.filter(Boolean));
}

/** An invoice for a ride, or one euro paid on an invoice. */
export async function pickOnlineRequest(phone, dice) {
  const order = dice.pick(await phone.records('order'));
  const invoice = dice.pick(await phone.records('invoice'));
  const allocations = invoice && [{ invoiceId: invoice.id, amount: 1_00 }];
  const possible = [
    order && [routes.issueInvoice, (id) => ({ body: { id, orderIds: [order.id] } })],
    invoice && [
      routes.recordPayment,
      (id) => ({ body: { id, paidOn: invoice.issuedOn, method: 'card', allocations } }),
    ],
  ];
  return dice.pick(possible.filter(Boolean));
}
