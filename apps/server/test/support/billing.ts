import { randomUUID } from 'node:crypto';
import { dayAt } from '@vtc/core/calendar/time-zone';
import { sortBy, sumBy } from 'es-toolkit';
import type { ScratchServer } from './scratch-server';

/** A driver with shorthands for money matters. Those that write answer with a `Result`. */
export async function aBillingDriver(server: ScratchServer, options = {}) {
  const driver = await server.aDriver(options);
  const { api, must, records } = driver;

  const entry = async (invoice, amount, fields) => ({
    body: {
      id: randomUUID(),
      paidOn: dayAt(await server.now(), 'Europe/Paris'),
      method: 'transfer',
      allocations: [{ invoiceId: invoice.id, amount }],
      ...fields,
    },
  });

  return {
    ...driver,
    addOrders: (count, fields = {}) =>
      Promise.all(Array.from({ length: count }, () => driver.addOrder(fields))),
    deposit: (order, gross, fields = {}) =>
      api.issueDepositInvoice({ body: { id: randomUUID(), orderId: order.id, gross, ...fields } }),
    credit: (invoice, gross) =>
      api.issueCreditNote({
        body: { id: randomUUID(), invoiceId: invoice.id, gross, reason: 'Geste commercial' },
      }),
    correct: ({ id }) =>
      api.correctInvoice({ params: { id }, body: { id: randomUUID(), reason: 'Erreur de prix' } }),
    pay: async (invoice, amount, fields = {}) =>
      api.recordPayment(await entry(invoice, amount, fields)),
    refund: async (invoice, amount, fields = {}) =>
      api.recordRefund(await entry(invoice, amount, fields)),
    reverse: ({ id }) => api.reversePayment({ params: { id }, body: { id: randomUUID() } }),
    reread: ({ id }) => must.getInvoice({ params: { id } }),
    collected: async () => sumBy(await records('payment'), ({ amount }) => amount),
    async issuedNumbers() {
      const documents = [...(await records('invoice')), ...(await records('creditNote'))];
      return sortBy(documents, ['year', 'sequence']).map(({ number }) => number);
    },
    /** What the document prints. */
    async snapshotOf({ id }) {
      const { rows } = await server.context.pool.query(
        'select snapshot from documents where id = $1',
        [id],
      );
      return rows[0].snapshot;
    },
  };
}
