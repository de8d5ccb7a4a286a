import { calendarDay } from '@vtc/core/calendar/calendar-day';
import { aBillingDriver } from '@vtc/server/test/support/billing';
import { testServer } from '@vtc/server/test/support/test-server';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDashboard } from '../src/features/dashboard/read-dashboard';
import { readClientBalance } from '../src/features/invoices/read-client-balance';
import { paymentsOfInvoice, paymentsOfMonth } from '../src/features/payments/queries';
import { testPhone } from './support/test-phone';

const server = await testServer();

const aStep = fc.record({
  action: fc.constantFrom('pay', 'pay', 'credit', 'refund', 'reverse', 'correct'),
  target: fc.nat(),
  amount: fc.integer({ min: 1, max: 40_00 }),
  paidOn: fc.constantFrom('2026-10-01', '2027-02-28', '2027-03-01'),
  syncs: fc.boolean(),
});

/** Some steps are refused, as a payment above the balance is. */
async function take(driver, { action, target, amount, paidOn }) {
  const targets = await driver.records(action === 'reverse' ? 'payment' : 'invoice');
  const chosen = targets[target % targets.length];
  if (chosen) await driver[action](chosen, amount, { paidOn });
  if (action === 'correct') await driver.invoice(chosen.orderIds.map((id) => ({ id })));
}

const total = (records, field, isCounted) =>
  sumBy(records.filter(isCounted), (each) => each[field]);

async function expectAgreement(db, driver) {
  const [invoices, credits, payments] = await Promise.all(
    ['invoice', 'creditNote', 'payment'].map(driver.records),
  );
  const { months, topClients } = await readDashboard(db, calendarDay('2027-03-15'));

  for (const { month, collected } of months) {
    const isInMonth = ({ paidOn }) => paidOn.startsWith(month.slice(0, 7));
    expect(collected).toBe(total(payments, 'amount', isInMonth));
    expect(sumBy(await paymentsOfMonth(db, month), (row) => row.payment.amount)).toBe(collected);
  }
  for (const { id } of await driver.records('client')) {
    const isTheirs = ({ clientId }) => clientId === id;
    const invoiced = total(invoices, 'gross', isTheirs) - total(credits, 'gross', isTheirs);
    const shares = payments.flatMap(({ allocations }) => allocations);
    const { toBePaid, overpaid } = await readClientBalance(db, id);
    expect(total(topClients, 'invoiced', isTheirs)).toBe(invoiced);
    expect(toBePaid.balance - overpaid).toBe(invoiced - total(shares, 'amount', isTheirs));
  }
  for (const { id, paid } of invoices) {
    const shares = (await paymentsOfInvoice(db, id)).flatMap((row) => row.payment.allocations);
    expect(total(shares, 'amount', ({ invoiceId }) => invoiceId === id)).toBe(paid);
  }
}

test('after any payments, credits and reversals, the phone’s totals match the ledger to the cent', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(aStep, { minLength: 15, maxLength: 25 }), async (steps) => {
      const driver = await aBillingDriver(server);
      const { id: clientId } = await driver.addClient({ name: 'Bruno Exemple' });
      for (const fields of [{ fare: 42_65 }, { fare: 80_00 }, { clientId }])
        await driver.invoiceRide(fields);
      const phone = await testPhone(server, driver);

      for (const step of steps) {
        await take(driver, step);
        if (step.syncs) await phone.sync();
      }
      await phone.sync();

      await expectAgreement(phone.device.db, driver);
      phone.close();
    }),
    { numRuns: 5 },
  );
});
