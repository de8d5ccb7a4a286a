import { routes } from '@vtc/core/contract/routes';
import { isEqual, keyBy, range } from 'es-toolkit';
import { expect } from 'vitest';

const byId = (records) => keyBy(records, ({ id }) => id);
const sequencesOf = (records) =>
  records.map(({ number }) => Number(number.split('-')[2])).sort((a, b) => a - b);

export async function checkOutcome(driver, phones, history) {
  const onServer = {};
  for (const kind of ['client', 'order', 'invoice', 'payment']) {
    onServer[kind] = await driver.records(kind);
    for (const phone of phones) {
      expect(byId(await phone.records(kind)), 'each phone shows what the server holds').toEqual(
        byId(onServer[kind]),
      );
    }
  }
  const records = byId([...onServer.client, ...onServer.order]);
  const waiting = (await Promise.all(phones.map((phone) => phone.outbox()))).flat();
  const applied = [...history.applied.values()];
  const savedWith = (route) =>
    history.saved.filter((saved) => saved.route === route).map(({ request }) => request);

  expect(
    waiting.filter(({ state }) => state !== 'refused'),
    'only refusals stay in an outbox',
  ).toEqual([]);

  for (const { body } of savedWith(routes.createOrder)) {
    expect(records[body.id]?.bookedAt, 'each order arrives, with its first booking time').toBe(
      body.bookedAt,
    );
  }
  const deletedIds = savedWith(routes.deleteClient).map(({ params }) => params.id);
  for (const { body } of savedWith(routes.createClient)) {
    expect(body.id in records || deletedIds.includes(body.id), 'each client arrives').toBe(true);
  }
  for (const { body } of [...savedWith(routes.changeOrder), ...savedWith(routes.changeClient)]) {
    const isKept =
      applied.some(({ changes }) => isEqual(changes, body)) ||
      waiting.some(({ request }) => isEqual(request.body, body));
    expect(isKept, 'each edit is applied, or waits for the driver').toBe(true);
  }

  const lastWritten = {};
  for (const { id, changes } of applied)
    if (id in records) lastWritten[id] = { ...lastWritten[id], ...changes };
  expect(records, 'each field holds its last edit: none was applied twice').toMatchObject(
    lastWritten,
  );

  expect(onServer.payment, 'each payment is recorded once').toHaveLength(history.payments);
  for (const numbered of [onServer.order, onServer.invoice]) {
    expect(sequencesOf(numbered), 'numbers have no gap or repeat').toEqual(
      range(1, numbered.length + 1),
    );
  }
}
