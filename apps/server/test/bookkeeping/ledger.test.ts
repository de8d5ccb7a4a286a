import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aBillingDriver } from '../support/billing';
import { succeed } from '../support/test-driver';
import { testServer } from '../support/test-server';

const server = await testServer();
const { pool } = server.context;

/** An invoice, then a credit note, then a payment. */
async function aLedger() {
  const driver = await aBillingDriver(server);
  const invoice = await driver.invoiceRide({
    extras: [{ label: 'Attente « VIP »', quantity: 0.25, unitPrice: 40_00, vatRate: 20_00 }],
  });
  await succeed(driver.credit(invoice, 5_00));
  await succeed(driver.pay(invoice, 30_00));
  const theirs = `where owner_id = '${driver.id}'`;

  /** Copies the driver's one row of a table, with some columns changed. */
  const copy = (table, columns) =>
    pool.query(
      `insert into ${table} select (jsonb_populate_record(${table}, $1)).* from ${table} ${theirs}`,
      [{ id: randomUUID(), ...columns }],
    );
  return { driver, invoice, theirs, copy };
}

/** As the owner of the database could. */
const withoutTriggers = (table, statement) =>
  pool.query(
    `alter table ${table} disable trigger user; ${statement}; alter table ${table} enable trigger user`,
  );

const asThePurge = (statement) => pool.query(`set local vtc.purge = 'on'; ${statement}`);

test('the database refuses to change or delete what is issued or recorded', async () => {
  const { driver, theirs } = await aLedger();
  const tables = [
    'invoices',
    'invoiced_orders',
    'credit_notes',
    'payments',
    'ledger_entries',
    'ledgers',
  ];
  const statements = [
    `update invoices set net = net + 1, vat = vat - 1 ${theirs}`,
    `update invoices set number = 'F-2027-0009' ${theirs}`,
    `update invoices set due_on = due_on + 1 ${theirs}`,
    `update invoices set lines = '[]' ${theirs}`,
    `update invoices set credited = 0, balance = gross - paid ${theirs}`,
    `update credit_notes set reason = 'Autre' ${theirs}`,
    `update payments set method = 'cash' ${theirs}`,
    `update ledger_entries set hash = '' ${theirs}`,
    ...tables.flatMap((table) => [`delete from ${table} ${theirs}`, `truncate ${table} cascade`]),
  ];

  for (const statement of statements) {
    await expect(pool.query(statement), statement).rejects.toThrow('the archive is immutable');
  }
  expect(await driver.must.checkLedger()).toMatchObject({ intactEntries: 3, fault: null });
});

test('the database refuses a repeated number, and a second live invoice for an order', async () => {
  const { copy } = await aLedger();

  await expect(copy('invoices', { sequence: 3, order_ids: [] })).rejects.toThrow('number_unique');
  await expect(
    copy('invoices', { number: 'F-2027-0002', sequence: 2, order_ids: [] }),
  ).rejects.toThrow('already used');
  await expect(copy('credit_notes', { number: 'A-2027-0001', sequence: 1 })).rejects.toThrow(
    'already used',
  );
  await expect(copy('invoices', { number: 'F-2027-0003', sequence: 3 })).rejects.toThrow(
    'one_live_invoice_per_order',
  );
});

test.each([
  ['invoices', `lines = jsonb_set(lines, '{0,net}', '1')`, 0],
  ['credit_notes', `reason = 'Autre'`, 1],
  ['payments', 'amount = 1', 2],
  ['payments', 'paid_on = paid_on - 30', 2],
  ['ledgers', 'last_position = 2', 2],
])('the check finds %s altered by « %s »', async (table, change, intactEntries) => {
  const { driver, theirs } = await aLedger();

  await withoutTriggers(table, `update ${table} set ${change} ${theirs}`);

  expect(await driver.must.checkLedger()).toMatchObject({ fault: 'altered', intactEntries });
});

test.each([
  ['invoices', 1],
  ['credit_notes', 2],
  ['payments', 3],
])(
  'the check finds a row missing from %s, even if its entry has gone too',
  async (table, position) => {
    const { driver, theirs } = await aLedger();
    const found = { fault: 'missing', intactEntries: position - 1 };

    await asThePurge(`delete from ${table} ${theirs}`);
    expect(await driver.must.checkLedger()).toMatchObject(found);

    await asThePurge(`delete from ledger_entries ${theirs} and position = ${position}`);
    expect(await driver.must.checkLedger()).toMatchObject(found);
  },
);

test('the check finds a payment slipped in beside the chain', async () => {
  const { driver, copy } = await aLedger();

  await copy('payments', { sequence: 2 });

  expect(await driver.must.checkLedger()).toMatchObject({ fault: 'unchained' });
});

test('records go ten years after the close of their year, and the rest of the chain holds', async () => {
  const { driver, invoice } = await aLedger();
  await server.setClock('2028-01-10T09:00:00Z');
  const creditNote = await succeed(driver.credit(invoice, 1_00));

  await server.setClock('2037-12-31T12:00:00Z');
  await server.runJobs();
  expect(await driver.must.checkLedger()).toMatchObject({ intactEntries: 4, fault: null });

  await server.setClock('2038-01-01T12:00:00Z');
  await server.runJobs();
  expect(await driver.issuedNumbers()).toEqual([creditNote.number]);
  expect(await driver.records('payment')).toEqual([]);
  expect(await driver.must.checkLedger()).toMatchObject({ intactEntries: 1, fault: null });
});
