import { randomUUID } from 'node:crypto';
import { addMinutes } from '@vtc/core/calendar/instant';
import { isInvoiceable } from '@vtc/core/orders/invoiceable';
import { OrderStatus } from '@vtc/core/orders/order';
import { anOrder } from '@vtc/core/test/example-orders';
import { A_MONDAY_MORNING as NOW } from '@vtc/server/test/support/examples';
import { testServer } from '@vtc/server/test/support/test-server';
import { expect, test } from 'vitest';
import { readAgenda } from '../src/features/home/read-agenda';
import { IS_CANCELLED, leftToInvoice, selectRides } from '../src/features/orders/rides';
import { orders } from '../src/features/orders/tables';
import { testPhone } from './support/test-phone';

const server = await testServer();

async function phoneHolding(rides) {
  const driver = await server.aDriver();
  const { id: clientId } = await driver.addClient();
  const phone = await testPhone(server, driver);
  await phone.sync();
  const held = rides.map(({ inMinutes, ...fields }) =>
    anOrder({ id: randomUUID(), clientId, scheduledAt: addMinutes(NOW, inMinutes), ...fields }),
  );
  const { db } = phone.device;
  await db.insert(orders).values(held.map((record) => ({ id: record.id, search: '', record })));
  return { phone, db, held };
}

test('the rides listed as left to invoice are exactly those that can be invoiced', async () => {
  const variants = [
    {},
    { cancellationFee: 20_00 },
    { handover: { side: 'sender', subcontracted: true } },
    { handover: { side: 'sender', subcontracted: false } },
  ];
  const { db, held } = await phoneHolding(
    OrderStatus.options.flatMap((status) =>
      [-1, 0, 1].flatMap((inMinutes) =>
        variants.map((fields) => ({ status, inMinutes, ...fields })),
      ),
    ),
  );

  const listed = await selectRides(db, leftToInvoice(NOW));

  expect(new Set(listed.map(({ order }) => order))).toEqual(
    new Set(held.filter((order) => isInvoiceable(order, NOW))),
  );
});

test('a hire of several days stays on the sign until it ends', async () => {
  const hire = { inMinutes: -48 * 60, kind: 'hourlyHire', durationMinutes: 72 * 60 };
  const { db, held } = await phoneHolding([hire, { inMinutes: 30 * 60 }]);

  expect(await readAgenda(db, NOW, 'Europe/Paris')).toMatchObject({
    current: { order: held[0] },
    today: [],
    later: [{ order: held[1] }],
  });
});

test('rides that are over leave the day’s list, and one invoiced on the way stays on the sign', async () => {
  const { db, held } = await phoneHolding([
    { inMinutes: -120, status: 'invoiced' },
    { inMinutes: -10, status: 'invoiced' },
    { inMinutes: 120 },
    { inMinutes: 240 },
  ]);

  expect(await readAgenda(db, NOW, 'Europe/Paris')).toMatchObject({
    earlier: [{ order: held[0] }],
    current: { order: held[1] },
    today: [{ order: held[2] }, { order: held[3] }],
  });
});

test('a ride invoiced at 23:40 is still the current ride at 00:05', async () => {
  const ride = { inMinutes: 0, scheduledAt: '2027-03-15T22:40:00Z', status: 'invoiced' };
  const { db, held } = await phoneHolding([ride]);

  const agenda = await readAgenda(db, '2027-03-15T23:05:00.000Z', 'Europe/Paris');

  expect(agenda.current.order).toEqual(held[0]);
});

test('Accueil finds its rides through indexes, and never reads through the past', async () => {
  const { phone, db } = await phoneHolding([{ inMinutes: 60 }]);
  const statements = [];
  phone.onStatement = (statement, run) => {
    statements.push(statement);
    return run();
  };

  await readAgenda(db, NOW, 'Europe/Paris');

  const searches = statements.filter((statement) => statement.includes(' where '));
  expect(searches).toHaveLength(4);
  for (const statement of searches) {
    expect(String(await db.values(`explain query plan ${statement}`))).not.toContain('SCAN');
  }
});

const INVOICED_FEE = { status: 'invoiced', cancellationFee: 20_00, inMinutes: 300 };
const INVOICED_RIDE = { status: 'invoiced', inMinutes: 360 };

test('a cancelled ride stays off the agenda once its fee is invoiced', async () => {
  const { db, held } = await phoneHolding([INVOICED_FEE, INVOICED_RIDE]);

  const agenda = JSON.stringify(await readAgenda(db, NOW, 'Europe/Paris'));

  expect(held.map(({ id }) => agenda.includes(id))).toEqual([false, true]);
});

test('a cancelled ride is listed as cancelled once its fee is invoiced', async () => {
  const { db, held } = await phoneHolding([INVOICED_FEE, INVOICED_RIDE]);

  expect(await selectRides(db, IS_CANCELLED)).toMatchObject([{ order: held[0] }]);
});
