import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startRelay } from '../support/database-relay';
import { eventually, productionSite } from '../support/production-site';
import { stallWrites } from '../support/stall-writes';
import { refusalOf, succeed } from '../support/test-driver';

const UNAVAILABLE = { status: 503, code: 'unavailable' };

/** A request for an invoice that can be sent again, under the same key. */
async function anInvoiceRequest(driver) {
  const body = { id: randomUUID(), orderIds: [(await driver.addOrder()).id] };
  return () => driver.api.issueInvoice({ body }, { idempotencyKey: body.id });
}

test('a connection cut just before the commit gives a 503, and the retry takes the same number', async () => {
  const site = await productionSite();
  const issue = await anInvoiceRequest(await site.aDriver(await site.start('api')));

  const stall = await stallWrites(site.settings.DATABASE_URL);
  const [refusal] = await Promise.all([refusalOf(issue()), stall.cutConnection()]);
  await stall.release();

  expect(refusal).toMatchObject(UNAVAILABLE);
  expect(await site.sql('select from invoices')).toEqual([]);
  expect(await succeed(issue())).toMatchObject({ sequence: 1 });
});

test('while the database is away the server is alive but not ready, and then recovers by itself', async () => {
  const site = await productionSite();
  const link = await startRelay(site.settings.DATABASE_URL);
  const server = await site.start('all', { DATABASE_URL: link.url });
  const issue = await anInvoiceRequest(await site.aDriver(server));

  link.cut();
  expect(await refusalOf(issue())).toMatchObject(UNAVAILABLE);
  expect((await server.fetch('/health')).status).toBe(503);
  expect((await server.fetch('/health/live')).status).toBe(200);

  link.mend();
  expect(await succeed(issue())).toMatchObject({ sequence: 1 });
  await eventually(site.pendingFiles).toBe(0);
  expect(await server.stop()).toBe(0);
});

test('a connection cut while a job is being ticked off stops neither the server nor later jobs', async () => {
  const site = await productionSite();
  await site.sql(`
    create table ticked_off ();
    create function tick_off() returns trigger language plpgsql
      as 'begin insert into public.ticked_off default values; return null; end';
    create trigger tick_off after delete on graphile_worker._private_jobs
      for each row execute function tick_off()`);
  const server = await site.start();
  const driver = await site.aDriver(server);
  const issueInvoice = await anInvoiceRequest(driver);

  const stall = await stallWrites(site.settings.DATABASE_URL, 'ticked_off');
  await driver.invoiceRide();
  await stall.cutConnection();
  await stall.release();

  // A request just after the cut may get a retryable 503.
  await eventually(async () => refusalOf(issueInvoice())).toBeUndefined();
  await eventually(site.pendingFiles).toBe(0);
  expect(await server.stop()).toBe(0);
});

test('with every connection of the pool taken, a request gets a 503 instead of waiting on', async () => {
  const site = await productionSite();
  const link = await startRelay(site.settings.DATABASE_URL);
  const server = await site.start('api', { DATABASE_URL: link.url, DATABASE_POOL_SIZE: '2' });
  const driver = await site.aDriver(server);
  const requests = await Promise.all([1, 2, 3].map(() => anInvoiceRequest(driver)));

  link.freeze();
  const answers = requests.map((issue) => issue());
  expect(await refusalOf(Promise.race(answers))).toMatchObject(UNAVAILABLE);
  link.mend();
  await Promise.all(answers);

  const invoices = await Promise.all(requests.map((issue) => succeed(issue())));
  expect(invoices.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3]);
});
